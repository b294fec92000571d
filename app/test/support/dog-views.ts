import { randomUUID } from 'node:crypto';
import { TEST_ACCOUNT } from './test-account.ts';

/** A dog of the signed-in account, as the API returns it. */
export function createDogView(fields: object = {}) {
  return {
    id: randomUUID(),
    ownerId: TEST_ACCOUNT.id,
    isOwn: true,
    name: 'Tambour',
    sex: 'm',
    breed: null,
    birthDate: null,
    specialty: null,
    studbookNo: null,
    chip: null,
    tattoo: null,
    status: 'hunting',
    restingUntil: null,
    isAvailable: true,
    teamIds: [],
    staminaBySeason: {},
    photoUrl: null,
    certificateUrl: null,
    ...fields,
  };
}
