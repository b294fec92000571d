import { getMediaId } from '@kennel/domain/media/urls';
import { createSignedUrl } from '../../../src/features/media/signed-urls.ts';
import { PDF } from '../../support/media-files.ts';
import { expandCollection, type RouteCases, UNUSED_ID } from '../harness/route-case.ts';

const photo = { kind: 'photo', bytes: 100 };

export const mediaCases: RouteCases = {
  'PUT /media/:id': [
    { body: { ...photo, dogId: expandCollection('dogs') } },
    { body: { ...photo, outingId: expandCollection('outings') }, params: { id: UNUSED_ID } },
  ],
  'GET /media/:id': {},
  'DELETE /media/:id': {},
  // Signed as if the caller had once had access.
  'PUT /media/:id/file': {
    signUrl: (caller, path) => createSignedUrl(caller, 'media-upload', getMediaId(path)),
    file: PDF,
  },
  'GET /media/:id/file': {
    signUrl: (caller, path) => createSignedUrl(caller, 'media-download', getMediaId(path)),
    decode: (bytes) => bytes.toString('latin1'),
  },
};
