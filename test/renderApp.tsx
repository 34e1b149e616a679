import { act, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { App } from '../src/App';
import { createTestServices } from './createTestServices';
import { openTestDatabase } from './openTestDatabase';
import { advanceTime, openTab } from './user';

/** Sunday 10 January 2027 at 09:41, local time. */
const DEFAULT_NOW = new Date(2027, 0, 10, 9, 41);

const resumeListeners = new Set<(state: string) => void>();

export function setWindowSize(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  return act(async () => Dimensions.set({ window: size, screen: size }));
}

/** Simulates a return to the foreground at `now`. No timer fires in between. */
export async function resumeApp(now = new Date()) {
  jest.setSystemTime(now);
  await act(async () => resumeListeners.forEach((listener) => listener('active')));
  await advanceTime();
}

interface RenderOptions {
  now?: Date;
  /** Writes the initial data. */
  seed?: (session, now: Date) => Promise<unknown>;
  /** Changes the fake device or services before launch. */
  configure?: (context: ReturnType<typeof createTestServices>) => void;
  tab?: string;
}

/** Launches the whole app on real SQLite with fake device services. */
export async function renderApp({ now = DEFAULT_NOW, seed, configure, tab }: RenderOptions = {}) {
  jest.setSystemTime(now);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    resumeListeners.add(listener);
    return { remove: () => resumeListeners.delete(listener) };
  });
  await setWindowSize(390, 844);
  const { connection, database } = await openTestDatabase();
  if (seed) await database.write((session) => seed(session, now));
  const context = createTestServices(connection);
  configure?.(context);

  async function launchApp() {
    render(<App services={context.services} />);
    await advanceTime();
  }

  await launchApp();
  if (tab) await openTab(tab);

  return {
    ...context,
    /** The rows of a SQL query, as arrays. */
    queryRows: (statement: string) => connection.queryRows(statement, []),
    async relaunchApp(whileClosed?: () => void) {
      screen.unmount();
      whileClosed?.();
      await launchApp();
    },
  };
}
