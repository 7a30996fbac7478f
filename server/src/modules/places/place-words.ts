const ABBREVIATIONS = new Map(
  Object.entries({
    all: 'allee',
    av: 'avenue',
    ave: 'avenue',
    bd: 'boulevard',
    bld: 'boulevard',
    blvd: 'boulevard',
    bvd: 'boulevard',
    ch: 'chemin',
    che: 'chemin',
    chem: 'chemin',
    crs: 'cours',
    dr: 'docteur',
    fbg: 'faubourg',
    fg: 'faubourg',
    gal: 'general',
    gd: 'grand',
    gde: 'grande',
    imp: 'impasse',
    lot: 'lotissement',
    mal: 'marechal',
    pl: 'place',
    pdt: 'president',
    r: 'rue',
    res: 'residence',
    rte: 'route',
    sq: 'square',
    st: 'saint',
    ste: 'sainte',
  }),
);

const STREET_TYPES = new Set(
  'allee avenue boulevard chemin cours impasse lotissement montee passage place quai residence route rue ruelle square traverse voie'.split(
    ' ',
  ),
);

const STOP_WORDS = new Set('a au aux d de des du en et l la le les sous sur'.split(' '));

/** Lowercases `text` and removes its accents and ligatures. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae');
}

/** Splits `text` into words of `[a-z0-9]`. An ordinal becomes its number: `17ème` gives `17`. */
export function splitWords(text: string): string[] {
  const words = normalizeText(text).match(/[a-z0-9]+/g) ?? [];
  return words.map((word) => word.replace(/^(\d+)(?:er|ere|e|eme|ieme)$/, '$1'));
}

/** The words under which a town or street name is indexed. */
export function getNameWords(name: string): string[] {
  return splitWords(name).map(expandAbbreviation);
}

export function expandAbbreviation(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

export function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}

export function isStreetType(word: string): boolean {
  return STREET_TYPES.has(word);
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Whether `word` occurs in too many names to select candidates by itself. */
export function isGenericWord(word: string): boolean {
  return isStopWord(word) || isStreetType(word) || word === 'saint' || word === 'sainte';
}
