import type { Page } from '@playwright/test';
import type { ApiClient } from '../../server/test/support/api-client.ts';
import { createDog } from '../../server/test/support/dogs.ts';

/** Resolves to the ids of the new dogs, in the order of `names`. */
export function createDogs(owner: ApiClient, names: string[]) {
  return Promise.all(names.map(async (name) => (await createDog(owner, { name })).id));
}

/** Resolves to the full view of every outing in the user's list, newest first. */
export async function getSavedOutings(user: ApiClient) {
  const { items } = await user.ok.get('/outings');
  return Promise.all(items.map(({ id }: { id: string }) => user.ok.get(`/outings/${id}`)));
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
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
