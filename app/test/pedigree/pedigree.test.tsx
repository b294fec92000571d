import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DogScreen } from '@/features/dogs/dog-screen.tsx';
import { AncestorScreen } from '@/features/pedigree/ancestor-screen.tsx';
import { pressButton, pressDialogButton } from '../support/actions.ts';
import { createErrorResponse } from '../support/stub-api.ts';
import { createFemaleRenderer, FEMALE, INBREEDING, STUD } from './fixtures.ts';

const PEDIGREE = {
  ...INBREEDING,
  isOwn: true,
  slots: [3, 5].map((slot) => ({ slot, name: 'Néron', ancestorId: STUD.id, isRepeated: true })),
};

const renderForFemale = createFemaleRenderer({
  'GET /dogs/:id/pedigree': PEDIGREE,
});

describe('pedigree', () => {
  test('a repeated ancestor is marked in each of its slots', async () => {
    await renderForFemale(<DogScreen />, { tab: 'pedigree' });

    expect(await screen.findAllByLabelText(/Néron, repeated ancestor/)).toHaveLength(2);
  });

  test('an edit that reaches other dogs is not sent again when the owner declines', async () => {
    const route = 'PUT /dogs/:id/pedigree/:slot';
    const refuseEdit = () =>
      createErrorResponse(409, 'changes_other_pedigrees', { dogNames: ['Uno'] });
    const { api } = await renderForFemale(
      <DogScreen />,
      { tab: 'pedigree' },
      { [route]: refuseEdit },
    );

    await pressButton('Sire: unknown');
    fireEvent.press(await screen.findByText('Sire of Tambour'));
    await pressButton('Cancel');

    await waitFor(() => expect(screen.getByLabelText('Sire: unknown')).not.toBeBusy());
    expect(api.getRequests(route)).toMatchObject([{ query: { onlyFor: FEMALE.id } }]);
  });

  describe("a teammate's dog", () => {
    beforeEach(async () => {
      await renderForFemale(
        <DogScreen />,
        { tab: 'pedigree' },
        {
          'GET /dogs/:id': { ...FEMALE, isOwn: false },
          'GET /dogs/:id/pedigree': { isOwn: false, slots: [{ slot: 1, name: 'Néron' }] },
        },
      );
    });

    test('has a read-only pedigree', async () => {
      expect(await screen.findByRole('group', { name: 'Sire: Néron' })).toBeOnTheScreen();
    });

    test('has no Results or Breeding tab', async () => {
      await screen.findByRole('group', { name: 'Sire: Néron' });

      expect(screen.queryByText(/^(Results|Breeding)$/)).toBeNull();
    });
  });

  test.each([
    ['an ancestor', null],
    ['an ancestor that is already deleted', () => createErrorResponse(404, 'not_found')],
  ])('deleting %s leaves its screen', async (_name, response) => {
    const { getPath } = await renderForFemale(
      <AncestorScreen />,
      { id: STUD.id },
      {
        'GET /ancestors/:id': STUD,
        'GET /ancestors/:id/pedigree': { ...PEDIGREE, slots: [] },
        'DELETE /ancestors/:id': response,
      },
    );

    await pressButton('More actions');
    await pressButton('Delete Néron');
    await pressDialogButton('Delete Néron?', 'Delete');

    await waitFor(() => expect(getPath()).toBe('/'));
  });
});
