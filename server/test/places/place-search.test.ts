import { beforeAll, describe, expect, it } from 'vitest';

import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

let user: TestUser;

beforeAll(async () => {
  user = await createUser();
});

async function searchPlaces(q: string, options: object = {}) {
  return (
    await user
      .get('/places')
      .query({ q, ...options })
      .expect(200)
  ).body.items;
}

async function getFirstLabel(q: string) {
  return (await searchPlaces(q))[0].label;
}

describe('town search', () => {
  it.each([
    ['macon', 'Mâcon (71000)'],
    ['MÂCON', 'Mâcon (71000)'],
    ['71000', 'Mâcon (71000)'],
    ['st etienne', 'Saint-Étienne (42000)'],
    ['maisons alfort', 'Maisons-Alfort (94700)'],
    ['L’Haÿ-les-Roses', "L'Haÿ-les-Roses (94240)"],
    ['oeting', 'Œting (57600)'],
    ['Eu', 'Eu (76260)'],
    ['chalon s/ saone', 'Chalon-sur-Saône (71100)'],
    ['Lyon 2', 'Lyon 2e (69002)'],
    ['paris 17eme', 'Paris 17e (75017)'],
    ['Paris XVII', 'Paris 17e (75017)'],
    ['paris 1', 'Paris 1er (75001)'],
    ['75017', 'Paris 17e (75017)'],
    ['75 011', 'Paris 11e (75011)'],
    ['Isola 2000', 'Isola (06420)'],
    ['Courchevel 1850', 'Courchevel (73120)'],
    ['Les Arcs 1800', 'Les Arcs 1800, Bourg-Saint-Maurice (73700)'],
    ['Les Arcs', 'Les Arcs (83460)'],
    ['la baule', 'La Baule-Escoublac (44500)'],
    ['vienne isère', 'Vienne (38200)'],
    ['Valence, Tarn-et-Garonne', 'Valence (82400)'],
    ['06160 Juan-les-Pins', 'Juan-les-Pins, Antibes (06160)'],
    ['La Défense', 'La Défense, Puteaux (92800)'],
    ['Lomme', 'Lomme (59)'],
    ['Saint-Étienne-en-Dévoluy', 'Saint-Étienne-en-Dévoluy, Dévoluy (05250)'],
    ['93380 Pierrefitte-sur-Seine', 'Pierrefitte-sur-Seine (93380)'],
    ['Lieu-dit Les Granges, 71250 Cluny', 'Cluny (71250)'],
  ])('lists first for "%s" the town %s', async (query, expectedLabel) => {
    expect(await getFirstLabel(query)).toBe(expectedLabel);
  });

  it.each([
    ['92800 Paris La Défense', 'Puteaux'],
    ['1 cours Valmy, 92800 Paris La Défense', 'Puteaux'],
    ['34300 Le Cap', 'Agde'],
  ])('prefers the exact postcode of "%s" to a partial name', async (query, townName) => {
    expect((await searchPlaces(query))[0]).toMatchObject({ townName });
  });

  it('gives every result the typed postcode', async () => {
    expect(await searchPlaces('69003')).toMatchObject([
      { areaCode: '69003' },
      { areaCode: '69003' },
    ]);
  });

  it.each([
    ['51300', true],
    ['Sainte-Colombe', true],
    ['51300 Vitry-le-François', false],
  ])('answers "%s" with hasMoreMatches %s', async (q, hasMoreMatches) => {
    expect((await user.get('/places').query({ q })).body).toMatchObject({ hasMoreMatches });
  });

  it('adds the department to a name that several towns have', async () => {
    expect((await searchPlaces('82400 Valence'))[0].townLabel).toBe('Valence (82)');
  });

  it.each([
    ['Paris 16e', 48.86, 2.28],
    ["L'Île-d'Yeu", 46.73, -2.35],
    ['Île-de-Sein', 48.04, -4.85],
  ])('locates %s', async (query, latitude, longitude) => {
    expect((await searchPlaces(query))[0]).toMatchObject({
      latitude: expect.closeTo(latitude),
      longitude: expect.closeTo(longitude),
    });
  });

  it('completes an unfinished name', async () => {
    expect(await getFirstLabel('auxer')).toBe('Auxerre (89000)');
  });

  it.each(['bordaux', 'bordeauxx', 'brodeaux', 'bordeaus', 'bordo'])(
    'corrects the misspelling "%s"',
    async (query) => {
      expect(await getFirstLabel(query)).toBe('Bordeaux (33000)');
    },
  );

  it.each([
    ['La Rochelle', ['La Rochelle (17000)', 'La Rochelle (70120)']],
    ['Saint-Denis', ['Saint-Denis (93200)', 'Saint-Denis (11310)']],
  ])(
    'lists the namesakes of %s largest first, each with its postcode',
    async (query, expectedLabels) => {
      const [first, second] = await searchPlaces(query);

      expect([first.label, second.label]).toEqual(expectedLabels);
    },
  );

  it.each(['La Rochelle 70120', 'La Rochelle (70)'])(
    'selects the namesake that "%s" designates',
    async (query) => {
      expect(await getFirstLabel(query)).toBe('La Rochelle (70120)');
    },
  );

  it('finds a former commune by the name that it had before a merger', async () => {
    expect(await getFirstLabel('annecy le vieux')).toMatch(/^Annecy-le-Vieux /);
  });

  it('lists no district for the name of its city alone', async () => {
    expect(await searchPlaces('paris')).not.toContainEqual(
      expect.objectContaining({ id: '75115' }),
    );
  });

  it('returns a town with its INSEE code and real position', async () => {
    const [place] = await searchPlaces('macon');

    expect(place).toEqual({
      id: '71270',
      label: 'Mâcon (71000)',
      houseNumber: null,
      streetName: null,
      localityName: null,
      townName: 'Mâcon',
      townLabel: 'Mâcon',
      areaCode: '71000',
      postcodes: ['71000'],
      latitude: expect.closeTo(46.31),
      longitude: expect.closeTo(4.83),
      isApproximate: false,
    });
  });

  it('marks the position of a village that GeoNames lacks as approximate', async () => {
    const [place] = await searchPlaces('La Rochelle 70120');

    expect(place.isApproximate).toBe(true);
  });

  it('lists no street when townsOnly is true', async () => {
    const places = await searchPlaces('rue Carnot Mâcon', { townsOnly: true });

    expect(new Set(places.map((place: { streetName: string | null }) => place.streetName))).toEqual(
      new Set([null]),
    );
  });
});

describe('address search', () => {
  it.each([
    ['bd vauban auxerre', 'Boulevard Vauban'],
    ['av berthelot', 'Avenue Berthelot'],
    ['r france', 'Rue de France'],
    ['pl bellecour', 'Place Bellecour'],
    ['crs mirabeau aix', 'Cours Mirabeau'],
  ])('reads the street type in "%s"', async (query, expectedStreetName) => {
    const [place] = await searchPlaces(query);

    expect(place.streetName).toBe(expectedStreetName);
  });

  it.each([
    '14 rue Carnot Mâcon',
    '14 rue Carnot 71000',
    '14 rue Carnot 710000',
    '14 rue carnot mac',
    'maco 14 rue Carnot',
    '14 rue Carnto Mâcon',
    '14 rue CarnotMâcon',
    'Mâcon, 14 rue Carnot',
    'rue Carnot 14, 71000 Mâcon',
    '14 rue Carnot, 71000 Mâcon, 06 39 98 12 34',
    'n°14 rue Carnot 71 000 Mâcon tél. +33 6 39 98 12 34 camille@example.com',
    'Camille Roux, 14 rue Carnot, 71000 Mâcon, France',
  ])('finds the street and keeps the house number of "%s"', async (query) => {
    expect(await getFirstLabel(query)).toBe('14 Rue Carnot, Mâcon (71000)');
  });

  it('finds a name whose particle is typed without its space', async () => {
    expect(await getFirstLabel('rue lafayette paris')).toBe('Rue La Fayette, Paris (75)');
  });

  it('offers the town, with the house number, when the street is unknown', async () => {
    const [place] = await searchPlaces('15 avenue de Tours Amboise');

    expect(place).toMatchObject({ townName: 'Amboise', streetName: null, houseNumber: '15' });
  });

  it('prefers the typed town to the same street in another town', async () => {
    expect(await getFirstLabel('3 rue de Rivoli Amboise')).toBe('Amboise (37400)');
  });

  it('positions a starter street at its town, marked as approximate', async () => {
    const [{ latitude, longitude }] = await searchPlaces('Mâcon');
    const [street] = await searchPlaces('rue Carnot Mâcon');

    expect(street).toMatchObject({
      streetName: 'Rue Carnot',
      latitude,
      longitude,
      isApproximate: true,
    });
  });
});

describe('unusual queries', () => {
  it.each(['', '   ', '%', "'; --", '🛋️', '\0', ':* & !', 'zzzzqqqq'])(
    'finds nothing for %j',
    async (query) => {
      expect(await searchPlaces(query)).toEqual([]);
    },
  );

  it.each(['<b>Mâcon', '=1+1 Mâcon', 'Mâ\0con', "Mâcon'; --", 'Mâcon 🛋️', 'de la Mâcon'])(
    'treats %j as text',
    async (query) => {
      expect(await searchPlaces(query)).toContainEqual(expect.objectContaining({ id: '71270' }));
    },
  );

  it('refuses a query of more than 200 characters', async () => {
    const { body } = await user
      .get('/places')
      .query({ q: 'a'.repeat(201) })
      .expect(400);

    expect(body.fieldErrors).toEqual([{ field: 'q', code: 'too_long', limit: 200 }]);
  });
});
