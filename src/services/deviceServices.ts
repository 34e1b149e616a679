import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { Linking, Share } from 'react-native';

import { deviceClock } from './clock';
import { NativeDateTimePicker } from './DateTimePicker';
import { createHttpFoodSearch } from './foodSearch';
import { expoMail } from './mail';
import { expoNetwork } from './network';
import { expoOrientation } from './orientation';
import { createExpoReminders } from './reminders';
import type { Services } from './services';
import { openExpoConnection } from './sqlConnection';

export function createDeviceServices(): Services {
  const foodSearchUrl = process.env.EXPO_PUBLIC_FOOD_SEARCH_URL;
  return {
    appInfo: {
      version: String(Constants.expoConfig?.version),
      supportEmail: String(Constants.expoConfig?.extra?.supportEmail),
    },
    openConnection: () => openExpoConnection('cairn.db'),
    preferenceStorage: AsyncStorage,
    foodSearch: foodSearchUrl ? createHttpFoodSearch({ baseURL: foodSearchUrl }) : null,
    reminders: createExpoReminders(),
    mail: expoMail,
    network: expoNetwork,
    orientation: expoOrientation,
    clock: deviceClock,
    DateTimePicker: NativeDateTimePicker,
    copyText: (text) => Clipboard.setStringAsync(text),
    shareText: (message) => Share.share({ message }),
    openSystemSettings: () => Linking.openSettings(),
    getRandomNumber: Math.random,
  };
}
