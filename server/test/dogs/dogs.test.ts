import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createDog, insertDogs } from '../support/dogs.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
const CHIP = '250269801234567';

function putDog(user: TestUser, fields: object, id: string = randomUUID()) {
  return user.put(`/dogs/${id}`, { name: 'Tambour', sex: 'm', ...fields });
}

test('a name and a sex are enough to create a dog', async () => {
  const user = await api.createUser();
  const { id } = await createDog(user, { name: ' Sonate ', sex: 'f' });
  expect(await user.ok.get(`/dogs/${id}`)).toMatchObject({
    name: 'Sonate',
    sex: 'f',
    status: 'hunting',
    chip: null,
  });
});

test('a repeated request creates one dog', async () => {
  const user = await api.createUser();
  const id = randomUUID();
  const responses = await Promise.all([1, 2, 3].map(() => putDog(user, { chip: CHIP }, id)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await user.ok.get('/dogs')).items).toHaveLength(1);
});

test('an update keeps the fields left out and clears those set to null', async () => {
  const user = await api.createUser();
  const { id } = await createDog(user, { breed: 'Porcelaine', tattoo: '012345' });
  const { body } = await putDog(user, { breed: null }, id);
  expect(body).toMatchObject({ breed: null, tattoo: '012345' });
});

test.each([
  ['name', '  ', 'required'],
  ['name', 'x'.repeat(81), 'too_long'],
  ['sex', 'x', 'invalid'],
  ['chip', '25026980123456', 'invalid_chip'],
  ['chip', '25026980123456A', 'invalid_chip'],
  ['birthDate', '2021-02-30', 'invalid_date'],
  ['birthDate', '2027-01-09', 'date_in_future'],
  ['status', 'lost', 'invalid'],
])('%s %j is refused as %s', async (field, value, code) => {
  const response = await putDog(await api.createUser(), { [field]: value });
  expect(response).toMatchObject({ status: 400, body: { fields: { [field]: { code } } } });
});

test('a birth date is compared with today in the time zone of the user', async () => {
  api.clock.setTime('2027-06-30T22:30:00Z');
  const user = await api.createUser({ timeZone: 'Europe/Paris' });
  expect((await putDog(user, { birthDate: '2027-07-01' })).status).toBe(200);
});

test('a server in Paris returns the birth date that a user in Martinique entered', async () => {
  const user = await api.createUser({ timeZone: 'America/Martinique' });
  expect((await createDog(user, { birthDate: '2021-04-03' })).birthDate).toBe('2021-04-03');
});

test('a chip is stored without its spaces', async () => {
  const dog = await createDog(await api.createUser(), { chip: '250 26 98 01234567' });
  expect(dog.chip).toBe(CHIP);
});

test('two dogs of one owner cannot have the same chip', async () => {
  const user = await api.createUser();
  await createDog(user, { chip: CHIP });
  expect(await putDog(user, { chip: CHIP })).toMatchObject({
    status: 409,
    body: { fields: { chip: { code: 'chip_taken' } } },
  });
});

test('a chip that another owner has entered is accepted', async () => {
  await createDog(await api.createUser(), { chip: CHIP });
  expect((await putDog(await api.createUser(), { chip: CHIP })).status).toBe(200);
});

test('a rest includes its last day and ends at midnight in the time zone of the user', async () => {
  const user = await api.createUser({ timeZone: 'Europe/Paris' });
  const { id } = await createDog(user, { status: 'resting', restingUntil: '2027-01-20' });

  api.clock.setTime('2027-01-20T22:59:00Z');
  expect(await user.ok.get(`/dogs/${id}`)).toMatchObject({ status: 'resting', isAvailable: false });
  api.clock.setTime('2027-01-20T23:00:00Z');
  expect(await user.ok.get(`/dogs/${id}`)).toMatchObject({ status: 'hunting', isAvailable: true });
});

test('a new rest does not inherit the end of a finished one', async () => {
  const user = await api.createUser();
  const { id } = await createDog(user, { status: 'resting', restingUntil: '2027-01-09' });
  api.clock.setTime('2027-01-15T12:00:00Z');
  const { body } = await putDog(user, { status: 'resting' }, id);
  expect(body).toMatchObject({ status: 'resting', restingUntil: null });
});

test('pages hold each dog once, namesakes included', async () => {
  const user = await api.createUser();
  await insertDogs(api, user.id, 70);
  const firstPage = await user.ok.get('/dogs');
  const secondPage = await user.ok.get(`/dogs?cursor=${firstPage.next}`);

  expect([firstPage.items.length, secondPage.items.length, secondPage.next]).toEqual([
    50,
    20,
    null,
  ]);
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(70);
});

test('concurrent requests cannot exceed 2,000 dogs', async () => {
  const user = await api.createUser();
  await insertDogs(api, user.id, 1_999);
  const responses = await Promise.all([1, 2, 3].map(() => putDog(user, {})));

  const refusal = { status: 409, body: { code: 'too_many_dogs', limit: 2_000 } };
  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([refusal, refusal]);
});

test('a dog of a full account can still be edited', async () => {
  const user = await api.createUser();
  const { id } = await createDog(user);
  await insertDogs(api, user.id, 1_999);
  expect((await putDog(user, { name: 'Taïaut' }, id)).body.name).toBe('Taïaut');
});
