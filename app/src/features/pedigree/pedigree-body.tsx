import { type Slot, SLOTS } from '@kennel/domain/pedigree/slots';
import type { OwnPedigreeView, SlotView } from '@kennel/domain/pedigree/views';
import { mdiFamilyTree } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { InbreedingCard } from './inbreeding-card.tsx';
import { PedigreeTree } from './pedigree-tree.tsx';
import { type PedigreeRoot, usePedigreeQuery, useSetSlotMutation } from './queries.ts';
import { SlotSheet, type SlotSheetState } from './slot-sheet.tsx';

interface Props {
  root: PedigreeRoot;
  /** Shown to the owner, under the tree. */
  footer?: ReactNode;
}

interface Refreshable {
  onRefresh: () => Promise<unknown>;
}

/** The body of a screen that shows a pedigree, which its owner can edit. */
export function PedigreeBody(props: Props): ReactNode {
  const query = usePedigreeQuery(props.root);
  return (
    <QueryView query={query}>
      {(pedigree) =>
        pedigree.isOwn ? (
          <OwnPedigree {...props} pedigree={pedigree} onRefresh={query.refetch} />
        ) : (
          <SharedPedigree slots={pedigree.slots} onRefresh={query.refetch} />
        )
      }
    </QueryView>
  );
}

function OwnPedigree(props: Props & Refreshable & { pedigree: OwnPedigreeView }): ReactNode {
  const { root, pedigree, footer, onRefresh } = props;
  const { t } = useTranslation();
  const [sheetState, setSheetState] = useState<SlotSheetState | null>(null);
  const slotMutation = useSetSlotMutation(root);
  const occupants = new Map(pedigree.slots.map((occupant) => [occupant.slot, occupant]));
  const savingSlot = slotMutation.isPending ? slotMutation.variables.slot : undefined;
  const firstEmptySlot = SLOTS.find((slot) => !occupants.has(slot) && slot !== savingSlot);
  const openSlot = (slot: Slot): void => setSheetState({ slot, step: 'actions' });
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        {occupants.size > 0 ? (
          <InbreedingCard title={t('pedigree.inbreeding')} summary={pedigree} />
        ) : (
          <Banner tone="primary" icon={mdiFamilyTree} message={t('pedigree.emptyHint')} />
        )}
        <PedigreeTree slots={pedigree.slots} savingSlot={savingSlot} onPressSlot={openSlot} />
        {footer}
      </ScrollBody>
      {firstEmptySlot && (
        <FloatingAction label={t('pedigree.add')} onPress={() => openSlot(firstEmptySlot)} />
      )}
      {sheetState && (
        <SlotSheet
          {...sheetState}
          rootId={root.id}
          occupant={occupants.get(sheetState.slot)}
          onStateChange={setSheetState}
          onSlotChange={slotMutation.mutate}
        />
      )}
    </>
  );
}

function SharedPedigree({ slots, onRefresh }: Refreshable & { slots: SlotView[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody onRefresh={onRefresh}>
      {slots.length > 0 ? (
        <PedigreeTree slots={slots} />
      ) : (
        <EmptyState
          icon={mdiFamilyTree}
          title={t('pedigree.sharedEmptyTitle')}
          message={t('pedigree.sharedEmptyMessage')}
        />
      )}
    </ScrollBody>
  );
}
