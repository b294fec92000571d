import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { Suspense, use } from 'react';
import { createNewDraft } from '@/features/outings/drafts/draft.ts';
import { DogChecklist } from '@/features/outings/editor/dog-checklist.tsx';
import { createEditor, updateContent } from '@/features/outings/editor/editor-store.ts';
import { useDeferredStore } from '@/lib/use-deferred-store.ts';
import { createDogView } from '../support/dog-views.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createPage } from '../support/stub-api.ts';

const PENDING_PROMISE = new Promise(() => undefined);

/** Keeps the background render of a team's dogs from committing, as a slow phone does. */
function SuspendWhileSigned({ editor }) {
  return useDeferredStore(editor, ({ draft }) => draft.content.teamId) && use(PENDING_PROMISE);
}

test("the team can be switched off before the team's dogs have rendered", async () => {
  const teamId = randomUUID();
  const ownDog = createDogView({ name: 'Sonate' });
  const teamDog = createDogView({
    name: 'Tambour',
    isOwn: false,
    ownerId: randomUUID(),
    teamIds: [teamId],
  });
  const editor = createEditor(createNewDraft('2027-01-08', randomUUID));
  await renderScreen(
    <Suspense>
      <DogChecklist editor={editor} fieldsAbove={null} fieldsBelow={null} />
      <SuspendWhileSigned editor={editor} />
    </Suspense>,
    { api: { 'GET /dogs': createPage(ownDog, teamDog) } },
  );
  await screen.findByRole('checkbox', { name: /Sonate/ });

  await act(async () => updateContent(editor, { teamId }));
  await act(async () => updateContent(editor, { teamId: null }));

  expect(screen.getByRole('checkbox')).toHaveTextContent('Sonate');
});
