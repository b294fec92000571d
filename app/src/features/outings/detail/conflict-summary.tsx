import type { OutingContent } from '@kennel/domain/outings/content';
import { mdiCompareHorizontal } from '@mdi/js';
import { hashKey } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner.tsx';

const LABEL_KEYS = {
  date: 'outings.fields.date',
  start: 'outings.times.title',
  end: 'outings.times.title',
  kind: 'outings.fields.kind',
  huntName: 'outings.fields.huntName',
  placeName: 'outings.fields.place',
  commune: 'outings.fields.place',
  department: 'outings.fields.place',
  lat: 'outings.fields.place',
  lon: 'outings.fields.place',
  game: 'outings.fields.game',
  bag: 'outings.fields.bag',
  animalsStarted: 'outings.fields.animalsStarted',
  dogs: 'outings.fields.dogs',
  story: 'outings.fields.story',
  privateNotes: 'outings.fields.privateNotes',
  teamId: 'common.tabs.team',
  visibility: 'outings.visibility.title',
  hidePlace: 'outings.visibility.title',
  hideBag: 'outings.visibility.title',
} as const satisfies Record<keyof OutingContent, ParseKeys>;

const FIELDS = Object.keys(LABEL_KEYS) as (keyof OutingContent)[];

/** Names the fields in which two copies differ, since keeping one discards the other's values. */
export function ConflictSummary({
  local,
  server,
}: Record<'local' | 'server', OutingContent>): ReactNode {
  const { t } = useTranslation();
  const labels = FIELDS.filter((field) => hashKey([local[field]]) !== hashKey([server[field]])).map(
    (field) => t(LABEL_KEYS[field]).toLowerCase(),
  );
  if (labels.length === 0) return null;
  const fields = [...new Set(labels)].join(', ');
  return (
    <Banner icon={mdiCompareHorizontal} message={t('outings.conflict.differences', { fields })} />
  );
}
