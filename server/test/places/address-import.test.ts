import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { gazetteerVersions } from '../../src/database/schema/places.js';
import { GazetteerService } from '../../src/modules/places/gazetteer/gazetteer.service.js';
import { PlacesService } from '../../src/modules/places/places.service.js';
import { server, useTestServer } from '../support/test-server.js';

useTestServer();

const HEADER = 'numero;nom_voie;code_postal;code_insee;lon;lat';

function buildCsv(...rows: string[]) {
  return [HEADER, ...rows].join('\n');
}

async function createFile(content: string | Buffer, fileName = 'addresses.csv') {
  const directory = await mkdtemp(path.join(tmpdir(), 'hayon-addresses-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

function createGazetteer() {
  return new GazetteerService(server.database);
}

async function importFile(content: string | Buffer, fileName?: string) {
  return createGazetteer().importAddressFiles([await createFile(content, fileName)]);
}

function findPlace(id: string) {
  return server.app.get(PlacesService).findPlace(id);
}

async function searchLabels(q: string) {
  const { items } = await server.app.get(PlacesService).searchPlaces({ q });
  return items.map((place) => place.label);
}

describe('address import', () => {
  it('positions a street at the mean of its addresses', async () => {
    await importFile(
      buildCsv(
        '1;rue des Tilleuls;37400;37003;0.98;47.40',
        '9;rue des Tilleuls;37400;37003;1.00;47.42',
      ),
    );

    expect(await findPlace('37003-rue-des-tilleuls')).toMatchObject({
      latitude: 47.41,
      longitude: 0.99,
      isApproximate: false,
    });
  });

  it('makes a street searchable, with a typo too', async () => {
    await importFile(buildCsv('1;allée des Hortensias;37400;37003;0.98;47.40'));

    expect(await searchLabels('allee des hortenzias')).toContain(
      'Allée des Hortensias, Amboise (37400)',
    );
  });

  it('reads a gzipped file', async () => {
    const result = await importFile(
      gzipSync(buildCsv('1;Rue des Ormes;37400;37003;0.98;47.40')),
      'addresses.csv.gz',
    );

    expect(result.changedStreetCount).toBe(1);
  });

  it('reads a file that a French spreadsheet saved', async () => {
    await importFile(`\uFEFF${HEADER}\r\n1;"Rue des Pins";5000;5061;6,08;44,56\r\n;;;;;\r\n`);

    expect(await findPlace('05061-rue-des-pins')).toMatchObject({
      postcodes: ['05000'],
      latitude: 44.56,
    });
  });

  it("gives a street with no postcode or position its town's", async () => {
    await importFile(buildCsv('1;Rue des Saules;;37003;;'));

    const { postcodes, latitude } = (await findPlace('37003'))!;
    expect(await findPlace('37003-rue-des-saules')).toMatchObject({
      postcodes,
      latitude,
      isApproximate: true,
    });
  });

  it('assigns the code of a former commune to the commune that it merged into', async () => {
    await importFile(buildCsv('1;Rue des Frênes;74940;74011;6.14;45.92'));

    expect(await findPlace('74010-rue-des-frenes')).toMatchObject({ townName: 'Annecy' });
  });

  it('corrects the position of a starter street under the same id', async () => {
    await importFile(buildCsv('1;Rue Carnot;71000;71270;4.83;46.30'));

    expect(await findPlace('71270-rue-carnot')).toMatchObject({
      latitude: 46.3,
      isApproximate: false,
    });
  });

  it("replaces a city's starter street with its district's in the results", async () => {
    await importFile(buildCsv('1;Place Bellecour;69002;69382;4.83;45.76'));

    expect(await searchLabels('place bellecour')).toEqual(['Place Bellecour, Lyon 2e (69002)']);
  });

  it('corrects the approximate position of a village', async () => {
    await importFile(buildCsv('1;Rue Haute;80190;80829;2.99;49.80'));

    expect(await findPlace('80829')).toMatchObject({ latitude: 49.8, isApproximate: false });
  });

  it("corrects a village's position that an earlier import set", async () => {
    await importFile(buildCsv('1;Rue du Lavoir;21290;21063;2.00;44.00'));
    await importFile(buildCsv('1;Rue du Lavoir;21290;21063;4.95;47.70'));

    expect(await findPlace('21063')).toMatchObject({ latitude: 47.7, longitude: 4.95 });
  });

  it('skips a line of only spaces', async () => {
    const result = await importFile(buildCsv('  \t ', '1;Rue des Charmes;37400;37003;0.98;47.40'));

    expect(result.changedStreetCount).toBe(1);
  });

  it('keeps a corrected position when the bundled gazetteer is reloaded', async () => {
    await importFile(buildCsv('1;Rue Basse;70120;70450;5.73;47.75'));
    await server.database.executor.delete(gazetteerVersions);

    await createGazetteer().loadBundledGazetteer();

    expect(await findPlace('70450')).toMatchObject({ latitude: 47.75, isApproximate: false });
  });

  it('changes nothing on a second run', async () => {
    const content = buildCsv(
      '1;Rue des Érables;37400;37003;0.98;47.40',
      '1;Rue des Aulnes;;37003;;',
    );
    await importFile(content);

    expect(await importFile(content)).toEqual({ changedStreetCount: 0, correctedTownCount: 0 });
  });

  it('reports how many rows it read and skipped', async () => {
    const filePath = await createFile(
      buildCsv(
        '1;Rue des Cèdres;37400;37003;0.98;47.40',
        '1;Rue des Palmiers;97400;97411;55.45;-20.88',
      ),
    );
    const onProgress = vi.fn();

    await createGazetteer().importAddressFiles([filePath], onProgress);

    expect(onProgress).toHaveBeenLastCalledWith({
      filePath,
      rowCount: 2,
      skippedRowCount: 1,
      skipReasons: ['code_insee is not a commune of metropolitan France'],
    });
  });
});

describe('address import of a wrong file', () => {
  it('names the missing column', async () => {
    await expect(
      importFile('code_postal;code_insee;lon;lat\n37400;37003;0.98;47.40'),
    ).rejects.toThrow('missing column nom_voie');
  });

  it('names the line and value of an invalid coordinate', async () => {
    await expect(importFile(buildCsv('1;Rue des Lilas;37400;37003;0.98;6703000'))).rejects.toThrow(
      'line 2: lat is "6703000"',
    );
  });

  it.each(['0;0', '47.40;0.98'])('refuses the position %s, outside France', async (position) => {
    await expect(importFile(buildCsv(`1;Rue des Lilas;37400;37003;${position}`))).rejects.toThrow(
      /line 2: lat is .* in metropolitan France/,
    );
  });

  it.each([
    ['1;;37400;37003;0.98;47.40', 'nom_voie is empty'],
    ['1;Улица;37400;37003;0.98;47.40', 'nom_voie has no Latin letter or digit'],
    ['1;Rue des Lilas;37400;;0.98;47.40', 'code_insee is empty'],
  ])('names the cause when the only row, %s, is skipped', async (row, cause) => {
    await expect(importFile(buildCsv(row))).rejects.toThrow(`Every row was skipped: ${cause}.`);
  });

  it('refuses text that is not UTF-8', async () => {
    const content = Buffer.from(buildCsv('1;Rue des Mélèzes;37400;37003;0.98;47.40'), 'latin1');

    await expect(importFile(content)).rejects.toThrow('utf-8');
  });

  it('refuses an empty file', async () => {
    await expect(importFile('')).rejects.toThrow('no data rows');
  });

  it('refuses a truncated gzip file', async () => {
    const content = gzipSync(buildCsv('1;Rue des Ifs;37400;37003;0.98;47.40')).subarray(0, -10);

    await expect(importFile(content, 'addresses.csv.gz')).rejects.toThrow('unexpected end of file');
  });

  it('imports nothing from the valid files that came before it', async () => {
    const filePaths = [
      await createFile(buildCsv('1;Rue des Buis;37400;37003;0.98;47.40')),
      await createFile('name;price'),
    ];

    await expect(createGazetteer().importAddressFiles(filePaths)).rejects.toThrow();

    expect(await findPlace('37003-rue-des-buis')).toBeUndefined();
  });
});
