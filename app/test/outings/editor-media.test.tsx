import { act, screen } from '@testing-library/react-native';
import type { PickedFile } from '@/device/picked-file.ts';
import { useUploadQueue } from '@/features/media/uploads/use-upload-queue.ts';
import { createNewDraft } from '@/features/outings/drafts/draft.ts';
import { EditorMediaButton } from '@/features/outings/editor/editor-media.tsx';
import { createEditor } from '@/features/outings/editor/editor-store.ts';
import { NewOutingScreen } from '@/features/outings/editor/new-outing-screen.tsx';
import { Button } from '@/ui/button.tsx';
import { OUTING_ID, PICKED_PHOTO, pickFromLibrary } from '../media/fixtures.tsx';
import { advanceTime, pressButton } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';

function SaveButton() {
  const queue = useUploadQueue();
  return <Button label="Save" onPress={() => queue.submitUploads(OUTING_ID)} />;
}

test('a photo alone makes a draft', async () => {
  await renderScreen(<NewOutingScreen />, { device: { pickMedia: async () => [PICKED_PHOTO] } });

  await pickFromLibrary();

  expect(await screen.findByText('Draft kept')).toBeOnTheScreen();
});

test('a photo that the picker delivers during the save is not an unsaved change', async () => {
  const draft = createNewDraft('2027-01-08', () => OUTING_ID);
  const editor = createEditor(draft);
  let deliverFiles = (_files: PickedFile[]) => {};
  await renderScreen(
    <>
      <EditorMediaButton editor={editor} />
      <SaveButton />
    </>,
    {
      device: { pickMedia: () => new Promise((resolve) => (deliverFiles = resolve)) },
    },
  );

  await pickFromLibrary();
  await pressButton('Save');
  await act(async () => deliverFiles([PICKED_PHOTO]));
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Add photos or videos (1)' })).toBeOnTheScreen();
  expect(editor.getState().draft).toBe(draft);
});
