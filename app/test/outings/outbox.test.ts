import { randomUUID } from 'node:crypto';
import { loadDraftStore } from '@/features/outings/drafts/draft-store.ts';
import { createNewDraft, type Draft } from '@/features/outings/drafts/draft.ts';
import { createOutbox } from '@/features/outings/drafts/outbox.ts';
import { withContent } from '@/features/outings/editor/editor-store.ts';
import { createApiClient } from '@/lib/api.ts';
import { createRequestSender } from '@/lib/http.ts';
import { createLocalCollection } from '@/lib/local-collection.ts';
import { createErrorResponse, createStubApi, type StubResponses } from '../support/stub-api.ts';
import { openMigratedDatabase } from '../support/test-database.ts';
import { acceptSave, createOutingView, DELETE_ROUTE, SAVE_ROUTE } from './fixtures.ts';

const failSave = () => createErrorResponse(503, 'service_unavailable');
const createDraft = () => createNewDraft('2027-01-08', randomUUID);

afterEach(() => jest.useRealTimers());

/** `startOutbox` stands for a start of the app: each outbox reads the same database. */
async function setUpOutbox(saveResponse: StubResponses[string]) {
  const server = createStubApi({ [SAVE_ROUTE]: saveResponse, [DELETE_ROUTE]: null });
  const database = await openMigratedDatabase();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

  const startOutbox = async () =>
    createOutbox({
      api: createApiClient('https://kennel.example', createRequestSender(server.fetch)),
      drafts: await loadDraftStore(createLocalCollection(database, 'account', 'drafts')),
      pendingDeletions: createLocalCollection(database, 'account', 'deletions'),
      onAccepted: jest.fn(),
      onDiscarded: jest.fn(),
      onDeleted: jest.fn(),
    });
  const outbox = await startOutbox();

  async function submitAndSend(draft: Draft) {
    await outbox.submitDraft(draft);
    await jest.advanceTimersByTimeAsync(0);
  }

  const getSentBodies = () => server.getRequests(SAVE_ROUTE).map(({ body }) => body);
  return { server, database, outbox, startOutbox, submitAndSend, getSentBodies };
}

test('a draft that was not saved is never sent', async () => {
  const { outbox, getSentBodies } = await setUpOutbox(acceptSave);

  await outbox.storeDraft(createDraft());
  await outbox.sender.run();

  expect(getSentBodies()).toEqual([]);
});

test('after a restart, each queued outing is sent once, in order', async () => {
  const { server, outbox, startOutbox, submitAndSend } = await setUpOutbox(failSave);
  const drafts = [createDraft(), createDraft(), createDraft()];
  for (const draft of drafts) await submitAndSend(draft);
  outbox.sender.stop();
  const saveResponse = jest.fn(acceptSave);
  server.responses[SAVE_ROUTE] = saveResponse;

  const { sender } = await startOutbox();
  await Promise.all([sender.run(), sender.run()]);
  await (await startOutbox()).sender.run();

  expect(saveResponse.mock.calls.map(([request]) => request.params.id)).toEqual(
    drafts.map((draft) => draft.outingId),
  );
});

test('a 503 is retried with a growing delay', async () => {
  const { submitAndSend, getSentBodies } = await setUpOutbox(failSave);

  await submitAndSend(createDraft());
  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000);

  expect(getSentBodies()).toHaveLength(4);
});

test('an outing that keeps failing does not hold back the next', async () => {
  const failingDraft = createDraft();
  const { outbox, submitAndSend } = await setUpOutbox((request) =>
    request.params.id === failingDraft.outingId ? failSave() : acceptSave(request),
  );

  await submitAndSend(failingDraft);
  await submitAndSend(createDraft());

  expect(outbox.drafts.state.getState()).toMatchObject([{ outingId: failingDraft.outingId }]);
});

test('a refused draft is kept and not sent again', async () => {
  const fields = { date: { code: 'date_in_future' } };
  const { outbox, submitAndSend, getSentBodies } = await setUpOutbox(() =>
    createErrorResponse(400, 'validation_failed', { fields }),
  );

  await submitAndSend(createDraft());
  await outbox.sender.run();

  expect(getSentBodies()).toHaveLength(1);
  expect(outbox.drafts.state.getState()).toMatchObject([{ refusal: { error: fields.date } }]);
});

test('a draft stays queued when the session has ended', async () => {
  const { outbox, submitAndSend } = await setUpOutbox(() =>
    createErrorResponse(401, 'unauthorized'),
  );

  await submitAndSend(createDraft());

  expect(outbox.drafts.state.getState()).toMatchObject([{ refusal: null }]);
});

test('unsaved changes to a queued outing are kept but not sent', async () => {
  const { server, outbox, submitAndSend, getSentBodies } = await setUpOutbox(failSave);
  const draft = createDraft();
  await submitAndSend(draft);
  await outbox.storeDraft(withContent(draft, { visibility: 'public' }));

  server.responses[SAVE_ROUTE] = acceptSave;
  await outbox.sender.run();

  expect(getSentBodies().at(-1)).toMatchObject({ visibility: 'private' });
  expect(outbox.drafts.get(draft.outingId)).toMatchObject({
    base: { revision: 1 },
    content: { visibility: 'public' },
    submission: null,
  });
});

test('an edit saved during a send follows it, with the new revision', async () => {
  const draft = createDraft();
  const { outbox, submitAndSend, getSentBodies } = await setUpOutbox(
    jest.fn(acceptSave).mockImplementationOnce(async (request) => {
      await outbox.submitDraft(withContent(draft, { game: 'hare' }));
      return acceptSave(request);
    }),
  );

  await submitAndSend(draft);

  expect(getSentBodies()).toMatchObject([{ game: null }, { game: 'hare', revision: 1 }]);
});

test('typing in an editor whose draft was just sent edits the saved outing', async () => {
  const { outbox, submitAndSend } = await setUpOutbox(acceptSave);
  const draft = createDraft();
  await submitAndSend(draft);

  await outbox.storeDraft(withContent(draft, { game: 'hare' }));

  expect(outbox.drafts.get(draft.outingId)).toMatchObject({ base: { revision: 1 } });
});

test('discarding a queued outing deletes any copy that reached the server', async () => {
  const { server, outbox, submitAndSend } = await setUpOutbox(failSave);
  const draft = createDraft();
  await submitAndSend(draft);

  await outbox.discardDraft(draft.outingId);
  await outbox.sender.run();

  expect(server.getRequests(DELETE_ROUTE)).toMatchObject([{ params: { id: draft.outingId } }]);
});

test('discarding a draft in conflict leaves the outing on the server', async () => {
  const draft = createDraft();
  const current = createOutingView({ id: draft.outingId, revision: 2 });
  const { server, outbox, submitAndSend } = await setUpOutbox(() =>
    createErrorResponse(409, 'outing_conflict', { current }),
  );
  await submitAndSend(draft);

  await outbox.discardDraft(draft.outingId);
  await outbox.sender.run();

  expect(server.getRequests(DELETE_ROUTE)).toEqual([]);
});

test('the page of a captive portal does not count as a deletion', async () => {
  const { server, outbox, submitAndSend } = await setUpOutbox(failSave);
  const portalPage = new Response('<html>', { headers: { 'Content-Type': 'text/html' } });
  server.responses[DELETE_ROUTE] = jest.fn().mockReturnValueOnce(portalPage);
  const draft = createDraft();
  await submitAndSend(draft);

  await outbox.discardDraft(draft.outingId);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.getRequests(DELETE_ROUTE)).toHaveLength(2);
});

test('an outing whose discard was interrupted is not sent after a restart', async () => {
  const { database, outbox, startOutbox, submitAndSend, getSentBodies } =
    await setUpOutbox(failSave);
  const draft = createDraft();
  await submitAndSend(draft);
  outbox.sender.stop();
  await createLocalCollection(database, 'account', 'deletions').set(draft.outingId, draft.outingId);

  await (await startOutbox()).sender.run();

  expect(getSentBodies()).toHaveLength(1);
});
