import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createUser } from '../server/test/support/test-user.ts';
import { signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { addSampleData, findSampleIds, type SampleIds } from './support/sample.ts';
import { type ScreenVisits, SIGNED_IN_VISITS, SIGNED_OUT_VISITS } from './support/screen-visits.ts';

const ROUTES_DIRECTORY = new URL('../app/src/app', import.meta.url);

/** `(signed-in)/dogs/new.tsx` is listed as `dogs/new`. */
function listRouteNames() {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\(.+?\)\/|\.tsx$/g, ''));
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

async function checkScreens(page: Page, visits: ScreenVisits, ids?: SampleIds) {
  for (const [template, expectedText] of Object.values(visits).flatMap(Object.entries)) {
    await test.step(template, async () => {
      const path = template.replace(/:(\w+)/g, (_match, name: keyof SampleIds) =>
        String(ids?.[name]),
      );
      await openPath(page, path);
      await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
      expect.soft(await findSeriousViolations(page)).toEqual([]);
    });
  }
}

test('every route file has a visit', () => {
  const visitedNames = Object.keys({ ...SIGNED_OUT_VISITS, ...SIGNED_IN_VISITS });

  expect(visitedNames.sort()).toEqual(listRouteNames().sort());
});

test('no signed-out screen has a serious or critical axe violation', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();

  await checkScreens(page, SIGNED_OUT_VISITS);
});

test('no filled screen has a serious or critical axe violation', async ({ page, server }) => {
  test.slow();
  // Unlike the `user` fixture, this account has an address still to confirm.
  const user = await createUser(server);
  await addSampleData(server, user.id);
  await signIn(page, user);

  await checkScreens(page, SIGNED_IN_VISITS, await findSampleIds(server, user));
});
