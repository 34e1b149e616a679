import { enableScreens } from 'react-native-screens';

import { showToast } from '../../src/components/Toast';
import { openDatabase } from '../../src/database/openDatabase';
import type { Orientation, OrientationMode } from '../../src/services/orientation';
import type { Services } from '../../src/services/services';
import { openExpoConnection } from '../../src/services/sqlConnection';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { createFakeReminders } from '../fakes/fakeReminders';
import { injectFaults } from '../fakes/faultInjection';
import { getScenario } from '../scenarios/scenarios';

const FULL_WIDTH_RULE = '#root { max-width: none }';

const ORIENTATION_RULES: Record<OrientationMode, string> = {
  portrait: '',
  landscape: FULL_WIDTH_RULE,
  automatic: `@media (max-height: 600px) { ${FULL_WIDTH_RULE} }`,
};

/** Portrait is simulated by limiting the app to the width of a phone. */
const browserOrientation: Orientation = {
  async setMode(mode) {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(`
      body { background: #64748b }
      #root { max-width: 430px; margin: 0 auto; overflow: clip }
      ${ORIENTATION_RULES[mode]}
    `);
    document.adoptedStyleSheets = [styleSheet];
  },
};

/** A scenario uses an in-memory database, so it never changes the preview's stored data. */
async function openScenarioConnection(scenarioName: string) {
  const connection = await openExpoConnection(':memory:');
  const database = await openDatabase(connection);
  await database.write((session) => getScenario(scenarioName)(session, new Date()));
  return connection;
}

/** Replaces the services that a browser lacks. docs/development.md lists the URL parameters. */
export function createBrowserServices(phoneServices: Services): Services {
  // Hides inactive tabs from the keyboard and screen readers, as on a phone.
  enableScreens();
  const parameters = new URLSearchParams(window.location.search);
  const scenarioName = parameters.get('scenario');
  const failingSql = parameters.get('fail');

  async function showHandoff(target: string, text: string) {
    console.info(text);
    showToast(`On a phone, ${target} opens here. Its text is in the console.`);
  }

  return {
    ...phoneServices,
    async openConnection() {
      const connection = await (scenarioName
        ? openScenarioConnection(scenarioName)
        : phoneServices.openConnection());
      return failingSql
        ? injectFaults(connection, (statement) => statement.includes(failingSql))
        : connection;
    },
    foodSearch: parameters.get('search') === 'none' ? null : phoneServices.foodSearch,
    reminders: createFakeReminders(
      parameters.get('notifications') === 'denied' ? 'denied' : 'granted',
    ),
    mail: {
      isAvailable: async () => parameters.get('mail') !== 'none',
      compose: ({ body, attachment }) => showHandoff('the mail composer', attachment?.text ?? body),
    },
    orientation: browserOrientation,
    clock: { ...phoneServices.clock, uses24HourClock: () => parameters.get('clock') !== '12' },
    DateTimePicker: FakeDateTimePicker,
    shareText: (text) => showHandoff('the share sheet', text),
    openSystemSettings: async () => showToast('On a phone, Settings opens here.'),
  };
}
