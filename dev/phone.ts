/** The development entry on a phone: the device's own services, against the dev server. */
import Constants from 'expo-constants';
import { createElement } from 'react';
import { defineLocationTask } from '@/lib/recording/location-task';
import { createAppRuntime } from '@/lib/runtime';
import { createDeviceServices } from '@/lib/services/device/device-services';
import { registerApp } from '@/register-app';
import { DEFAULT_API_PORT } from './dev-api';
import { DevOverlay } from './panel/DevOverlay';
import { seedHistoryOnSignIn } from './sample-runs/seed-history';
import { createTestPaymentSheet, testSubscriptionStore } from './stand-ins/commerce';
import { switchableNetwork } from './stand-ins/network';

/** The API runs on the computer that serves the bundle. */
const [bundlerHost] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
const apiUrl = `http://${bundlerHost}:${DEFAULT_API_PORT}`;

const runtime = createAppRuntime({
  ...createDeviceServices(apiUrl),
  network: switchableNetwork,
  paymentSheet: createTestPaymentSheet(apiUrl),
  subscriptionStore: testSubscriptionStore,
});
defineLocationTask(runtime);
seedHistoryOnSignIn(runtime);
registerApp(runtime, createElement(DevOverlay));
