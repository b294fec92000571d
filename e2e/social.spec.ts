import { randomUUID } from 'node:crypto';
import { getToday } from '@kennel/domain/calendar';
import { createOuting, LES_VANS } from '../server/test/support/outings.ts';
import { addFollower } from '../server/test/support/social.ts';
import { signIn } from './support/actions.ts';
import { getButton, pressButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const STORY = 'Cold line from the chestnut wood.';
const BOAR_HUNT = { date: getToday(new Date(), 'Europe/Paris'), game: 'wild_boar', story: STORY };

test('acceptance 4: a follower opens a followers outing, and a non-follower gets "Not available"', async ({
  page,
  user: follower,
  createUser,
  openPageAs,
}) => {
  const author = await createUser({ displayName: 'Rallye du Tanargue' });
  const outing = await createOuting(author, { ...BOAR_HUNT, ...LES_VANS, visibility: 'followers' });

  await signIn(page, follower, '/feed');
  await getButton(page, 'Find hunters').first().click();
  await page.getByRole('searchbox').fill(author.handle);
  await pressButton(page, 'Follow: Rallye du Tanargue');
  await expect(getButton(page, 'Requested: Rallye du Tanargue')).toBeVisible();

  const authorPage = await openPageAs(author, '/feed');
  await pressButton(authorPage, 'Answer');
  await pressButton(authorPage, 'Accept: Hunter');
  await expect(authorPage.getByText('No request waiting')).toBeVisible();

  await pressButton(page, /^Rallye du Tanargue/);
  await pressButton(page, /^Wild boar at Les Vans/);
  await expect(page.getByRole('heading', { name: 'Wild boar at Les Vans' })).toBeVisible();

  const strangerPage = await openPageAs(await createUser(), `/outings/${outing.id}`);
  await expect(strangerPage.getByRole('heading', { name: 'Not available' })).toBeVisible();
});

test('acceptance 5: another user sees no place name or coordinates of an outing that hides them', async ({
  page,
  user: reader,
  createUser,
}) => {
  const author = await createUser();
  await createOuting(author, { ...BOAR_HUNT, ...LES_VANS, visibility: 'public', hidePlace: true });
  const placePattern = /Les Vans|(?<![\d:])(44\.40|4\.13)/;

  const listResponse = page.waitForResponse('**/api/v1/hunters/*/outings*');
  await signIn(page, reader, `/hunters/${author.id}`);
  const outingResponse = page.waitForResponse('**/api/v1/outings/*');
  await page.getByText(STORY).click();

  await expect(page.getByRole('heading', { name: 'Wild boar', exact: true })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(placePattern);
  expect(await (await listResponse).text()).not.toMatch(placePattern);
  expect(await (await outingResponse).text()).not.toMatch(placePattern);
});

test('a shared link opens the outing after sign-in, where the reader likes and comments', async ({
  page,
  context,
  user: author,
  createUser,
  openPageAs,
}) => {
  const outing = await createOuting(author, { ...BOAR_HUNT, visibility: 'public' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, author, `/outings/${outing.id}`);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Share the link');
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const readerPage = await openPageAs(await createUser(), link);
  await readerPage.getByRole('checkbox', { name: 'Like (0)' }).click();
  await pressButton(readerPage, 'Add a comment');
  await pressButton(readerPage, 'I accept');
  await readerPage.getByRole('textbox', { name: 'Your comment' }).fill('Belle menée <b>!</b>');
  await pressButton(readerPage, 'Send');
  await expect(getButton(readerPage, 'Comment by Hunter')).toBeInViewport();

  await page.reload();
  await expect(page.getByText('Belle menée <b>!</b>')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Like (1)' })).not.toBeChecked();
});

test('the feed loads its second page as it scrolls', async ({ page, server, user, createUser }) => {
  const author = await createUser();
  await addFollower(author, user);
  const outings = Array.from({ length: 55 }, (_, index) => ({
    id: randomUUID(),
    authorId: author.id,
    status: 'saved' as const,
    visibility: 'followers' as const,
    date: '2026-01-10',
    timeZone: 'Europe/Paris',
    story: `Story ${index + 1}`,
    publishedAt: new Date(Date.UTC(2026, 0, 11, 0, -index)),
  }));
  await server.db.insertInto('outings').values(outings).execute();

  await signIn(page, user, '/feed');
  await page.getByRole('radio', { name: 'Following' }).click();
  await page.getByText('Story 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await page.getByText('Story 55').isVisible()).toBe(true);
  }).toPass();
});
