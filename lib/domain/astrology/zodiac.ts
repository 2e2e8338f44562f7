export const PLANETS = ['sun', 'moon', 'mars', 'mercury', 'jupiter', 'venus', 'saturn'] as const;
export const BODIES = [...PLANETS, 'rahu', 'ketu'] as const;

/** One of the seven classical planets: every body except the lunar nodes. */
export type Planet = (typeof PLANETS)[number];
export type Body = (typeof BODIES)[number];

/** Stable identifiers for content and routes, indexed by sign number. */
// prettier-ignore
export const SIGN_IDS = [
  'aries', 'taurus', 'gemini', 'cancer', 'leo', 'virgo',
  'libra', 'scorpio', 'sagittarius', 'capricorn', 'aquarius', 'pisces',
] as const;
export type SignId = (typeof SIGN_IDS)[number];

/** Stable identifiers for content and routes, indexed by nakshatra number. */
// prettier-ignore
export const NAKSHATRA_IDS = [
  'ashwini', 'bharani', 'krittika', 'rohini', 'mrigashira', 'ardra', 'punarvasu', 'pushya',
  'ashlesha', 'magha', 'purva-phalguni', 'uttara-phalguni', 'hasta', 'chitra', 'swati',
  'vishakha', 'anuradha', 'jyeshtha', 'mula', 'purva-ashadha', 'uttara-ashadha', 'shravana',
  'dhanishta', 'shatabhisha', 'purva-bhadrapada', 'uttara-bhadrapada', 'revati',
] as const;

/** Indexed by sign number. */
// prettier-ignore
export const SIGN_RULERS: readonly Planet[] = [
  'mars', 'venus', 'mercury', 'moon', 'sun', 'mercury',
  'venus', 'mars', 'jupiter', 'saturn', 'saturn', 'jupiter',
];

/** Vimshottari order. Nakshatra lords follow it too, starting at Ashwini. */
export const VIMSHOTTARI_SEQUENCE: readonly { lord: Body; years: number }[] = [
  { lord: 'ketu', years: 7 },
  { lord: 'venus', years: 20 },
  { lord: 'sun', years: 6 },
  { lord: 'moon', years: 10 },
  { lord: 'mars', years: 7 },
  { lord: 'rahu', years: 18 },
  { lord: 'jupiter', years: 16 },
  { lord: 'saturn', years: 19 },
  { lord: 'mercury', years: 17 },
];

export function isLunarNode(body: Body): body is Exclude<Body, Planet> {
  return body === 'rahu' || body === 'ketu';
}

/** Each unordered pair of `bodies`, once. */
export function listPairs<Item extends Body>(bodies: readonly Item[]): [Item, Item][] {
  return bodies.flatMap((first, index) =>
    bodies.slice(index + 1).map((second): [Item, Item] => [first, second]),
  );
}

export function getNakshatraRuler(nakshatra: number): Body {
  return VIMSHOTTARI_SEQUENCE[nakshatra % VIMSHOTTARI_SEQUENCE.length].lord;
}

/** Whole-sign house (1 to 12) of `sign`, counted from `firstHouseSign`. */
export function getHouse(sign: number, firstHouseSign: number): number {
  return ((sign - firstHouseSign + 12) % 12) + 1;
}

/** Sign (0 to 11) that occupies `house`, counted from `firstHouseSign`. */
export function getSignOfHouse(house: number, firstHouseSign: number): number {
  return (firstHouseSign + house - 1) % 12;
}
