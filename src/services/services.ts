import type { ComponentType } from 'react';
import type { Storage } from 'redux-persist';

import type { SqlConnection } from '../database/database';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { FoodSearch } from './foodSearch';
import type { Mail } from './mail';
import type { Network } from './network';
import type { Orientation } from './orientation';
import type { Reminders } from './reminders';

/** Every capability of the device that the app uses. The entry point provides the implementations. */
export interface Services {
  appInfo: { version: string; supportEmail: string };
  openConnection(): Promise<SqlConnection>;
  preferenceStorage: Storage;
  /** Null when the build has no online search provider. */
  foodSearch: FoodSearch | null;
  reminders: Reminders;
  mail: Mail;
  network: Network;
  orientation: Orientation;
  clock: Clock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  copyText(text: string): Promise<unknown>;
  shareText(text: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
  /** Uniform in [0, 1). */
  getRandomNumber(): number;
}
