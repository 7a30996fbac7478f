const ABBREVIATIONS = new Map(
  Object.entries({
    all: 'allee',
    av: 'avenue',
    ave: 'avenue',
    bd: 'boulevard',
    bld: 'boulevard',
    blvd: 'boulevard',
    boul: 'boulevard',
    bvd: 'boulevard',
    cdt: 'commandant',
    ch: 'chemin',
    che: 'chemin',
    chem: 'chemin',
    chs: 'chaussee',
    crs: 'cours',
    dr: 'docteur',
    espl: 'esplanade',
    fbg: 'faubourg',
    fg: 'faubourg',
    gal: 'general',
    gd: 'grand',
    gde: 'grande',
    imp: 'impasse',
    lot: 'lotissement',
    mal: 'marechal',
    mte: 'montee',
    pass: 'passage',
    pdt: 'president',
    pl: 'place',
    prom: 'promenade',
    psg: 'passage',
    pte: 'porte',
    qu: 'quai',
    r: 'rue',
    res: 'residence',
    rle: 'ruelle',
    rte: 'route',
    sq: 'square',
    st: 'saint',
    ste: 'sainte',
    trav: 'traverse',
    vla: 'villa',
  }),
);

/** From 2 upwards, as in Henri IV and Jean XXIII. */
const ROMAN_NUMERALS = new Map(
  'ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx xxi xxii xxiii'
    .split(' ')
    .map((numeral, index) => [numeral, String(index + 2)]),
);

const STREET_TYPES = new Set(
  'allee avenue boulevard chemin cours impasse lotissement montee passage place quai residence route rue ruelle square traverse voie'.split(
    ' ',
  ),
);

const STOP_WORDS = new Set('a au aux d de des du en et l la le les sous sur'.split(' '));

const WORD_WEIGHTS = { stopWord: 0.1, generic: 0.3, specific: 1 };

/** Lowercases `text` and removes its accents, ligatures and invisible characters. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{Mark}\p{Format}]/gu, '')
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
  return ROMAN_NUMERALS.get(word) ?? ABBREVIATIONS.get(word) ?? word;
}

export function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}

export function isPostcode(word: string): boolean {
  return /^\d{5}$/.test(word);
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

/** How much a match of `word` says about a name. */
export function getWordWeight(word: string): number {
  if (isStopWord(word)) {
    return WORD_WEIGHTS.stopWord;
  }
  const isShortNumber = word.length <= 3 && isNumber(word);
  return isGenericWord(word) || isShortNumber ? WORD_WEIGHTS.generic : WORD_WEIGHTS.specific;
}
