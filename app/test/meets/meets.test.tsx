import { screen, waitFor } from '@testing-library/react-native';
import { EditMeetScreen, NewMeetScreen } from '@/features/meets/editor-screens.tsx';
import { MeetScreen } from '@/features/meets/meet-screen.tsx';
import { fillField, pressButton, pressByRole } from '../support/actions.ts';
import { createPage, type StubResponses } from '../support/stub-api.ts';
import { DOG, MEET, renderInTeam, TEAM } from '../teams/fixtures.ts';

function renderMeet(fields: object, responses: StubResponses = {}) {
  return renderInTeam(
    <MeetScreen />,
    { 'GET /meets/:id': { ...MEET, ...fields }, ...responses },
    { id: MEET.id },
  );
}

describe('meet editor', () => {
  const route = 'PUT /meets/:id';
  const { placeName, commune, department, lat, lon } = MEET;
  const place = { placeName, commune, department, lat, lon };

  test('a recent place brings its commune and coordinates', async () => {
    const { api } = await renderInTeam(<NewMeetScreen />, { [route]: MEET }, { teamId: TEAM.id });

    await pressByRole('radio', 'Sun 10 Jan');
    await pressByRole('radio', 'Païolive');
    await pressButton('Save and tell the team');

    expect((await api.waitForRequest(route)).body).toEqual({
      teamId: TEAM.id,
      date: '2027-01-10',
      ...place,
      note: null,
    });
  });

  test('editing the note keeps the other fields', async () => {
    const { api } = await renderInTeam(<EditMeetScreen />, { [route]: MEET }, { id: MEET.id });

    await fillField('Note', 'At the bridge');
    await pressButton('Save and tell the team');

    expect((await api.waitForRequest(route)).body).toEqual({
      teamId: TEAM.id,
      date: MEET.date,
      time: MEET.time,
      ...place,
      note: 'At the bridge',
    });
  });
});

describe('meet screen', () => {
  test('a reply says which dogs it will share', async () => {
    await renderMeet({});

    await pressButton('I’m coming');

    expect(await screen.findByText(/Tambour will be shared with Tanargue/)).toBeOnTheScreen();
  });

  test('a reply offers no dog that still rests on the day of the meet', async () => {
    const restingDog = { ...DOG, status: 'resting', isAvailable: false };
    await renderMeet(
      { date: '2027-01-09', usualDogIds: [] },
      {
        'GET /dogs': createPage(
          { ...restingDog, id: 'sonate', name: 'Sonate', restingUntil: '2027-01-08' },
          { ...restingDog, id: 'ulysse', name: 'Ulysse', restingUntil: '2027-01-09' },
        ),
      },
    );

    await pressButton('I’m coming');

    expect(await screen.findByText('Resting on that day: Ulysse.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).toHaveTextContent('Sonate');
  });

  test('an offline reply says that it needs the connection, and keeps its dogs', async () => {
    const { setOnline } = await renderMeet({});
    await pressButton('I’m coming');
    await screen.findByRole('checkbox', { name: 'Tambour' });

    await setOnline(false);
    await pressButton('Confirm with 1 dog');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Tambour' })).toBeChecked();
  });

  test.each([
    ['before its day', {}],
    ['to a member', { date: '2027-01-08', viewerIsAdmin: false }],
    ['once cancelled', { date: '2027-01-08', status: 'cancelled' }],
  ])('a meet offers no conversion %s', async (_case, fields) => {
    await renderMeet(fields);

    await screen.findByText('Volcan');

    expect(screen.queryByRole('button', { name: 'Convert to report' })).toBeNull();
  });

  test('"Finish the report" opens the draft in the outing editor', async () => {
    const { getPath } = await renderMeet({
      status: 'converted',
      hasDraftReport: true,
      outingId: 'draft',
    });

    await pressButton('Finish the report');

    expect(getPath()).toBe('/outings/draft/edit');
  });

  test("the phone's calendar form opens with the meet's place and time", async () => {
    const { device } = await renderMeet({});

    await pressButton('Add to my calendar');

    await waitFor(() =>
      expect(device.openCalendarForm).toHaveBeenCalledWith(
        expect.objectContaining({
          location: 'Païolive, Les Vans (07)',
          interval: { start: new Date('2027-01-09T07:30Z'), end: new Date('2027-01-09T11:30Z') },
        }),
      ),
    );
  });
});
