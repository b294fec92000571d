import { RELATION_KINDS } from '@kennel/domain/social/schemas';
import { mdiNewspaperVariantOutline, mdiScaleBalance } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { useEditableMe } from '@/lib/use-me.ts';
import { RowGroup } from '@/ui/row-group.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { SettingsRow } from '@/ui/settings-row.tsx';
import { SwitchRow } from '@/ui/switch-row.tsx';
import { useRelationCountsQuery } from './hunter-queries.ts';
import { RELATION_ICONS } from './relation-icons.ts';

export function CommunitySettings(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { me, updateMe } = useEditableMe();
  const { data: counts } = useRelationCountsQuery();

  return (
    <>
      <SectionTitle title={t('social.settings.title')} />
      <RowGroup>
        {RELATION_KINDS.map((kind) => (
          <SettingsRow
            key={kind}
            icon={RELATION_ICONS[kind]}
            title={t(`social.relations.${kind}.title`)}
            titleSuffix={counts?.[kind] ? formatNumber(counts[kind]) : undefined}
            onPress={() => router.navigate(`/relations/${kind}`)}
          />
        ))}
        <SwitchRow
          label={t('social.settings.acceptAll')}
          hint={t('social.settings.acceptAllHint')}
          value={me.acceptsAllFollowers}
          onChange={(acceptsAllFollowers) => updateMe({ acceptsAllFollowers })}
        />
        <SettingsRow
          icon={mdiNewspaperVariantOutline}
          title={t('social.settings.profile')}
          onPress={() => router.navigate(`/hunters/${me.id}`)}
        />
        <SettingsRow
          icon={mdiScaleBalance}
          title={t('social.rules.title')}
          onPress={() => router.navigate('/rules')}
        />
      </RowGroup>
    </>
  );
}
