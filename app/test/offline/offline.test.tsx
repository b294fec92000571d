import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CareScreen } from '@/features/care/care-screen.tsx';
import { CareLog } from '@/features/care/care-log.tsx';
import { DogScreen } from '@/features/dogs/dog-screen.tsx';
import { OutingDetailScreen } from '@/features/outings/detail/outing-detail-screen.tsx';
import { OutingsScreen } from '@/features/outings/list/outings-screen.tsx';
import { NewOutingScreen } from '@/features/outings/editor/new-outing-screen.tsx';
import { PlacePicker } from '@/features/places/place-picker.tsx';
import { OfflineDataLoader } from '@/features/startup/offline-data-loader.tsx';
import { useUpdateMeMutation } from '@/lib/use-me.ts';
import { Button } from '@/ui/button.tsx';
import { DraftMedia, PICKED_PHOTO, pickFromLibrary, TICKET } from '../media/fixtures.tsx';
import { acceptSave, createOutingView, SAVE_ROUTE } from '../outings/fixtures.ts';
import { advanceTime, fillField, pressButton } from '../support/actions.ts';
import { createDogView } from '../support/dog-views.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createErrorResponse, createPage } from '../support/stub-api.ts';
import { TEST_ACCOUNT } from '../support/test-account.ts';
import { simulateFullDisk } from '../support/test-database.ts';

const OUTING_TITLE = 'Hare at Les Vans';
const WRITE_ERROR = /The draft could not be stored/;

const outingPage = createPage(createOutingView({ game: 'hare', placeName: 'Les Vans' }));
const commune = { name: 'Les Vans', commune: null, department: '07', lat: 44.4, lon: 4.13 };
const responses = {
  'GET /dogs': createPage(),
  'GET /outings': outingPage,
  'GET /places': createPage(commune),
  'GET /saved-places': createPage({ ...commune, id: 'wood', name: 'Païolive' }),
  'GET /care-reminders': createPage({
    id: 'entry',
    type: 'disinfection',
    product: 'Virkon',
    quantityKg: null,
    reminder: { dueOn: '2027-01-20', dogIds: null },
  }),
  [SAVE_ROUTE]: acceptSave,
  'PUT /media/:id': TICKET,
};
const placePicker = <PlacePicker onSelect={jest.fn()} onClose={jest.fn()} />;

const neverRespond = () => new Promise(() => {});

/** Unmounts `view`, then opens `element` with the same database and no network. */
async function restartOffline(
  view,
  element: ReactElement,
  options: Parameters<typeof renderScreen>[1] = {},
) {
  await advanceTime(1000);
  view.unmount();
  const fetch = () => Promise.reject(new TypeError('Network request failed'));
  return renderScreen(element, {
    ...options,
    device: { openDatabase: async () => view.database, fetch, ...options.device },
  });
}

test.each([
  ['the outings', <OutingsScreen key="outings" />, OUTING_TITLE],
  ['the care reminders', <CareScreen key="care" />, /Virkon/],
  ['the saved places', placePicker, 'Païolive'],
])('%s show offline without having been opened online', async (_name, element, text) => {
  const view = await renderScreen(<OfflineDataLoader />, { api: responses });

  await restartOffline(view, element);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("offline, a profile shows the pack's copy of the dog when that one is newer", async () => {
  const dog = createDogView({ name: 'Tambour' });
  const params = { id: dog.id };
  const { database, unmount } = await renderScreen(<DogScreen />, {
    api: { 'GET /dogs/:id': dog },
    params,
  });
  await screen.findByText('Tambour');
  unmount();
  const laterView = await renderScreen(<OfflineDataLoader />, {
    api: { 'GET /dogs': createPage({ ...dog, name: 'Tonnerre' }) },
    device: { openDatabase: async () => database },
    now: '2027-01-09T12:00:00Z',
  });

  await restartOffline(laterView, <DogScreen />, { params });

  expect(await screen.findByText('Tonnerre')).toBeOnTheScreen();
});

describe('a latest outing that was never opened', () => {
  const outing = createOutingView({ privateNotes: 'Cold scent' });
  const params = { id: outing.id };
  const api = { 'GET /latest-outings': createPage(outing) };

  test('opens in full offline', async () => {
    const view = await renderScreen(<OfflineDataLoader />, { api });

    await restartOffline(view, <OutingDetailScreen />, { params });

    expect(await screen.findByText('Cold scent')).toBeOnTheScreen();
  });

  test('is not shown once the server has withdrawn it', async () => {
    const view = await renderScreen(<OfflineDataLoader />, { api });
    await advanceTime(1000);
    view.unmount();

    const { openDatabase } = view.device;
    await renderScreen(<OutingDetailScreen />, { params, device: { openDatabase } });
    await advanceTime(1000);

    expect(screen.getByText('Not available')).toBeOnTheScreen();
  });
});

describe('the care log of a dog that was never opened', () => {
  const PARTIAL_LOG_NOTICE = /only the last entry of each treatment/;
  const vaccine = {
    id: 'rabies',
    type: 'vaccine',
    product: 'Rabisin',
    doneOn: '2025-03-01',
    dogIds: ['tambour'],
    cost: null,
    quantityKg: null,
  };
  const otherVaccine = { ...vaccine, id: 'other', product: 'CHPPiL', dogIds: ['sonate'] };

  async function openLogOffline() {
    const view = await renderScreen(<OfflineDataLoader />, {
      api: { 'GET /latest-care': createPage(vaccine, otherVaccine) },
    });
    const fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
    return restartOffline(view, <CareLog dogId="tambour" />, { device: { fetch } });
  }

  test("shows that dog's latest treatments offline", async () => {
    await openLogOffline();

    await screen.findByText(PARTIAL_LOG_NOTICE);
    expect(screen.getByText(/Rabisin/)).toBeOnTheScreen();
    expect(screen.queryByText(/CHPPiL/)).toBeNull();
  });

  test('is completed when the signal returns', async () => {
    const { api, device } = await openLogOffline();
    await screen.findByText(PARTIAL_LOG_NOTICE);
    api.responses['GET /dogs/:id/care'] = createPage(vaccine, { ...vaccine, id: 'earlier' });
    jest.mocked(device.fetch).mockImplementation(api.fetch);

    await advanceTime(60_000);

    expect(screen.getAllByText(/Rabisin/)).toHaveLength(2);
    expect(screen.queryByText(PARTIAL_LOG_NOTICE)).toBeNull();
  });
});

describe('with a network that hangs', () => {
  test('a save times out and is sent again', async () => {
    // Node's implementation ignores fake timers.
    jest.spyOn(AbortSignal, 'timeout').mockImplementation((delayMs) => {
      const controller = new AbortController();
      setTimeout(() => controller.abort(), delayMs);
      return controller.signal;
    });
    const saveOuting = jest.fn(acceptSave).mockImplementationOnce(neverRespond);
    const { device } = await renderScreen(<NewOutingScreen />, {
      api: { ...responses, [SAVE_ROUTE]: saveOuting },
    });
    await pressButton('Save');

    await advanceTime(60_000);

    expect(saveOuting).toHaveBeenCalledTimes(2);
    expect(device.showToast).toHaveBeenCalledWith('Outing saved');
  });

  test('a saved place is found while the search is pending', async () => {
    const { api } = await renderScreen(placePicker, { api: responses });
    await screen.findByText('Les Vans');
    api.responses['GET /places'] = neverRespond;

    await act(async () => fireEvent.changeText(screen.getByRole('searchbox'), 'paio'));

    expect(await screen.findByText('Païolive')).toBeOnTheScreen();
  });
});

test('a list that failed to load recovers without a network event', async () => {
  const { api } = await renderScreen(<OutingsScreen />, {
    api: { 'GET /outings': () => createErrorResponse(503, 'service_unavailable') },
  });
  await advanceTime(5000);
  api.responses['GET /outings'] = outingPage;

  await advanceTime(60_000);

  expect(await screen.findByText(OUTING_TITLE)).toBeOnTheScreen();
});

test('a mounted list is refetched at the navigation that follows a write of another feature', async () => {
  function WriteButton() {
    const { mutate } = useUpdateMeMutation();
    return <Button label="Write" onPress={() => mutate({ displayName: 'Renamed' })} />;
  }
  const { api } = await renderScreen(
    <>
      <OutingsScreen />
      <WriteButton />
    </>,
    {
      api: { 'GET /outings': createPage(), 'PATCH /me': TEST_ACCOUNT },
    },
  );
  await screen.findByText('Log your first outing');
  api.responses['GET /outings'] = outingPage;
  await pressButton('Write');
  await advanceTime(0);

  await act(async () => router.push('/other'));

  expect(await screen.findByText(OUTING_TITLE, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('with a full disk', () => {
  test('the editor warns once, and does not claim that the draft is kept', async () => {
    const { database, device } = await renderScreen(<NewOutingScreen />, { api: responses });
    simulateFullDisk(database);

    await fillField('Story', 'Voie');
    await screen.findByText(WRITE_ERROR);
    await fillField('Story', 'Voie froide');
    await advanceTime(10_000);

    expect(screen.queryByText('Draft kept')).toBeNull();
    expect(device.showToast).toHaveBeenCalledTimes(1);
  });

  test('the draft is stored as soon as there is space again', async () => {
    const view = await renderScreen(<NewOutingScreen />, { api: responses });
    const freeDisk = simulateFullDisk(view.database);
    await fillField('Story', 'Voie froide');
    await screen.findByText(WRITE_ERROR);

    freeDisk();
    await advanceTime(60_000);
    await restartOffline(view, <NewOutingScreen />);

    expect(await screen.findByDisplayValue('Voie froide')).toBeOnTheScreen();
  });

  test('an outing and its photo are still sent', async () => {
    const { database, device } = await renderScreen(<NewOutingScreen />, {
      api: responses,
      device: { pickMedia: async () => [PICKED_PHOTO] },
    });
    await pickFromLibrary();
    await screen.findByText('Will be sent with the outing');
    simulateFullDisk(database);

    await pressButton('Save');

    await waitFor(() => expect(device.sendUploadFile).toHaveBeenCalledTimes(1));
  });
});

test('a picked file whose draft was never stored is deleted at the next start', async () => {
  const view = await renderScreen(<DraftMedia />, {
    device: { pickMedia: async () => [PICKED_PHOTO] },
  });
  await pickFromLibrary();

  const { device } = await restartOffline(view, <></>, { device: { deleteUploadFile: jest.fn() } });

  expect(device.deleteUploadFile).toHaveBeenCalledTimes(1);
});
