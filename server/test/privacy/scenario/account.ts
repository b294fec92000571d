import { hashPassword } from '../../../src/features/accounts/password-hash.ts';
import { registerDevice } from '../../support/notifications.ts';
import { OWNER, PUBLIC } from './roles.ts';
import { addTarget, type Scenario } from './scenario.ts';

export async function seedAccount(scenario: Scenario) {
  const { api, markers } = scenario;
  const { owner } = scenario.users;
  addTarget(scenario, 'hunters', 'account', PUBLIC, owner.id);
  markers.add('account: handle', PUBLIC, owner.handle);
  markers.add('account: email', OWNER, owner.email);
  // Hashed again, since test users otherwise share one hash.
  const passwordHash = markers.add(
    'account: password hash',
    [],
    await hashPassword(owner.password),
  );
  await api.db.updateTable('users').set({ passwordHash }).where('id', '=', owner.id).execute();
  await owner.ok.patch('/me', markers.createFields('account', PUBLIC, ['displayName']));
  await registerDevice(owner, `ExponentPushToken[${markers.createText('push token', [])}]`);

  await owner.ok.put(`/saved-places/${addTarget(scenario, 'saved-places', 'saved place', OWNER)}`, {
    ...markers.createFields('saved place', OWNER, ['name']),
    ...markers.createLocation('saved place', OWNER),
  });
}

export async function seedInbox(scenario: Scenario) {
  const { items } = await scenario.users.owner.ok.get('/notifications');
  const reminder = items.find(({ event }: { event: string }) => event === 'care-reminder');
  addTarget(scenario, 'notifications', 'care notification', OWNER, reminder.id);
}
