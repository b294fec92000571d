import type { Page } from '@playwright/test';
import type { ApiClient } from '../../server/test/support/api-client.ts';

/** Resolves to the full view of every outing in the user's list, newest first. */
export async function getSavedOutings(user: ApiClient) {
  const { items } = await user.ok.get('/outings');
  return Promise.all(items.map(({ id }: { id: string }) => user.ok.get(`/outings/${id}`)));
}

/** `label` is "Score them all" or "Score of" a dog. */
export function pressScore(page: Page, label: string, score: number) {
  const keys = page.getByRole('radiogroup', { name: label, exact: true });
  return keys.getByRole('radio', { name: String(score) }).click();
}

export async function selectAndScoreDog(page: Page, name: string, score: number) {
  await page.getByRole('checkbox', { name }).click();
  await pressScore(page, `Score of ${name}`, score);
}

/** Lets each save reach the server, and drops its response while `shouldDrop` returns true. */
export async function dropSaveResponses(page: Page, shouldDrop: () => boolean) {
  await page.route('**/api/v1/outings/*', async (route) => {
    if (route.request().method() !== 'PUT' || !shouldDrop()) return route.continue();
    await route.fetch();
    await route.abort();
  });
}
