import { act, screen, waitFor } from '@testing-library/react-native';
import type { FileDownload } from '@/device/file-download.ts';
import { ExportScreen } from '@/features/transfer/export-screen.tsx';
import { ImportScreen } from '@/features/transfer/import-screen.tsx';
import { pressButton } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createErrorResponse, type StubResponses } from '../support/stub-api.ts';
import { createTokens } from '../support/test-account.ts';

const PREVIEW_ROUTE = 'POST /imports/dogs/preview';

const file = { name: 'meute.csv', bytes: new Uint8Array([1, 2, 3]) };
const row = {
  line: 2,
  dog: { name: 'Néron', sex: 'm', birthDate: '2021-04-03', status: 'hunting' },
  errors: [],
  duplicateOf: null,
  newAncestors: [],
};
const preview = {
  rows: [row],
  sheetNames: [''],
  sheetIndex: 0,
  columns: [
    { heading: 'Nom', example: 'Néron', field: 'name' },
    { heading: 'Sexe', example: 'M', field: 'sex' },
  ],
  ignoredRows: [],
  dateOrder: 'dayFirst',
};

async function renderPreview(response: StubResponses[string]) {
  const view = await renderScreen(<ImportScreen />, {
    api: { [PREVIEW_ROUTE]: response, 'POST /imports/dogs': { importedCount: 1, skippedCount: 0 } },
    device: { pickSpreadsheet: async () => file },
  });
  await pressButton('Choose a file');
  return view;
}

async function startExport(saveFile: (download: FileDownload) => Promise<void>) {
  await renderScreen(<ExportScreen />, {
    api: { 'POST /auth/refresh': createTokens() },
    device: { saveFile },
  });
  await pressButton('Export');
}

async function startEndlessExport() {
  const saveFile = jest.fn((_download: FileDownload) => new Promise<void>(() => {}));
  await startExport(saveFile);
  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  return saveFile.mock.calls[0][0];
}

test('importing sends the previewed file and returns to the pack', async () => {
  const { api, getPath } = await renderPreview(preview);

  await pressButton('Import 1 dog');

  await waitFor(() => expect(getPath()).toBe('/pack'));
  expect(api.getRequests('POST /imports/dogs')).toMatchObject([{ body: file.bytes }]);
});

test('a row with an error withholds the import button', async () => {
  const invalidRow = { ...row, line: 3, errors: [{ field: 'sex', message: 'Write M or F.' }] };
  await renderPreview({ ...preview, rows: [row, invalidRow] });

  expect(await screen.findByText('Write M or F.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a refused file names the line at fault', async () => {
  await renderPreview(() => createErrorResponse(422, 'import_unbalanced_quote', { line: 7 }));

  expect(await screen.findByText('Line 7')).toBeOnTheScreen();
});

test('the export shows its progress', async () => {
  const { onProgress } = await startEndlessExport();

  await act(async () => onProgress?.(0.426));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 42 });
});

test('cancelling the export aborts its download', async () => {
  const { signal } = await startEndlessExport();

  await pressButton('Cancel');

  expect(signal?.aborted).toBe(true);
});

test('a failed export says that no file was saved', async () => {
  await startExport(() => Promise.reject(new Error('unexpected end of stream')));

  expect(await screen.findByText(/^No file was saved/)).toBeOnTheScreen();
});
