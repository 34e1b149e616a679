import { AxiosError, type AxiosAdapter } from 'axios';

import { createHttpFoodSearch, type FoodSearch } from '../../src/services/foodSearch';

function defineFood(externalId: string, name: string, macros: (number | null)[], unitGrams = {}) {
  const [proteinPer100g, carbPer100g, fatPer100g] = macros;
  return { externalId, name, proteinPer100g, carbPer100g, fatPer100g, unitGrams };
}

const FAKE_FOODS = [
  defineFood('x1', 'Salmon', [20, 0, 13], { piece: 150 }),
  defineFood('x2', 'Salmon jerky', [42, 9, 6], { piece: 12 }),
  defineFood('x3', 'Salmon burger, frozen', [17, 4, 9], { piece: 113 }),
  defineFood('x4', 'Coconut flour', [18, 60, 14], { cup: 112, tbsp: 7 }),
  defineFood('x5', 'Kombucha, ginger', [0, 3.5, 0], { cup: 240 }),
  defineFood('x6', 'Incomplete snack bar', [10, null, 12]),
];

function getResponseBody(url: string): unknown {
  const [path = '', query] = url.split('?query=').map(decodeURIComponent);
  if (query === undefined) return FAKE_FOODS.find((food) => path === `/foods/${food.externalId}`);
  return FAKE_FOODS.filter((food) => food.name.toLowerCase().includes(query.toLowerCase())).map(
    (food) => ({ id: food.externalId, name: food.name }),
  );
}

/**
 * The real client over an in-memory provider. The query "timeout" times out, "quota" returns
 * HTTP 429, and "incomplete" finds a food whose nutrition is invalid.
 */
export function createFakeFoodSearch(latencyMs: number): FoodSearch {
  const adapter: AxiosAdapter = async (config) => {
    const { url = '' } = config;
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    const response = {
      config,
      data: getResponseBody(url),
      status: 200,
      statusText: '',
      headers: {},
    };
    if (url.endsWith('=timeout'))
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    if (url.endsWith('=quota')) {
      throw new AxiosError('status 429', AxiosError.ERR_BAD_REQUEST, config, null, {
        ...response,
        status: 429,
      });
    }
    return response;
  };
  return createHttpFoodSearch({ adapter });
}
