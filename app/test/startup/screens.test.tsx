import { screen } from '@testing-library/react-native';
import { OnboardingScreen } from '@/features/accounts/onboarding-screen.tsx';
import { PROFILE_TABS } from '@/features/dogs/profile-tabs.ts';
import { CrashScreen } from '@/features/startup/crash-screen.tsx';
import { OtherTabScreen } from '@/features/startup/other-tab-screen.tsx';
import { PreviewScreen } from '@/features/transfer/preview-screen.tsx';
import {
  listUnvisitedScreens,
  listVisits,
  SIGNED_IN_VISITS,
  SIGNED_OUT_VISITS,
} from '../../../e2e/support/screen-visits.ts';
import { renderApp, renderScreen, SOURCE_DIRECTORY } from '../support/render-screen.tsx';
import { RECORDED_AT, RELEASE_RESPONSES, SAMPLE_ACCOUNT, SAMPLE_IDS } from './release-responses.ts';

const IMPORT_FILE = { id: 'file', name: 'pack.csv', bytes: new Uint8Array() };

const UNROUTED_SCREENS = [
  { name: 'crash-screen', element: <CrashScreen />, expectedText: 'Restart' },
  { name: 'onboarding-screen', element: <OnboardingScreen />, expectedText: 'Welcome' },
  {
    name: 'other-tab-screen',
    element: <OtherTabScreen onTakeOver={jest.fn()} />,
    expectedText: 'Use here',
  },
  {
    name: 'preview-screen',
    element: <PreviewScreen file={IMPORT_FILE} onPickFile={jest.fn()} />,
    expectedText: 'pack.csv',
  },
];

test('every screen is rendered', () => {
  expect(UNROUTED_SCREENS.map(({ name }) => name)).toEqual(listUnvisitedScreens(SOURCE_DIRECTORY));
});

test("every tab of a dog's profile is visited", () => {
  const paths = Object.keys(SIGNED_IN_VISITS['dogs/[id]/index']);

  expect(paths.map((path) => path.split('?tab=')[1])).toEqual(PROFILE_TABS.map(({ name }) => name));
});

test.each(listVisits({ ...SIGNED_OUT_VISITS, ...SIGNED_IN_VISITS }, SAMPLE_IDS))(
  '$template shows "$expectedText"',
  async ({ routeName, path, expectedText }) => {
    const me = routeName in SIGNED_IN_VISITS ? SAMPLE_ACCOUNT : null;

    await renderApp(path, { me, api: RELEASE_RESPONSES, now: RECORDED_AT });

    expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
  },
);

test.each(UNROUTED_SCREENS)('$name shows "$expectedText"', async ({ element, expectedText }) => {
  await renderScreen(element);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
