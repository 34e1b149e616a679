import { create, isAxiosError, type CreateAxiosDefaults } from 'axios';
import * as z from 'zod/mini';

import { UserFacingError } from '../domain/userFacingError';

const TIMEOUT_MS = 8000;
const HTTP_TOO_MANY_REQUESTS = 429;

const textSchema = z.string().check(z.trim(), z.minLength(1));
const macroSchema = z.number().check(z.gte(0), z.lte(100));
const unitWeightSchema = z.optional(z.number().check(z.positive()));

const resultsSchema = z.array(z.object({ id: textSchema, name: textSchema }));
const nutritionSchema = z.object({
  externalId: textSchema,
  name: textSchema,
  proteinPer100g: macroSchema,
  carbPer100g: macroSchema,
  fatPer100g: macroSchema,
  unitGrams: z.object({
    cup: unitWeightSchema,
    piece: unitWeightSchema,
    tbsp: unitWeightSchema,
    tsp: unitWeightSchema,
  }),
});

export type OnlineResult = z.infer<typeof resultsSchema>[number];
export type OnlineNutrition = z.infer<typeof nutritionSchema>;

/** Both methods reject with a `UserFacingError`. */
export interface FoodSearch {
  search(query: string): Promise<OnlineResult[]>;
  fetchNutrition(externalId: string): Promise<OnlineNutrition>;
}

const UNAVAILABLE_MESSAGE = 'Search unavailable, try again';
const QUOTA_MESSAGE = 'Online search limit reached today';
const INVALID_NUTRITION_MESSAGE =
  'This food’s nutrition figures are incomplete. Try another result.';

export function createHttpFoodSearch(config: CreateAxiosDefaults): FoodSearch {
  const client = create({ timeout: TIMEOUT_MS, ...config });

  async function fetchJson<Data>(
    path: string,
    schema: z.ZodMiniType<Data>,
    invalidMessage: string,
  ) {
    const response = await client.get<unknown>(path).catch((error: unknown) => {
      const isOverQuota = isAxiosError(error) && error.response?.status === HTTP_TOO_MANY_REQUESTS;
      const userMessage = isOverQuota ? QUOTA_MESSAGE : UNAVAILABLE_MESSAGE;
      throw new UserFacingError(`GET ${path} failed: ${String(error)}`, userMessage);
    });
    const { data, error } = schema.safeParse(response.data);
    if (!error) return data;
    throw new UserFacingError(
      `GET ${path} returned an invalid body: ${error.message}`,
      invalidMessage,
    );
  }

  return {
    search: (query) =>
      fetchJson(`/foods?query=${encodeURIComponent(query)}`, resultsSchema, UNAVAILABLE_MESSAGE),
    fetchNutrition: (externalId) =>
      fetchJson(
        `/foods/${encodeURIComponent(externalId)}`,
        nutritionSchema,
        INVALID_NUTRITION_MESSAGE,
      ),
  };
}
