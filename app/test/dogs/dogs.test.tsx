import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DogEditor } from '@/features/dogs/dog-editor.tsx';
import { EditDogScreen } from '@/features/dogs/edit-dog-screen.tsx';
import { GroupScreen } from '@/features/dogs/group-screen.tsx';
import { GroupsScreen } from '@/features/dogs/groups-screen.tsx';
import { PackScreen } from '@/features/dogs/pack-screen.tsx';
import { fillField, pressButton, pressByRole } from '../support/actions.ts';
import { createDogView } from '../support/dog-views.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createPage } from '../support/stub-api.ts';
import { packApi, puppy, tambour, ulysse, venus } from './fixtures.tsx';

describe('Pack', () => {
  test('counts neither shared dogs nor those that are gone', async () => {
    await renderScreen(<PackScreen />, { api: packApi });
    expect(await screen.findByText('2 dogs · 1 ready to hunt')).toBeOnTheScreen();
  });

  test.each([
    ['Team', /Rallye du Tanargue/],
    ['Resting', /Resting until 20 Jan/],
    ['Retired', /Rehomed/],
  ])('the %s chip lists only its dogs', async (chip, expectedText) => {
    await renderScreen(<PackScreen />, { api: packApi });
    await pressByRole('radio', chip);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/Tambour/)).toBeNull();
  });

  test('a search ignores accents and the selected chip', async () => {
    await renderScreen(<PackScreen />, { api: packApi });
    await fillField('Search by name', 'VENUS');
    expect(await screen.findByText(/Vénus/)).toBeOnTheScreen();
  });

  test('a double tap on a dog opens its profile once', async () => {
    const { getPath } = await renderScreen(<PackScreen />, { api: packApi });
    const row = await screen.findByRole('button', { name: /Tambour/ });
    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });

    await act(async () => router.back());

    expect(getPath()).toBe('/screen');
  });
});

describe('dog editor', () => {
  test('saves a suggested breed and opens the profile', async () => {
    const { api, getPath } = await renderScreen(<DogEditor />, {
      api: { ...packApi, 'PUT /dogs/:id': tambour },
    });
    await fillField('Name', 'Sonate');
    await pressByRole('radio', 'Female');
    await fillField('Breed', 'arieg');
    await pressButton('Ariégeois');
    await pressButton('Save');

    await waitFor(() => expect(getPath()).toMatch(/^\/dogs\//));
    expect(api.getRequests('PUT /dogs/:id')[0].body).toMatchObject({
      name: 'Sonate',
      sex: 'f',
      breed: 'Ariégeois',
      chip: null,
    });
  });

  test('gives the initial of the birth year', async () => {
    await renderScreen(<EditDogScreen />, {
      params: { id: tambour.id },
      api: { ...packApi, 'GET /dogs/:id': tambour },
    });
    expect(await screen.findByText(/born in 2022 take the initial T/)).toBeOnTheScreen();
  });
});

describe('groups', () => {
  async function saveGroup(api: Awaited<ReturnType<typeof renderScreen>>['api']) {
    await fillField('Name', 'Boar pack');
    await pressButton('Save');
    return (await api.waitForRequest('PUT /dog-groups/:id')).body;
  }
  const group = { id: 'group', name: 'Boar pack', dogIds: [tambour.id, venus.id] };
  const groupApi = { ...packApi, 'PUT /dog-groups/:id': group };

  test('a group does not count a dog that is gone', async () => {
    await renderScreen(<GroupsScreen />, {
      api: { ...packApi, 'GET /dog-groups': createPage(group) },
    });
    expect(await screen.findByText('1 dog')).toBeOnTheScreen();
  });

  test('"all" selects the own dogs that are not gone', async () => {
    const { api } = await renderScreen(<GroupScreen />, { api: groupApi });
    await pressByRole('checkbox', 'All 2 dogs');
    expect(await saveGroup(api)).toMatchObject({ dogIds: [tambour.id, ulysse.id] });
  });

  test('"Puppies" selects the dogs under six months', async () => {
    const { api } = await renderScreen(<GroupScreen />, {
      api: { ...groupApi, 'GET /dogs': createPage(tambour, puppy) },
    });
    await pressByRole('checkbox', 'Puppies');
    expect(await saveGroup(api)).toMatchObject({ dogIds: [puppy.id] });
  });

  test('the picker finds a dog beyond the first page', async () => {
    const hounds = Array.from({ length: 70 }, (_, index) =>
      createDogView({ name: `Hound ${index}` }),
    );
    const { api } = await renderScreen(<GroupScreen />, {
      api: {
        ...groupApi,
        'GET /dogs': ({ query }) =>
          query.cursor
            ? createPage(...hounds.slice(50))
            : { items: hounds.slice(0, 50), next: 'second' },
      },
    });
    await pressButton('Choose dogs');
    await fillField('Search by name', '69');
    await pressByRole('checkbox', 'Hound 69');
    await pressButton('Done');
    expect(await saveGroup(api)).toMatchObject({ dogIds: [hounds[69].id] });
  });
});
