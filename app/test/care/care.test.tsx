import type { CareReminderView } from '@kennel/domain/care/views';
import type { OwnDogView } from '@kennel/domain/dogs/views';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { CareScreen } from '@/features/care/care-screen.tsx';
import { DogCareTab } from '@/features/care/dog-care-tab.tsx';
import {
  EditCareScreen,
  NewCareScreen,
  RepeatCareScreen,
} from '@/features/care/editor-screens.tsx';
import { lightTheme } from '@/ui/theme.ts';
import { fillField, pressButton, pressByRole } from '../support/actions.ts';
import { createDogView } from '../support/dog-views.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createPage } from '../support/stub-api.ts';
import { createPushService } from '../support/test-push.ts';

const SAVE_ROUTE = 'PUT /care/:id';
const SONATE_ID = '00000000-0000-4000-8000-000000000001';
const ULYSSE_ID = '00000000-0000-4000-8000-000000000002';

const sonate = createDogView({ id: SONATE_ID, name: 'Sonate' }) as OwnDogView;
const ulysse = { ...sonate, id: ULYSSE_ID, name: 'Ulysse' };

const dewormer: CareReminderView = {
  id: '00000000-0000-4000-8000-000000000003',
  type: 'deworm',
  doneOn: '2026-10-05',
  nextOn: '2027-01-05',
  dogIds: [SONATE_ID, ULYSSE_ID],
  product: 'Milbemax',
  batch: '0042A',
  cost: 18,
  quantityKg: null,
  restingUntil: null,
  notes: null,
  reminder: { dueOn: '2027-01-05', dogIds: [SONATE_ID, ULYSSE_ID] },
};

function renderWithCare(element: ReactElement, push = createPushService('granted')) {
  return renderScreen(element, {
    params: { id: dewormer.id },
    device: { push },
    api: {
      'GET /dogs': createPage(sonate, ulysse),
      'GET /care-reminders': createPage(dewormer),
      'GET /care-suggestions': createPage({ ...dewormer, nextOn: '2026-11-16' }),
      'GET /kennel/care': createPage({ ...dewormer, type: 'food', product: null, quantityKg: 120 }),
      'GET /dogs/:id/care': createPage(dewormer),
      'GET /care/:id': dewormer,
      [SAVE_ROUTE]: ({ body }) => ({ ...dewormer, reminder: body.nextOn && dewormer.reminder }),
      'DELETE /care/:id': null,
      'PUT /care/:id/reminder': dewormer,
    },
  });
}

describe('the Care tab', () => {
  test('shows an overdue reminder in red', async () => {
    await renderWithCare(<CareScreen />);

    expect(await screen.findByText('3 days late')).toHaveStyle({ color: lightTheme.colors.error });
  });

  test('postpones an overdue reminder counting from today', async () => {
    const { api } = await renderWithCare(<CareScreen />);

    await pressButton(/Sonate, Ulysse/);
    await pressByRole('radio', '+1 week');

    expect(await api.waitForRequest('PUT /care/:id/reminder')).toMatchObject({
      body: { dueOn: '2027-01-15' },
    });
  });

  test('opens the log of a dog', async () => {
    const { getPath } = await renderWithCare(<CareScreen />);

    await pressByRole('radio', 'By dog');
    await pressButton(/Ulysse/);

    expect(getPath()).toBe(`/dogs/${ULYSSE_ID}?tab=care`);
  });

  test('shows the quantity of food in the kennel log', async () => {
    await renderWithCare(<CareScreen />);

    await pressByRole('radio', 'Kennel');

    expect(await screen.findByText('Food · 120 kg')).toBeOnTheScreen();
  });

  test("offers the phone's settings when notifications are denied", async () => {
    const { device } = await renderWithCare(<CareScreen />, createPushService('denied'));

    await pressButton('Open settings');

    expect(device.openSystemSettings).toHaveBeenCalled();
  });
});

test('"Done" on a profile applies to that dog alone', async () => {
  const { getPath } = await renderWithCare(<DogCareTab dog={sonate} />);

  await pressButton(/^Done/);

  expect(getPath()).toBe(`/care/${dewormer.id}/repeat?dogId=${SONATE_ID}`);
});

test('dismissing on a profile says that the reminder covers other dogs', async () => {
  await renderWithCare(<DogCareTab dog={sonate} />);

  await pressButton(/3 days late/);
  await pressButton('Dismiss the reminder');

  expect(await screen.findByText('Dismiss this reminder for all 2 dogs?')).toBeOnTheScreen();
});

test('the sheet of a reminder for many dogs names them', async () => {
  const dogs = ['Obélix', 'Océane', 'Odéon', 'Olifant'].map((name) => createDogView({ name }));
  const reminder = { ...dewormer.reminder, dogIds: dogs.map(({ id }) => id) };
  await renderScreen(<CareScreen />, {
    api: {
      'GET /dogs': createPage(...dogs),
      'GET /care-reminders': createPage({ ...dewormer, reminder }),
    },
  });

  await pressButton(/All 4 dogs/);

  expect(await screen.findByText('Obélix, Océane, Odéon, Olifant')).toBeOnTheScreen();
});

describe('the care form', () => {
  test('repeats a care today with its product and interval, but not its batch', async () => {
    const { api } = await renderWithCare(<RepeatCareScreen />);

    await pressButton('Save');

    expect((await api.waitForRequest(SAVE_ROUTE)).body).toMatchObject({
      repeatedEntryId: dewormer.id,
      dogIds: dewormer.dogIds,
      product: 'Milbemax',
      doneOn: '2027-01-08',
      nextOn: '2027-04-08',
      batch: null,
    });
  });

  test('moves the reminder with the day of the care', async () => {
    await renderWithCare(<NewCareScreen />);

    await pressByRole('radio', '+6 weeks (last time)');
    await pressByRole('radio', 'Yesterday');

    expect(await screen.findByText(/^Reminder on .* 18 February/)).toBeOnTheScreen();
  });

  test('says which reminder it replaces, and for which dog', async () => {
    await renderWithCare(<NewCareScreen />);

    await pressByRole('checkbox', 'Sonate');

    expect(await screen.findByText('5 January · Sonate')).toBeOnTheScreen();
  });

  test('asks for a dog when none is selected', async () => {
    await renderWithCare(<NewCareScreen />);

    await pressButton('Save');

    expect(await screen.findByText('Tick at least one dog.')).toBeOnTheScreen();
  });

  test('logs food for the kennel', async () => {
    const { api } = await renderWithCare(<NewCareScreen />);

    await pressByRole('radio', 'Food');
    await fillField('Quantity (kg)', '12,5');
    await pressButton('Save');

    expect(await api.waitForRequest(SAVE_ROUTE)).toMatchObject({
      body: { type: 'food', dogIds: null, quantityKg: 12.5 },
    });
  });

  test('deletes an entry after asking, naming how many dogs lose it', async () => {
    const { api } = await renderWithCare(<EditCareScreen />);

    await pressButton('Delete');
    const dialog = await screen.findByLabelText('Delete this care for all 2 dogs?');
    fireEvent.press(within(dialog).getByRole('button', { name: 'Delete' }));

    expect(await api.waitForRequest('DELETE /care/:id')).toMatchObject({
      params: { id: dewormer.id },
    });
  });

  test.each([
    ['+1 month', 1],
    ['Today', 0],
  ])('after choosing only %s, asks %i time for the permission', async (chip, promptCount) => {
    const push = createPushService('askable');
    const { getPath } = await renderWithCare(<NewCareScreen />, push);

    await pressByRole('checkbox', 'Sonate');
    await pressByRole('radio', chip);
    await pressButton('Save');

    await waitFor(() => expect(getPath()).toBe('/'));
    expect(push.requestPermission).toHaveBeenCalledTimes(promptCount);
  });
});
