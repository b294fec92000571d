import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CommunitySettings } from '@/features/social/community-settings.tsx';
import { FeedScreen } from '@/features/social/feed-screen.tsx';
import { HunterScreen } from '@/features/social/hunter-screen.tsx';
import { HunterSearchScreen } from '@/features/social/hunter-search-screen.tsx';
import { LikesScreen } from '@/features/social/likes-screen.tsx';
import { RelationsScreen } from '@/features/social/relations-screen.tsx';
import { RulesScreen } from '@/features/social/rules-screen.tsx';
import { SocialOutingScreen } from '@/features/social/social-outing-screen.tsx';
import { fillField, pressButton, pressByRole } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createErrorResponse, createPage, type StubResponses } from '../support/stub-api.ts';
import { TEST_ACCOUNT } from '../support/test-account.ts';
import { COMMENT, FEED_ITEM, HUNTER, OUTING, REACTIONS } from './fixtures.ts';

const COMMENT_ROUTE = 'PUT /outings/:id/comments/:commentId';

function renderOuting(responses: StubResponses = {}, rulesAccepted = true) {
  return renderScreen(<SocialOutingScreen />, {
    me: { rulesAccepted },
    params: { id: OUTING.id },
    api: {
      'GET /outings/:id': OUTING,
      'GET /outings/:id/reactions': REACTIONS,
      'GET /outings/:id/comments': createPage(COMMENT),
      ...responses,
    },
  });
}

test('a like shows before the server responds, and is undone if it is refused', async () => {
  let resolveLike: (response: Response) => void = jest.fn();
  const likeResponse = new Promise((resolve) => (resolveLike = resolve));
  await renderScreen(<FeedScreen />, {
    api: { 'GET /feed': createPage(FEED_ITEM), 'PUT /outings/:id/like': () => likeResponse },
  });

  await pressByRole('checkbox', 'Like (3)');
  expect(await screen.findByRole('checkbox', { name: 'Like (4)' })).toBeChecked();

  resolveLike(createErrorResponse(429, 'rate_limited'));
  expect(await screen.findByRole('checkbox', { name: 'Like (3)' })).not.toBeChecked();
});

test("a feed card shares its outing's link", async () => {
  const { device } = await renderScreen(<FeedScreen />, {
    api: { 'GET /feed': createPage(FEED_ITEM) },
  });

  await pressButton('Share the link');

  expect(device.shareLink).toHaveBeenCalledWith(`https://kennel.example/outings/${OUTING.id}`);
});

test('an outing that is no longer available leaves the feed', async () => {
  const getFeed = jest.fn(() => createPage()).mockReturnValueOnce(createPage(FEED_ITEM));
  let respondToOuting: (response: Response) => void = jest.fn();
  const outingResponse = new Promise((resolve) => (respondToOuting = resolve));
  await renderScreen(
    <>
      <FeedScreen />
      <SocialOutingScreen />
    </>,
    {
      params: { id: OUTING.id },
      api: { 'GET /feed': getFeed, 'GET /outings/:id': () => outingResponse },
    },
  );
  await screen.findByText('A long line');

  respondToOuting(createErrorResponse(404, 'not_found'));

  await waitFor(() => expect(screen.queryByText('A long line')).toBeNull());
});

test('declining the community rules opens no comment form', async () => {
  await renderOuting({}, false);

  await pressButton('Add a comment');
  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Community rules')).toBeNull());
  expect(screen.queryByLabelText('Your comment')).toBeNull();
});

test('rules accepted offline reach the server when the network returns', async () => {
  const { api, setOnline } = await renderOuting({ 'PUT /me/rules-acceptance': null }, false);
  await screen.findByText('Bravo');
  await setOnline(false);

  await pressButton('Add a comment');
  await pressButton('I accept');
  await screen.findByLabelText('Your comment');
  await setOnline(true);

  await waitFor(() => expect(api.getRequests('PUT /me/rules-acceptance')).toHaveLength(1));
});

test('a comment that failed is sent again with the same id and text', async () => {
  const { api } = await renderOuting({
    [COMMENT_ROUTE]: () => createErrorResponse(503, 'service_unavailable'),
  });
  await pressButton('Add a comment');
  await fillField('Your comment', 'Belle menée');

  await pressButton('Send');
  await screen.findByRole('alert');
  await pressButton('Send');

  await api.waitForRequest(COMMENT_ROUTE, 2);
  const [first, second] = api.getRequests(COMMENT_ROUTE);
  expect(second).toMatchObject({ params: first.params, body: { text: 'Belle menée' } });
});

test('deleting a comment asks first', async () => {
  const route = 'DELETE /outings/:id/comments/:commentId';
  const { api } = await renderOuting({ [route]: null });

  await pressButton('Comment by Rallye');
  await pressButton('Delete');
  await screen.findByText('Delete this comment?');
  expect(api.getRequests(route)).toEqual([]);

  await pressButton('Delete');
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
});

test('a report names its subject and its reason', async () => {
  const { api, device } = await renderOuting({ 'POST /reports': null });

  await pressButton('More actions');
  await pressButton('Report');
  await pressByRole('radio', 'Advertising');
  await pressButton('Send the report');

  await waitFor(() => expect(device.showToast).toHaveBeenCalledWith('Report sent. Thank you.'));
  expect(api.getRequests('POST /reports')).toMatchObject([
    { body: { subject: 'outing', subjectId: OUTING.id, reason: 'spam' } },
  ]);
});

test('blocking a hunter closes their profile', async () => {
  const { getPath } = await renderScreen(<HunterScreen />, {
    params: { id: HUNTER.id },
    api: {
      'GET /hunters/:id': HUNTER,
      'GET /hunters/:id/outings': createPage(FEED_ITEM),
      'PUT /hunters/:id/block': null,
    },
  });

  await pressButton('More actions');
  await pressButton('Block');
  await screen.findByText('Block Rallye?');
  await pressButton('Block');

  await waitFor(() => expect(getPath()).toBe('/'));
});

test('a hunter followed from the search shows as requested', async () => {
  const { api } = await renderScreen(<HunterSearchScreen />, {
    api: { 'GET /hunters': createPage(HUNTER), 'PUT /hunters/:id/follow': HUNTER },
  });
  await fillField('Name or handle', 'ral');
  await screen.findByText('@tanargue');
  api.responses['GET /hunters'] = createPage({ ...HUNTER, outgoingFollow: 'pending' });

  await pressButton('Follow: Rallye');

  expect(await screen.findByRole('button', { name: 'Requested: Rallye' })).toBeVisible();
});

test('removing a follower while accepting everyone warns that they can follow again', async () => {
  await renderScreen(<RelationsScreen />, {
    me: { acceptsAllFollowers: true },
    params: { kind: 'followers' },
    api: { 'GET /me/relations/followers': createPage({ ...HUNTER, incomingFollow: 'approved' }) },
  });

  await pressButton('Remove: Rallye');

  expect(await screen.findByText(/they can follow you again at once/)).toBeVisible();
});

test("a row of the likes list opens the hunter's profile", async () => {
  const { getPath } = await renderScreen(<LikesScreen />, {
    params: { id: OUTING.id },
    api: { 'GET /outings/:id/likes': createPage(HUNTER) },
  });

  fireEvent.press(await screen.findByText('@tanargue'));

  await waitFor(() => expect(getPath()).toBe(`/hunters/${HUNTER.id}`));
});

test('the switch that accepts every follower is saved to the account', async () => {
  const { api } = await renderScreen(<CommunitySettings />, {
    api: { 'PATCH /me': { ...TEST_ACCOUNT, acceptsAllFollowers: true } },
  });

  fireEvent.press(screen.getByText('Accept every new follower'));

  await waitFor(() =>
    expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { acceptsAllFollowers: true } }]),
  );
});

test("the rules screen gives the moderator's address", async () => {
  await renderScreen(<RulesScreen />, {
    api: { 'GET /operator': { contactEmail: 'contact@example.org' } },
  });

  expect(await screen.findByText('contact@example.org')).toBeVisible();
});
