import { FakeDateTimePicker } from '../dev/fakes/FakeDateTimePicker';
import { createFakeFoodSearch } from '../dev/fakes/fakeFoodSearch';
import { createFakeReminders } from '../dev/fakes/fakeReminders';
import { injectFaults } from '../dev/fakes/faultInjection';
import type { SqlConnection } from '../src/database/database';

/** Fake services over `connection`. Tests change the fields of `device` to simulate the phone. */
export function createTestServices(connection: SqlConnection) {
  const preferences = new Map<string, string>();
  const device = {
    isOnline: true,
    hasMailAccount: true,
    uses24HourClock: true,
    /** Statements that match fail. */
    failingSql: null as RegExp | null,
    preferences,
  };
  const services = {
    appInfo: { version: '1.2.3', supportEmail: 'help@example.com' },
    openConnection: async () =>
      injectFaults(connection, (statement) => device.failingSql?.test(statement) ?? false),
    preferenceStorage: {
      getItem: async (key) => preferences.get(key) ?? null,
      setItem: async (key, value) => preferences.set(key, value),
      removeItem: async (key) => preferences.delete(key),
    },
    foodSearch: createFakeFoodSearch(0),
    reminders: createFakeReminders('undetermined'),
    mail: {
      isAvailable: async () => device.hasMailAccount,
      compose: jest.fn(async () => undefined),
    },
    network: {
      addListener(listener) {
        listener(device.isOnline);
        return () => undefined;
      },
    },
    orientation: { setMode: jest.fn(async () => undefined) },
    clock: { getNow: () => new Date(), uses24HourClock: () => device.uses24HourClock },
    DateTimePicker: FakeDateTimePicker,
    copyText: jest.fn(async () => true),
    shareText: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    getRandomNumber: Math.random,
  };
  return { device, services };
}
