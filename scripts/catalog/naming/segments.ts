import { REWORDINGS, type Replacement } from './rewordings';

/** Misprints and irregular punctuation in USDA's descriptions. */
const CORRECTIONS: Replacement[] = [
  [/\s+/g, ' '],
  [/ ?[,;] ?| -- /g, ', '],
  [/\( /g, '('],
  [/ \)/g, ')'],
  [/(\d)- (\d)/g, '$1-$2'],
  [/P REGO/, 'PREGO'],
  [/WEND'YS/, "WENDY'S"],
  [/HERSHEYS/, "HERSHEY'S"],
  [/new zealand/i, 'New Zealand'],
  [/5TH/, '5th'],
  [/"fat/, '" fat'],
  [/(fore|hind)-shank/, '$1shank'],
  [/^(Cheesecake|Pancakes|Shortening|USDA Commodity) (?!Food)/, '$1, '],
  [/(?<=[a-z)]) (separable lean|cooked,)/, ', $1'],
  [/lean and fat only/, 'lean and fat'],
  [/(?<=breast|back|drumstick|thigh|wing) meat (?=only|and skin)/, ', meat '],
  [
    /(?<=\S) ?\((Alaska Native|Navajo|Northern Plains Indians|Shoshone Bannock|Hopi|Apache|Klamath|Southwest)\)/,
    ', $1',
  ],
];

/** Shorter wording with the same meaning. */
const ABBREVIATIONS: Replacement[] = [
  [/ ?\((includes?|formerly|may have been|liquid expressed|liquid from)\b[^)]*\)/gi, ''],
  [/separable lean only/, 'lean only'],
  [/separable lean and fat/, 'lean and fat'],
  [/separable fat/, 'fat only'],
  [/(?<=^(Pork|Lamb)\b.*), fresh\b/, ''],
  [/leg \(ham\)/, 'leg'],
  [/composite of (trimmed retail )?cuts/, 'mixed cuts'],
  [/ascorbic acid/, 'vitamin C'],
  [/, \(peach and [^)]+\)/, ''],
  [/salt added in processing/, 'salted'],
  [/salt not added in processing/, 'unsalted'],
  [/51% whole wheat, remaining (\w+) semolina/, '51% whole wheat, $1'],
  [/diluted with 3 volume water,?/, 'diluted,'],
  [/assorted brands including /, ''],
  [/kernels cut off cob/, 'kernels'],
  [/includes from concentrate, /, ''],
  [/with added (?=vitamin|calcium)/, 'added '],
  [/trimmed to (\S+) fat/, '$1 trim'],
  [/(\d+% lean)(?: meat)?(?: ?\/ ?|, )\d+% fat/, '$1'],
  [/with added solution/, 'brined'],
  [/Aust\. marble score/, 'marbling'],
  [/cooked, dry heat/, 'cooked'],
  [/cooked, moist heat/, 'steamed or poached'],
  [
    /cooked[,-] ?(?=(\w+[- ])?(boiled|roasted|braised|broiled|grilled|fried|baked|stewed|simmered|steamed|browned|microwaved))/,
    '',
  ],
  [/boiled, drained,? (?=with)/, 'boiled, '],
  [/without (added )?salt( added)?|no salt added/, 'no salt'],
  [/with (added )?salt( added)?/, 'with salt'],
  [/without added/g, 'no added'],
  [/solids and liquids?/, 'with liquid'],
  [/drained solids/, 'drained'],
  [/(\w+) pack\b/, 'in $1'],
  [/(extra )?(heavy|light) in syrup/, 'in $1$2 syrup'],
  [/in (regular)|in (vacuum)/, '$1$2 pack'],
  [/prepared with equal volume/, 'made with'],
  [/(?<!commercially |home.)prepared with/, 'made with'],
  [/prepared.from.recipe|home.prepared( from recipe)?|home recipe/, 'homemade'],
  [/commercially prepared/, 'store-bought'],
  [/vitamin A and vitamin D/, 'vitamins A and D'],
  [/approximately /, ''],
];

/** Segments that describe the state or grade of a food and cannot serve as its name. */
const DETAILS =
  /^(raw|cooked|boiled|baked$|fried$|canned|frozen|fresh$|dry|dried|whole$|plain$|regular|light$|lite|low|reduced|fat.free|non-?fat|no |not |with|without|made |from |for |all\b|mature|ready|prepared|unprepared|homemade|store-bought|instant|powder|liquid|enriched|unenriched|sweetened|unsweetened|industrial|imitation|commercial|pasteurized|refrigerated|condensed|chunky$|hard$|soft$|flavors|unspecified|bar or|soft serve|common|composite|assorted|mixed$|sugar.free|\(|\d)/i;

export function isDetail(segment: string): boolean {
  return DETAILS.test(segment);
}

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}

/** Splits a corrected and abbreviated `description` at the commas outside parentheses. */
export function splitDescription(description: string): string[] {
  return applyReplacements(description, [...CORRECTIONS, ...REWORDINGS, ...ABBREVIATIONS])
    .split(/,(?![^(]*\))/)
    .map((segment) => segment.trim())
    .filter(Boolean);
}
