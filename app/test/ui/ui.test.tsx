import { createTextSchema, daySchema } from '@kennel/domain/fields';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { type } from 'arktype';
import { router } from 'expo-router';
import { ApiError, createOfflineError } from '@/lib/api-error.ts';
import { DateField } from '@/ui/form/date-field.tsx';
import { DecimalField } from '@/ui/form/decimal-field.tsx';
import { FormScreen } from '@/ui/form/form-screen.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { TimeField } from '@/ui/form/time-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { QueryView } from '@/ui/query-view.tsx';
import { Text } from '@/ui/text.tsx';
import { fillField, pressButton, pressByRole } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';

const schema = type({
  name: createTextSchema(20),
  'weight?': 'number > 0 | null',
  'day?': daySchema,
  'time?': 'string | null',
});

function ExampleForm({ onSubmit }: { onSubmit: (values: object) => Promise<void> }) {
  const form = useSchemaForm(schema, { name: '' });
  return (
    <FormScreen title="Example" form={form} onSubmit={onSubmit}>
      <TextField control={form.control} name="name" label="Name" />
      <DecimalField control={form.control} name="weight" label="Weight" />
      <DateField control={form.control} name="day" label="Day" />
      <TimeField control={form.control} name="time" label="Time" />
    </FormScreen>
  );
}

async function renderFilledForm(onSubmit = jest.fn()) {
  const { getPath } = await renderScreen(<ExampleForm onSubmit={onSubmit} />);
  await fillField('Name', 'Tambour');
  return { getPath, onSubmit };
}

describe('form', () => {
  test('is not submitted while a field is invalid', async () => {
    const { onSubmit } = await renderFilledForm();
    await fillField('Weight', 'heavy');
    await pressButton('Save');
    expect(await screen.findByText('Enter a number, such as 12.')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('is submitted by the return key of its last text field', async () => {
    const { onSubmit } = await renderFilledForm();
    fireEvent(screen.getByLabelText('Weight'), 'submitEditing');
    await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ name: 'Tambour' }));
  });

  test('ignores the return key while it is being submitted', async () => {
    const { onSubmit } = await renderFilledForm(jest.fn(() => new Promise(() => undefined)));
    await act(async () => fireEvent(screen.getByLabelText('Weight'), 'submitEditing'));
    await act(async () => fireEvent(screen.getByLabelText('Weight'), 'submitEditing'));
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('takes a time from an hour key and a minutes key', async () => {
    const { onSubmit } = await renderFilledForm();
    await pressButton(/^Time/);
    await pressByRole('radio', '08');
    await pressByRole('radio', '30');
    await pressButton('Done');
    await pressButton('Save');
    await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ name: 'Tambour', time: '08:30' }));
  });

  test('reads 12,5 as 12.5', async () => {
    const { onSubmit } = await renderFilledForm();
    await fillField('Weight', '12,5');
    await pressButton('Save');
    await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ name: 'Tambour', weight: 12.5 }));
  });

  test('offers yesterday as a chip', async () => {
    const { onSubmit } = await renderFilledForm();
    await pressByRole('radio', 'Yesterday');
    await pressButton('Save');
    await waitFor(() =>
      expect(onSubmit).toHaveBeenCalledWith({ name: 'Tambour', day: '2027-01-07' }),
    );
  });

  test.each(['03042021', '3/4/2021'])('reads the typed date %s', async (text) => {
    await renderFilledForm();
    await pressButton('Day: Other date');
    await fillField('Type the date', text);
    expect(await screen.findByText('3 April 2021')).toBeOnTheScreen();
  });

  test('refuses a typed date that does not exist', async () => {
    await renderFilledForm();
    await pressButton('Day: Other date');
    await fillField('Type the date', '31022021');
    expect(await screen.findByText('Choose a valid date.')).toBeOnTheScreen();
  });

  test('does not navigate when it is saved after the user has left', async () => {
    let finishSave = () => {};
    const promise = new Promise<void>((resolve) => (finishSave = resolve));
    const { getPath } = await renderFilledForm(jest.fn(() => promise));
    await pressButton('Save');
    await pressButton('Close');
    await pressButton('Discard');
    await act(async () => router.push('/elsewhere'));
    await act(async () => finishSave());
    expect(getPath()).toBe('/elsewhere');
  });

  test('shows a field error of the server with its limit', async () => {
    const fields = { name: { code: 'too_long' as const, limit: 5 } };
    await renderFilledForm(
      jest
        .fn()
        .mockRejectedValue(new ApiError(400, { code: 'validation_failed', message: '', fields })),
    );
    await pressButton('Save');
    expect(await screen.findByText('Use at most 5 characters.')).toBeOnTheScreen();
  });

  test('can be submitted again after a failure', async () => {
    const { getPath } = await renderFilledForm(
      jest.fn().mockRejectedValueOnce(createOfflineError()),
    );
    await pressButton('Save');
    await screen.findByText(/needs a connection/);
    await pressButton('Save');
    await waitFor(() => expect(getPath()).toBe('/'));
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await renderFilledForm();
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(await screen.findByDisplayValue('Tambour')).toBeOnTheScreen();
  });

  test('closes when the user agrees to discard typed text', async () => {
    const { getPath } = await renderFilledForm();
    await pressButton('Close');
    await pressButton('Discard');
    await waitFor(() => expect(getPath()).toBe('/'));
  });
});

test.each([
  ['Not available', undefined, new ApiError(404, { code: 'not_found', message: '' })],
  ['No connection', undefined, createOfflineError()],
  ['Could not load', undefined, new Error('unexpected')],
  ['Cached data', 'Cached data', createOfflineError()],
])('a failed query shows "%s"', async (expectedText, data, error) => {
  const query = { data, error, isFetching: false, refetch: jest.fn() };
  await renderScreen(<QueryView query={query}>{(text) => <Text>{text}</Text>}</QueryView>);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
