import { toPlaceFields } from '@kennel/domain/outings/recent-values';
import type { OutingView } from '@kennel/domain/outings/views';
import type { Place } from '@kennel/domain/places/views';
import { normalizeSearchText } from '@kennel/domain/text';
import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { PlaceSearchSheet } from '@/features/places/place-search-sheet.tsx';
import { Banner } from '@/ui/banner.tsx';
import { createEditDraft } from '../drafts/draft.ts';
import { useOutbox } from '../drafts/outbox-context.ts';

interface Props {
  outing: OutingView;
  placeName: string;
}

/** Keeps a typed name, such as that of a wood, unless it only spells the chosen place. */
function locatePlace(typedName: string, place: Place): Place {
  if (normalizeSearchText(typedName) === normalizeSearchText(place.name)) return place;
  return { ...place, name: typedName, commune: place.commune ?? place.name };
}

/** Offers to give coordinates to a place that was saved as a name only. */
export function CommunePrompt({ outing, placeName }: Props): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useDevice();
  const outbox = useOutbox();
  const [isPicking, setIsPicking] = useState(false);

  function saveCommune(place: Place): void {
    const draft = createEditDraft(outing, createUuid);
    const placeFields = toPlaceFields(locatePlace(placeName, place));
    void outbox.submitDraft({ ...draft, content: { ...draft.content, ...placeFields } });
  }

  return (
    <>
      <Banner
        icon={mdiMapMarkerQuestionOutline}
        message={t('outings.detail.noCommune.message')}
        action={{ label: t('outings.detail.noCommune.action'), onPress: () => setIsPicking(true) }}
      />
      {isPicking && (
        <PlaceSearchSheet
          title={t('outings.detail.noCommune.action')}
          initialQuery={placeName}
          onSelect={saveCommune}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
