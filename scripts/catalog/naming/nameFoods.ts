import type { UsdaFood } from '../usdaFoods';
import { recaseBrands } from './brands';
import type { FoodName, NameParts } from './foodName';
import { splitDescription } from './segments';
import { chooseTitle } from './titleRules';

/** Segments that are left out unless two foods differ in nothing else. */
const BOILERPLATE =
  /^(all (grades|classes|types|areas|(commercial )?varieties|styles)|broilers?( or fryers)?|unspecified|mixed species|variety meats and by-products|imported|domestic(ated)?|fluid|mature seeds|year round average|regular pack|(from )?retail parts|from whole( bird)?|ready-to-serve|salad or cooking|lip.o(n|ff)|with ARA and DHA|with iron|Red and White|Soups|Pasta)$/i;

const MAX_TITLE_LENGTH = 44;

/** Moves a parenthesis, and the end of an overlong title, to the qualifier. */
function shortenTitle({ title, segments }: NameParts): NameParts {
  const [, before, parenthesis, after] = /^(.+?) ?\((.+?)\)(.*)$/.exec(title) ?? [];
  if (parenthesis)
    return shortenTitle({ title: `${before}${after}`, segments: [parenthesis, ...segments] });
  const [, start, end] =
    /^(.{10,}?) ((?:with|without|in|on|made|containing|Pasteurized) .+)$/.exec(title) ?? [];
  if (title.length <= MAX_TITLE_LENGTH || !start || !end) return { title, segments };
  return { title: start, segments: [end, ...segments] };
}

function formatName({ title, segments }: NameParts): FoodName {
  const details = segments.map((segment) => segment.replace(/^\(([^()]*)\)$/, '$1'));
  return {
    title: recaseBrands(title.charAt(0).toUpperCase() + title.slice(1)),
    qualifier: recaseBrands([...new Set(details)].join(', ')),
  };
}

/** Returns possible names of `food`, from the shortest to one that is certainly unique. */
function listCandidateNames(food: UsdaFood): FoodName[] {
  const { title, segments } = shortenTitle(
    chooseTitle(splitDescription(food.description), food.groupCode),
  );
  const details = segments.filter((segment) => !BOILERPLATE.test(segment));
  const boilerplate = segments.filter((segment) => BOILERPLATE.test(segment));
  return [details, [...details, ...boilerplate], [...details, `USDA ${food.ndbNumber}`]].map(
    (candidate) => formatName({ title, segments: candidate }),
  );
}

function createNameKey({ title, qualifier }: FoodName): string {
  return `${title}|${qualifier}`.toLowerCase();
}

/** Returns a function that names foods, never repeating a name or one of `reservedNames`. */
export function createFoodNamer(reservedNames: FoodName[]): (food: UsdaFood) => FoodName {
  const usedKeys = new Set(reservedNames.map(createNameKey));
  return (food) => {
    const name = listCandidateNames(food).find(
      (candidate) => !usedKeys.has(createNameKey(candidate)),
    );
    if (!name) throw new Error(`No unused name remains for ndbNumber ${food.ndbNumber}`);
    usedKeys.add(createNameKey(name));
    return name;
  };
}
