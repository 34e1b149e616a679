import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpFoodSearch } from './foodSearch';

const SALMON = {
  externalId: 'x1',
  name: 'Salmon',
  proteinPer100g: 20,
  carbPer100g: 0,
  fatPer100g: 13,
  unitGrams: { piece: 150 },
};
const UNAVAILABLE = { userMessage: 'Search unavailable, try again' };

let server;
let requestedUrl;

/** Starts a loopback server that replies with `body`, or never when `body` is undefined. */
async function createClient(status, body?) {
  server = createServer((request, response) => {
    requestedUrl = request.url;
    if (body === undefined) return;
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createHttpFoodSearch({
    baseURL: `http://127.0.0.1:${server.address().port}/v1`,
    proxy: false,
  });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('search', () => {
  test.each([[[{ id: 'x1', name: 'Salmon' }]], [[]]])('returns the results %j', async (results) => {
    const client = await createClient(200, results);
    expect(await client.search('salmon')).toEqual(results);
  });

  test('sends the query as text', async () => {
    const client = await createClient(200, []);
    await client.search('mac & cheese #1');
    expect(requestedUrl).toBe('/v1/foods?query=mac%20%26%20cheese%20%231');
  });

  test('reports HTTP 429 as the daily limit', async () => {
    const client = await createClient(429, '');
    await expect(client.search('salmon')).rejects.toMatchObject({
      userMessage: 'Online search limit reached today',
    });
  });

  test.each([
    ['HTTP 500', 500, ''],
    ['a body that is not JSON', 200, '<html>'],
    ['a result without a name', 200, [{ id: 'x1' }]],
  ])('reports %s as unavailable', async (_description, status, body) => {
    const client = await createClient(status, body);
    await expect(client.search('salmon')).rejects.toMatchObject(UNAVAILABLE);
  });

  test('times out after 8 seconds', async () => {
    const client = await createClient(200);
    await expect(client.search('salmon')).rejects.toMatchObject({
      ...UNAVAILABLE,
      message: expect.stringContaining('8000ms'),
    });
  });
});

describe('fetchNutrition', () => {
  test('returns the nutrition', async () => {
    const client = await createClient(200, SALMON);
    expect(await client.fetchNutrition('x1')).toEqual(SALMON);
  });

  test('sends the id as one path segment', async () => {
    const client = await createClient(200, SALMON);
    await client.fetchNutrition('a/b?c');
    expect(requestedUrl).toBe('/v1/foods/a%2Fb%3Fc');
  });

  test.each([undefined, null, -1, '20', 101])(
    'rejects the macro value %j',
    async (proteinPer100g) => {
      const client = await createClient(200, { ...SALMON, proteinPer100g });
      await expect(client.fetchNutrition('x1')).rejects.toMatchObject({
        userMessage: expect.stringContaining('incomplete'),
      });
    },
  );
});
