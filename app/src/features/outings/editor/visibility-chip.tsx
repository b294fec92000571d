import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredStore } from '@/lib/use-deferred-store.ts';
import { SheetChip } from '@/ui/sheet-chip.tsx';
import { AUDIENCE_ICONS, getAudience } from '../audience.ts';
import type { EditorProps } from './editor-store.ts';
import { VisibilityPanel } from './visibility-panel.tsx';

export function VisibilityChip({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const audience = useDeferredStore(editor, ({ draft }) => getAudience(draft.content));
  return (
    <SheetChip
      title={t('outings.visibility.title')}
      value={t(`outings.audiences.${audience}`)}
      icon={AUDIENCE_ICONS[audience]}
    >
      <VisibilityPanel editor={editor} />
    </SheetChip>
  );
}
