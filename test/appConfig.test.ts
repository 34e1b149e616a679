const originalEnvironment = process.env;

function loadConfig(variables) {
  jest.resetModules();
  process.env = { ...originalEnvironment, EXPO_PUBLIC_SUPPORT_EMAIL: '', ...variables };
  return jest.requireActual('../app.config');
}

afterEach(() => {
  process.env = originalEnvironment;
});

test('development uses an example address', () => {
  expect(loadConfig({}).extra.supportEmail).toBe('support@example.com');
});

test.each(['', 'help@example.com', 'not an address'])(
  'a production build with the address "%s" fails',
  (address) => {
    expect(() =>
      loadConfig({ EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_SUPPORT_EMAIL: address }),
    ).toThrow('EXPO_PUBLIC_SUPPORT_EMAIL');
  },
);

test('a production build uses the configured address', () => {
  const config = loadConfig({
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'help@cairn.test',
  });
  expect(config.extra.supportEmail).toBe('help@cairn.test');
});
