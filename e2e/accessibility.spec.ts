import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createUser } from '../server/test/support/test-user.ts';
import { signIn } from './support/actions.ts';
import { pressButton } from './support/controls.ts';
import { pickFiles } from './support/files.ts';
import { expect, test } from './support/fixtures.ts';
import { addSampleData, findSampleIds } from './support/sample.ts';
import {
  listUnvisitedScreens,
  listVisits,
  SIGNED_IN_VISITS,
  SIGNED_OUT_VISITS,
} from './support/screen-visits.ts';

const SOURCE_DIRECTORY = fileURLToPath(new URL('../app/src', import.meta.url));

/** Each starts from a signed-in page, and resolves once its screen is shown there. */
const UNROUTED_SCREEN_OPENERS: Record<string, (page: Page) => Promise<void>> = {
  'crash-screen': async (page) => {
    await page.route('**/care-reminders*', (route) => route.fulfill({ json: { items: [null] } }));
    await page.goto('/care');
    await waitForText(page, 'Restart the app');
  },
  'onboarding-screen': async (page) => {
    await page.route('**/api/v1/me', async (route) => {
      const account = await (await route.fetch()).json();
      await route.fulfill({ json: { ...account, handle: null } });
    });
    await page.reload();
    await waitForText(page, 'What should other hunters call you?');
  },
  'other-tab-screen': async (page) => {
    const secondPage = await page.context().newPage();
    await secondPage.goto('/pack');
    await pressButton(secondPage, 'Use here');
    await waitForText(page, 'Open in another tab');
  },
  'preview-screen': async (page) => {
    await openPath(page, '/dogs/import');
    await pickFiles(page, 'Choose a file', 'csv', [Buffer.from('Name;Sex\nTambour;M\nSonate;?')]);
    await waitForText(page, 'Sex is missing');
  },
};

function waitForText(page: Page, text: string) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Navigates as the browser's history does, which is quicker than loading the app again. */
function openPath(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise(requestAnimationFrame);
  }, path);
}

async function findSeriousViolations(page: Page) {
  // The legacy mode saves opening a page for each run, which only cross-origin frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function checkScreens(page: Page, visits: ReturnType<typeof listVisits>) {
  for (const { template, path, expectedText } of visits) {
    await test.step(template, async () => {
      // The previous screen may show `expectedText` too, so it is closed first.
      await openPath(page, '/no-such-page');
      await waitForText(page, 'Go to the pack');
      await openPath(page, path);
      await waitForText(page, expectedText);
      expect.soft(await findSeriousViolations(page)).toEqual([]);
    });
  }
}

test('every screen is checked', () => {
  expect(Object.keys(UNROUTED_SCREEN_OPENERS)).toEqual(listUnvisitedScreens(SOURCE_DIRECTORY));
});

test('no signed-out screen has a serious or critical axe violation', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();

  await checkScreens(page, listVisits(SIGNED_OUT_VISITS));
});

test('no filled screen has a serious or critical axe violation', async ({ page, server }) => {
  test.slow();
  // Unlike the `user` fixture, this account has an address still to confirm.
  const user = await createUser(server);
  await addSampleData(server, user.id);
  await signIn(page, user);

  await checkScreens(page, listVisits(SIGNED_IN_VISITS, await findSampleIds(server, user)));
});

for (const [name, openScreen] of Object.entries(UNROUTED_SCREEN_OPENERS)) {
  test(`${name} has no serious or critical axe violation`, async ({ page, user }) => {
    await signIn(page, user);

    await openScreen(page);

    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
