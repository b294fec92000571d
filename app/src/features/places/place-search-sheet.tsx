import { LIMITS } from '@kennel/domain/limits';
import { matchesPlaceName } from '@kennel/domain/places/search-key';
import type { Place, PlaceMatch } from '@kennel/domain/places/views';
import { mdiCrosshairsGps } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { Banner } from '@/ui/banner.tsx';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { ChipRow } from '@/ui/chip-row.tsx';
import { Chip } from '@/ui/chip.tsx';
import { List } from '@/ui/list.tsx';
import { SearchField } from '@/ui/search-field.tsx';
import { Text } from '@/ui/text.tsx';
import { PlaceRow } from './place-row.tsx';
import { usePlaceSearchQuery, usePositionQuery, useSavedPlacesQuery } from './queries.ts';

interface Props {
  title: string;
  initialQuery?: string;
  /** Renders further choices for the typed text, below the matches. */
  renderOtherChoices?: (text: string) => ReactNode;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

function NearMeChip(): ReactNode {
  const { t } = useTranslation();
  const { requestLocationPermission, showToast } = useDevice();
  const positionQuery = usePositionQuery();

  async function requestPosition(): Promise<void> {
    await requestLocationPermission();
    const { data: position } = await positionQuery.refetch();
    if (!position) showToast(t('places.positionUnavailable'), 'error');
  }

  if (positionQuery.data !== null) return null;
  return (
    <ChipRow>
      <Chip
        icon={mdiCrosshairsGps}
        label={t('places.nearMe')}
        onPress={() => void requestPosition()}
      />
    </ChipRow>
  );
}

export function PlaceSearchSheet({
  title,
  initialQuery = '',
  renderOtherChoices,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState(initialQuery);
  const text = typedText.trim().slice(0, LIMITS.nameLength);
  const searchQuery = usePlaceSearchQuery(text);
  // Saved places are cached on the device, so they can be chosen without a signal.
  const savedMatches = (useSavedPlacesQuery().data ?? [])
    .filter(({ name }) => matchesPlaceName(name, text))
    .map((place): PlaceMatch => ({
      ...place,
      source: 'own',
      departmentName: null,
      approximate: false,
    }));

  // The matches of an earlier text stay while a request is pending, which can take until it times out.
  const prefersSavedMatches = searchQuery.isPlaceholderData && savedMatches.length > 0;
  const matches = prefersSavedMatches ? savedMatches : (searchQuery.data ?? savedMatches);

  function renderFooter(): ReactNode {
    if (renderOtherChoices) {
      return text ? (
        renderOtherChoices(text)
      ) : (
        <Text variant="caption">{t('places.searchHint')}</Text>
      );
    }
    const hasNoMatch =
      text !== '' && searchQuery.data?.length === 0 && !searchQuery.isPlaceholderData;
    return hasNoMatch && <Banner message={t('places.noCommune')} />;
  }

  function selectMatch({ name, commune, department, lat, lon }: PlaceMatch): void {
    onSelect({ name, commune, department, lat, lon });
  }

  return (
    <BottomSheet
      visible
      layout="list"
      title={title}
      onClose={onClose}
      controls={
        <>
          <SearchField
            autoFocus
            autoCapitalize="words"
            label={t('places.search')}
            defaultValue={initialQuery}
            onChangeText={setTypedText}
          />
          {text === '' && <NearMeChip />}
        </>
      }
    >
      <List
        items={matches}
        getKey={({ name, commune, lat, lon }) => [name, commune, lat, lon].join()}
        header={searchQuery.isError && <Banner message={t('places.searchUnavailable')} />}
        footer={renderFooter()}
        renderItem={(match) => (
          <PlaceRow
            place={match}
            isOwn={match.source === 'own'}
            onPress={() => selectMatch(match)}
          />
        )}
      />
    </BottomSheet>
  );
}
