import type { MediaKind } from '@kennel/domain/media/schemas';
import { createDog } from '../support/dogs.ts';
import { attemptUpload, fetchSignedUrl, listStoredKeys, uploadMedia } from '../support/media.ts';
import { createOuting } from '../support/outings.ts';
import type { TestApi } from '../support/test-api.ts';

/** Creates a user with a dog and an outing. Certificates go to the dog, other files to the outing. */
export async function createAuthor(api: TestApi, outingFields: object = {}) {
  const user = await api.createUser();
  const dogId = (await createDog(user)).id;
  const outingId: string = (await createOuting(user, outingFields)).id;
  const getTarget = (kind: MediaKind) =>
    kind === 'certificate' ? { kind, dogId } : { kind, outingId };
  const uploadFile = (kind: MediaKind, file: Buffer) =>
    uploadMedia(api, user, getTarget(kind), file);

  return {
    ...user,
    dogId,
    outingId,
    getTarget,
    uploadFile,
    attemptUpload: (kind: MediaKind, file: Buffer) =>
      attemptUpload(api, user, getTarget(kind), file),
    uploadAndDownload: async (kind: MediaKind, file: Buffer) =>
      fetchSignedUrl(api, (await uploadFile(kind, file)).url),
    listStoredKeys: () => listStoredKeys(api, user.id),
    listMediaRows: () =>
      api.db.selectFrom('media').select('id').where('ownerId', '=', user.id).execute(),
  };
}
