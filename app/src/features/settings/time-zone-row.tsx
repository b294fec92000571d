import { mdiClockOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { useTimeZoneNames } from '@/features/accounts/use-time-zone-names.ts';
import { useEditableMe } from '@/lib/use-me.ts';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { CheckRow } from '@/ui/check-row.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { SettingsRow } from '@/ui/settings-row.tsx';
import { Text } from '@/ui/text.tsx';

export function TimeZoneRow(): ReactNode {
  const { t } = useTranslation();
  const { me, updateMe } = useEditableMe();
  const deviceTimeZone = useDevice().getTimeZone();
  const [isOpen, setIsOpen] = useState(false);
  const names = useTimeZoneNames();
  const getName = (timeZone: string): string => names[timeZone] ?? timeZone;
  const timeZones = new Set([deviceTimeZone ?? me.timeZone, me.timeZone, ...Object.keys(names)]);

  function selectTimeZone(timeZone: string): void {
    setIsOpen(false);
    updateMe({ timeZone });
  }

  return (
    <>
      <SettingsRow
        icon={mdiClockOutline}
        title={t('accounts.settings.timeZone')}
        subtitle={getName(me.timeZone)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('accounts.settings.timeZone')}
        onClose={() => setIsOpen(false)}
      >
        <Text variant="caption">{t('accounts.settings.timeZoneHint')}</Text>
        <RowGroup>
          {[...timeZones].map((timeZone) => (
            <CheckRow
              key={timeZone}
              role="radio"
              checked={timeZone === me.timeZone}
              title={getName(timeZone)}
              subtitle={timeZone === deviceTimeZone ? t('accounts.settings.deviceTimeZone') : null}
              onPress={() => selectTimeZone(timeZone)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
