import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/deviceServices';
import { createBrowserServices } from './browser/browserServices';
import { createFakeFoodSearch } from './fakes/fakeFoodSearch';

const phoneServices = { ...createDeviceServices(), foodSearch: createFakeFoodSearch(600) };
const services = Platform.OS === 'web' ? createBrowserServices(phoneServices) : phoneServices;

registerRootComponent(() => createElement(App, { services }));
