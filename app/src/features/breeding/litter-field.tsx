import type { BreedingEventInput, Puppy } from '@kennel/domain/breeding/schemas';
import { getBirthInitial } from '@kennel/domain/dogs/birth-initial';
import type { Sex } from '@kennel/domain/dogs/schemas';
import { LIMITS } from '@kennel/domain/limits';
import { mdiPlus } from '@mdi/js';
import { useRef, type ReactNode } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useDevice } from '@/device/device-context.ts';
import { Banner } from '@/ui/banner.tsx';
import { Button } from '@/ui/button.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { Text } from '@/ui/text.tsx';

interface Props {
  control: Control<BreedingEventInput, unknown, BreedingEventInput>;
  /** The puppies that this whelping has already created. */
  storedPuppies: Puppy[];
}

/** One tap adds a puppy under a provisional name, so that a litter needs no typing. */
export function LitterField({ control, storedPuppies }: Props): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { fields, append, remove } = useFieldArray({ control, name: 'puppies' });
  const lastNumber = useRef(storedPuppies.length + fields.length);
  const year = Number(useWatch({ control, name: 'date' }).slice(0, 4));
  const initial = getBirthInitial(year);
  const names = storedPuppies.map(({ name }) => name).join(', ');

  function addPuppy(sex: Sex): void {
    lastNumber.current += 1;
    const name = `${initial}${lastNumber.current}`;
    append({ id: device.createUuid(), name, sex }, { shouldFocus: false });
  }

  return (
    <Column gap="md">
      <Column>
        <SectionTitle title={t('breeding.litter.title')} />
        <Text variant="caption">{t('breeding.litter.hint', { year, initial })}</Text>
      </Column>
      {names !== '' && <Banner message={t('breeding.litter.storedPuppies', { names })} />}
      <Row wrap>
        {(['m', 'f'] as const).map((sex) => (
          <Button
            key={sex}
            variant="tonal"
            icon={mdiPlus}
            label={t(`dogs.sexes.${sex}`)}
            aria-label={t(`breeding.litter.add.${sex}`)}
            disabled={storedPuppies.length + fields.length >= LIMITS.puppiesPerLitter}
            onPress={() => addPuppy(sex)}
            style={styles.addButton}
          />
        ))}
      </Row>
      {fields.map((field, index) => {
        const number = storedPuppies.length + index + 1;
        return (
          <TextField
            key={field.id}
            selectTextOnFocus
            control={control}
            name={`puppies.${index}.name`}
            label={t(`breeding.litter.puppy.${field.sex}`, { number })}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            right={
              <TextInput.Icon
                icon="close"
                forceTextInputFocus={false}
                accessibilityLabel={t('breeding.litter.remove', { number })}
                onPress={() => remove(index)}
              />
            }
          />
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ addButton: { flexGrow: 1 } });
