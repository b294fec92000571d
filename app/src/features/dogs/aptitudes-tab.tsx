import { APTITUDES, FIRST_RATED_SEASON, MAX_RATING } from '@kennel/domain/dogs/aptitudes';
import type { DogView, SeasonRatingsView } from '@kennel/domain/dogs/views';
import { getSeason } from '@kennel/domain/season';
import { mdiHistory } from '@mdi/js';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import { Button } from '@/ui/button.tsx';
import { Card } from '@/ui/card.tsx';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { Stepper } from '@/ui/stepper.tsx';
import { Text } from '@/ui/text.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { AptitudeChart } from './aptitude-chart.tsx';
import { useAptitudesQuery } from './aptitude-queries.ts';
import { NextDogButton } from './next-dog-button.tsx';
import { UNRATED, useEditableRatings } from './use-editable-ratings.ts';

/** Past seasons offered for a dog with no birth date. */
const DEFAULT_PAST_SEASON_COUNT = 8;

export function AptitudesTab({ dog }: { dog: DogView }): ReactNode {
  return (
    <QueryView query={useAptitudesQuery(dog.id)}>
      {(savedSeasons) => <SeasonRatings dog={dog} savedSeasons={savedSeasons} />}
    </QueryView>
  );
}

/** Newest first: every season of the dog's life for its owner, the rated ones for a teammate. */
function listSeasons(dog: DogView, currentSeason: number, ratedSeasons: number[]): number[] {
  if (!dog.isOwn) return ratedSeasons;
  const birthSeason = dog.birthDate
    ? getSeason(dog.birthDate)
    : currentSeason - DEFAULT_PAST_SEASON_COUNT;
  const firstSeason = Math.max(FIRST_RATED_SEASON, Math.min(birthSeason, ...ratedSeasons));
  return Array.from(
    { length: currentSeason - firstSeason + 1 },
    (_, index) => currentSeason - index,
  );
}

function SeasonRatings({
  dog,
  savedSeasons,
}: {
  dog: DogView;
  savedSeasons: SeasonRatingsView[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatSeason } = useFormat();
  const confirm = useConfirm();
  const currentSeason = getSeason(useToday());
  const { getRatings, changeRatings } = useEditableRatings(dog.id, savedSeasons);
  const ratedSeasons = savedSeasons.map((saved) => saved.season);
  const seasons = listSeasons(dog, currentSeason, ratedSeasons);
  // Held in the route, so that the next dog opens on the same season.
  const params = useLocalSearchParams<{ season?: string }>();
  const season =
    seasons.find((value) => value === Number(params.season)) ?? seasons[0] ?? currentSeason;
  const ratings = getRatings(season);
  const previous = savedSeasons.find((saved) => saved.season < season);
  const isRated = APTITUDES.some((aptitude) => ratings[aptitude] !== null);

  function copyRatings({ season: _season, ...previousRatings }: SeasonRatingsView): void {
    changeRatings({ season, ratings: previousRatings });
  }

  async function clearSeason(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('dogs.ratings.clearTitle', { season: formatSeason(season) }),
      confirmLabel: t('common.clear'),
      destructive: true,
    });
    if (isConfirmed) changeRatings({ season, ratings: UNRATED });
  }

  return (
    <ScrollBody>
      {seasons.length > 1 && (
        <ChipGroup
          scroll
          label={t('dogs.ratings.season')}
          options={seasons.map((value) => ({ value, label: formatSeason(value) }))}
          value={season}
          onChange={(value) => router.setParams({ season: String(value) })}
        />
      )}
      <Card>
        <AptitudeChart
          current={{ label: formatSeason(season), ratings }}
          compared={previous && { label: formatSeason(previous.season), ratings: previous }}
        />
      </Card>
      <RowGroup>
        {APTITUDES.map((aptitude) => {
          const label = t(`dogs.aptitudes.${aptitude}`);
          const value = ratings[aptitude];
          return dog.isOwn ? (
            <ListRow
              key={aptitude}
              title={label}
              action={
                <Stepper
                  label={label}
                  value={value}
                  max={MAX_RATING}
                  onChange={(rating) => changeRatings({ season, ratings: { [aptitude]: rating } })}
                />
              }
            />
          ) : (
            <ListRow
              key={aptitude}
              title={label}
              trailing={<Text variant="heading">{value ?? '–'}</Text>}
            />
          );
        })}
      </RowGroup>
      {/* Below the steppers, which would otherwise move under the finger when it goes. */}
      {dog.isOwn && previous && !isRated && (
        <Button
          variant="tonal"
          icon={mdiHistory}
          label={t('dogs.ratings.copy', { season: formatSeason(previous.season) })}
          onPress={() => copyRatings(previous)}
        />
      )}
      <NextDogButton dogId={dog.id} />
      {dog.isOwn && isRated && (
        <Button variant="text" label={t('dogs.ratings.clear')} onPress={clearSeason} />
      )}
    </ScrollBody>
  );
}
