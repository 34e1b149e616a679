import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`, and only the real one controls the time zone.
const hostProcess = runInThisContext('process');
const initialTimeZone = hostProcess.env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

/** One zone on each side of UTC. */
export const TIME_ZONES = ['America/Los_Angeles', 'Pacific/Auckland'];

/** Applies until the end of the current test. */
export function setTimeZone(timeZone: string) {
  hostProcess.env.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
