import './features/startup/preload-services.ts';
import 'expo-router/entry';
import { defineBackgroundTask } from './device/background-task';
import { device } from './device/device.ts';
import { sendInBackground } from './features/startup/send-in-background.ts';

// Not in a route: the system can start the bundle for this task alone, and then no route is loaded.
defineBackgroundTask(() => sendInBackground(device));
