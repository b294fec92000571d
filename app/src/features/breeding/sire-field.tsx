import { mdiClose, mdiGenderMale } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { ParentPicker } from '@/features/pedigree/parent-picker.tsx';
import { useAncestorsQuery } from '@/features/pedigree/queries.ts';
import { ChipRow } from '@/ui/chip-row.tsx';
import { Chip } from '@/ui/chip.tsx';
import { Field } from '@/ui/form/field.tsx';
import { IconButton } from '@/ui/icon-button.tsx';

interface Props {
  sireId: string | null;
  onChange: (sireId: string | null) => void;
}

/** Chooses one of the user's males, or an outside stud. */
export function SireField({ sireId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pack = usePackQuery().data ?? [];
  const ancestors = useAncestorsQuery().data ?? [];
  const sire = [...pack, ...ancestors].find(({ id }) => id === sireId);
  const label = t('breeding.form.sire');
  const value = sireId ? (sire?.name ?? '…') : t('breeding.form.chooseSire');
  return (
    <Field label={label}>
      <ChipRow>
        <Chip
          icon={mdiGenderMale}
          label={value}
          aria-label={t('common.form.fieldValue', { label, value })}
          selected={sireId !== null}
          onPress={() => setIsPickerOpen(true)}
        />
        {sireId !== null && (
          <IconButton
            icon={mdiClose}
            label={t('common.form.clearField', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </ChipRow>
      {isPickerOpen && (
        <ParentPicker
          title={label}
          sex="m"
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
