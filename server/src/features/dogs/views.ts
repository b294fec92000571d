import { getCurrentStatus } from '@kennel/domain/dogs/status';
import type { DogView, SeasonRatingsView } from '@kennel/domain/dogs/views';
import type { Selectable } from 'kysely';
import type { AptitudeRatings, Dogs } from '../../db/schema.ts';
import type { Caller } from '../../services.ts';
import { toMediaUrl } from '../media/views.ts';

export interface DogRow extends Selectable<Dogs> {
  ownerName: string | null;
  photoId: string | null;
  certificateId: string | null;
  teamIds: string[];
  staminaBySeason: Record<string, number> | null;
}

export function toDogView(caller: Caller, dog: DogRow): DogView {
  const { status, restingUntil } = getCurrentStatus(dog, caller.today);
  const commonView = {
    id: dog.id,
    ownerId: dog.ownerId,
    name: dog.name,
    sex: dog.sex,
    breed: dog.breed,
    birthDate: dog.birthDate,
    specialty: dog.specialty,
    studbookNo: dog.studbookNo,
    photoUrl: toMediaUrl(caller, dog.photoId),
    isAvailable: status === 'hunting',
    teamIds: dog.teamIds,
    staminaBySeason: dog.staminaBySeason ?? {},
  };
  return dog.ownerId === caller.viewerId
    ? {
        ...commonView,
        isOwn: true,
        chip: dog.chip,
        tattoo: dog.tattoo,
        certificateUrl: toMediaUrl(caller, dog.certificateId),
        status,
        restingUntil,
      }
    : { ...commonView, isOwn: false, ownerName: dog.ownerName ?? '' };
}

export function toSeasonRatingsView(row: Selectable<AptitudeRatings>): SeasonRatingsView {
  const { season, speed, closeWork, bay, trailing, starter, stamina } = row;
  return { season, speed, closeWork, bay, trailing, starter, stamina };
}
