import { getCalendars } from 'expo-localization';

export interface Clock {
  getNow(): Date;
  uses24HourClock(): boolean;
}

export const deviceClock: Clock = {
  getNow: () => new Date(),
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
};
