import { setImmediate as flushPromises } from 'node:timers/promises';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { setBackgroundTaskEnabled } from '@/device/background-task.ts';
import '@/entry.ts';
import { sendInBackground } from '@/features/startup/send-in-background.ts';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-router/entry', () => ({}));
jest.mock('@/device/device.ts', () => ({}));
jest.mock('@/features/startup/preload-services.ts', () => ({}));
jest.mock('@/features/startup/send-in-background.ts', () => ({ sendInBackground: jest.fn() }));

test('the entry point defines the registered task without loading a route', async () => {
  await setBackgroundTaskEnabled(true);

  const [[taskName]] = jest.mocked(registerTaskAsync).mock.calls;
  expect(defineTask).toHaveBeenCalledWith(taskName, expect.any(Function));
});

test('a task that is disabled during its run is unregistered after the run', async () => {
  const [[, runTask]] = jest.mocked(defineTask).mock.calls;
  let finishRun;
  jest.mocked(sendInBackground).mockReturnValue(new Promise((resolve) => (finishRun = resolve)));
  void runTask();

  const disabling = setBackgroundTaskEnabled(false);
  await flushPromises();
  expect(unregisterTaskAsync).not.toHaveBeenCalled();
  finishRun();
  await disabling;

  expect(unregisterTaskAsync).toHaveBeenCalled();
});
