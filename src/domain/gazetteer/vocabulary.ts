// The English and French spellings of street types and directions.

/** Maps the City's abbreviation to all of its spellings, itself included. */
export type Vocabulary = ReadonlyMap<string, string[]>;

// Each entry starts with the City's abbreviation.
function buildVocabulary(entries: string[]): Vocabulary {
  return new Map(
    entries.map(entry => [entry.replace(/ .*/, ''), entry.split(' ')])
  );
}

export const STREET_TYPES = buildVocabulary([
  'alley al aly allee',
  'ave av avenue aven',
  'bay ba by baie',
  'bend bd',
  'blvd bv bl bd blv boul boulevard',
  'bridge br pont',
  'cir cr crcl circ circle cercle',
  'close cl clos',
  'common cm commons',
  'cove cv anse',
  'cres cr crs cresc crescent crois croissant',
  'cross crossing xing',
  'crt ct court cour',
  'dr drv drive prom promenade',
  'fwy freeway autoroute',
  'gate ga gt porte',
  'gdn garden jardin',
  'gdns gardens jardins',
  'grove gr gv grv',
  'hwy hw hy hiway highway route autoroute',
  'key',
  'lane ln ruelle allee',
  'link',
  'loop',
  'mews',
  'path sentier',
  'pk park parc',
  'pky py pkwy parkway',
  'pl place',
  'prom pr promenade',
  'pt pte point pointe',
  'rd road ch chemin',
  'ridge rdg',
  'row',
  'run',
  'sq square carre',
  'st str street rue',
  'terr tc ter terrace terrasse',
  'trail tr trl sentier',
  'walk wk allee',
  'way wy voie',
]);

export const DIRECTIONS = buildVocabulary([
  'n north nord',
  's south sud',
  'e east est',
  'w west o ouest',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
]);

export const STREET_TYPE_WORDS = new Set([...STREET_TYPES.values()].flat());
export const DIRECTION_WORDS = new Set([...DIRECTIONS.values()].flat());

/** True for any spelling of a street type or a direction. */
export function isStreetWord(word: string): boolean {
  return STREET_TYPE_WORDS.has(word) || DIRECTION_WORDS.has(word);
}

/** Words of a pasted mailing address that follow the street. */
export const CITY_WORDS = ['winnipeg', 'wpg', 'manitoba', 'mb', 'canada'];

/** Manitoba's other cities and Winnipeg's neighbours, which share street names. */
export const OTHER_MUNICIPALITIES = [
  'brandon',
  'dauphin',
  'east st paul',
  'headingley',
  'lorette',
  'morden',
  'niverville',
  'oakbank',
  'portage la prairie',
  'selkirk',
  'steinbach',
  'stonewall',
  'thompson',
  'west st paul',
  'winkler',
];

/** Articles and prepositions, which residents add to names and omit. */
export const PARTICLES = new Set('the of de du des la le'.split(' '));

/** Returns the City's abbreviation of `word`, or '' if it has none. */
export function findAbbreviation(vocabulary: Vocabulary, word: string): string {
  if (vocabulary.has(word)) {
    return word;
  }
  const entry = [...vocabulary].find(([, words]) => words.includes(word));
  return entry?.[0] ?? '';
}
