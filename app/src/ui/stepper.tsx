import { mdiMinus, mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './icon-button.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';

interface Props {
  /** What is counted; names the buttons "Increase …" and "Decrease …". */
  label: string;
  /** `null` shows a dash: minus then sets `min`, and plus sets `min + 1`. */
  value: number | null;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min = 0, max, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" role="group" aria-label={label}>
      <IconButton
        variant="tonal"
        icon={mdiMinus}
        label={t('common.decrease', { label })}
        disabled={value !== null && value <= min}
        onPress={() => onChange(value === null ? min : value - 1)}
      />
      <Text variant="heading" aria-live="polite" style={styles.value}>
        {value ?? '–'}
      </Text>
      <IconButton
        variant="tonal"
        icon={mdiPlus}
        label={t('common.increase', { label })}
        disabled={value !== null && value >= max}
        onPress={() => onChange((value ?? min) + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32, textAlign: 'center' } });
