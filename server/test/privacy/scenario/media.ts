import { createPhoto, PDF } from '../../support/media-files.ts';
import { fetchSignedUrl, reserveMedia, uploadMedia } from '../../support/media.ts';
import { type Audience, OWNER } from './roles.ts';
import { addTarget, type Scenario } from './scenario.ts';

export async function seedPhoto(
  scenario: Scenario,
  label: string,
  audience: Audience,
  parent: { outingId: string } | { dogId: string },
) {
  const { api, users, markers, targets } = scenario;
  // The width makes the served bytes unique, so that they can be the marker.
  const photo = await createPhoto('jpeg', 8 * targets.length);
  const { id, url } = await uploadMedia(api, users.owner, { kind: 'photo', ...parent }, photo);
  const { bytes } = await fetchSignedUrl(api, url);
  addTarget(scenario, 'media', `${label}: photo`, audience, id);
  markers.add(`${label}: photo: bytes`, audience, bytes.toString('latin1'));
}

export async function seedCertificate(scenario: Scenario, dogId: string) {
  const { api, users, markers, targets } = scenario;
  const parent = { kind: 'certificate', dogId } as const;
  const comment = `%${markers.createText('certificate: bytes', OWNER)}\n`;
  const certificate = Buffer.from(PDF.toString().replace('trailer', `${comment}trailer`));
  const { id } = await uploadMedia(api, users.owner, parent, certificate);
  addTarget(scenario, 'media', 'certificate', OWNER, id);

  const unsentUpload = await reserveMedia(users.owner, parent, PDF.length);
  targets.push({ collection: 'media', id: unsentUpload.id, holder: 'owner' });
}
