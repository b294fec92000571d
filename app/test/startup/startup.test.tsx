import { screen } from '@testing-library/react-native';
import { CrashScreen } from '@/features/startup/crash-screen.tsx';
import { NotFoundScreen } from '@/features/startup/not-found-screen.tsx';
import { OtherTabScreen } from '@/features/startup/other-tab-screen.tsx';
import { toReturnPath } from '@/features/startup/return-path.ts';
import { pressButton } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';

test('the crash screen offers a restart', async () => {
  await renderScreen(<CrashScreen />, { me: null });

  expect(await screen.findByRole('button', { name: /Restart/ })).toBeOnTheScreen();
});

test('a second tab can take over the database', async () => {
  const takeOver = jest.fn();
  await renderScreen(<OtherTabScreen onTakeOver={takeOver} />, { me: null });

  await pressButton('Use here');

  expect(takeOver).toHaveBeenCalledTimes(1);
});

test('an unknown path links to the pack', async () => {
  const { getPath } = await renderScreen(<NotFoundScreen />, { me: null });

  await pressButton('Go to the pack');

  expect(getPath()).toBe('/pack');
});

test.each(['https://example.org/', '//example.org', '/\\example.org', undefined])(
  'the return path %s is replaced by the pack',
  (next) => expect(toReturnPath(next)).toBe('/pack'),
);
