import { VISIBILITIES, type Visibility } from '@kennel/domain/outings/schemas';
import { mdiMapMarkerAlertOutline } from '@mdi/js';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireRules } from '@/features/social/use-require-rules.ts';
import { Banner } from '@/ui/banner.tsx';
import { CheckRow } from '@/ui/check-row.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column } from '@/ui/layout.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { SwitchRow } from '@/ui/switch-row.tsx';
import { Text } from '@/ui/text.tsx';
import { AUDIENCE_ICONS, getAudience } from '../audience.ts';
import { OutingPreview } from '../detail/outing-preview.tsx';
import type { Draft } from '../drafts/draft.ts';
import { useDraftView } from '../drafts/use-draft-view.ts';
import { updateContent, useEditorState, type EditorProps } from './editor-store.ts';

const HIDING_FIELDS = ['hidePlace', 'hideBag'] as const;

const DraftPreview = memo(function DraftPreview({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const outing = useDraftView(draft, 'others');
  return (
    <Column gap="md" role="group" aria-label={t('outings.visibility.preview')}>
      <SectionTitle title={t('outings.visibility.preview')} />
      <OutingPreview outing={outing} />
      {outing.dogs.some((dog) => dog.display === 'teammate') && (
        <Text variant="caption">{t('outings.visibility.teammateDogs')}</Text>
      )}
    </Column>
  );
});

export function VisibilityPanel({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const requireRules = useRequireRules();
  const draft = useEditorState(editor, (state) => state.draft);
  const previewedDraft = useDeferredValue(draft);
  const { content } = draft;
  const signature = content.teamId === null ? 'unsigned' : 'signed';

  async function selectVisibility(visibility: Visibility): Promise<void> {
    if (visibility === 'private' || (await requireRules())) updateContent(editor, { visibility });
  }

  return (
    <>
      <RowGroup>
        {VISIBILITIES.map((visibility) => {
          const audience = getAudience({ visibility, teamId: content.teamId });
          return (
            <CheckRow
              key={visibility}
              role="radio"
              leading={<Icon path={AUDIENCE_ICONS[audience]} color="primary" />}
              title={t(`outings.audiences.${audience}`)}
              subtitle={t(`outings.visibility.${signature}.${visibility}`)}
              checked={visibility === content.visibility}
              onPress={() => selectVisibility(visibility)}
            />
          );
        })}
      </RowGroup>
      <RowGroup>
        {HIDING_FIELDS.map((field) => (
          <SwitchRow
            key={field}
            label={t(`outings.visibility.${field}.label`)}
            hint={t(`outings.visibility.${field}.${content[field] ? 'on' : 'off'}`)}
            value={content[field]}
            onChange={(isHidden) => updateContent(editor, { [field]: isHidden })}
          />
        ))}
      </RowGroup>
      {getAudience(content) !== 'private' && (
        <Banner
          tone="gold"
          icon={mdiMapMarkerAlertOutline}
          message={t('outings.visibility.reminder')}
        />
      )}
      {getAudience(previewedDraft.content) !== 'private' && <DraftPreview draft={previewedDraft} />}
    </>
  );
}
