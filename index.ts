import { defineLocationTask } from '@/lib/recording/location-task';
import { createAppRuntime } from '@/lib/runtime';
import { createDeviceServices } from '@/lib/services/device/device-services';
import { registerApp } from '@/register-app';

const runtime = createAppRuntime(createDeviceServices());
defineLocationTask(runtime);
registerApp(runtime);
