import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/app';
import { deviceServices } from '@/app/device-services';

SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services: deviceServices }));
