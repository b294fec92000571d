import type { DogView } from '@kennel/domain/dogs/views';
import { mdiPencilOutline, mdiPrinterOutline, mdiTrashCanOutline } from '@mdi/js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogPrintSheet } from '@/features/seasons/print/dog-print-sheet.tsx';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import type { Action } from '@/ui/action-sheet.tsx';
import { HeroHeader } from '@/ui/hero-header.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { Screen } from '@/ui/screen.tsx';
import { TabStrip } from '@/ui/tab-strip.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { useGoBack } from '@/ui/use-go-back.ts';
import { DogAvatar } from './dog-avatar.tsx';
import { SEX_SYMBOLS } from './dog-labels.ts';
import { hasAge } from './pack-filters.ts';
import { PROFILE_TABS } from './profile-tabs.ts';
import { useDeleteDogMutation, useDogQuery } from './queries.ts';

export function DogScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return (
    <QueryView query={useDogQuery(id)} screenTitle={t('dogs.dog')}>
      {(dog) => <DogProfile key={dog.id} dog={dog} tabName={tab} />}
    </QueryView>
  );
}

function DogProfile({ dog, tabName }: { dog: DogView; tabName?: string }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { formatAge } = useFormat();
  const today = useToday();
  const confirm = useConfirm();
  const deleteMutation = useDeleteDogMutation(dog.id);
  const [isPrintSheetOpen, setIsPrintSheetOpen] = useState(false);
  const tabs = PROFILE_TABS.filter(({ isShown }) => isShown?.(dog) ?? true);
  const tab = tabs.find(({ name }) => name === tabName) ?? PROFILE_TABS[0];
  const age = hasAge(dog) && formatAge(dog.birthDate, today);

  async function deleteDog(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('dogs.profile.deleteTitle', { name: dog.name }),
      message: t('dogs.profile.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(undefined, { onSuccess: goBack });
  }

  const ownerActions: Action[] = [
    {
      icon: mdiPrinterOutline,
      label: t('seasons.print.sheet'),
      onPress: () => setIsPrintSheetOpen(true),
    },
    {
      icon: mdiPencilOutline,
      label: t('common.edit'),
      onPress: () => router.navigate(`/dogs/${dog.id}/edit`),
    },
  ];
  const ownerOverflowActions: Action[] = [
    {
      icon: mdiTrashCanOutline,
      label: t('dogs.profile.delete'),
      onPress: deleteDog,
      destructive: true,
    },
  ];

  return (
    <Screen
      header={
        <HeroHeader
          title={dog.name}
          subtitle={[dog.breed, SEX_SYMBOLS[dog.sex], age].filter(Boolean).join(' · ')}
          avatar={<DogAvatar dog={dog} size={72} ringed />}
          actions={dog.isOwn ? ownerActions : []}
          overflowActions={dog.isOwn ? ownerOverflowActions : []}
          tabs={
            <TabStrip
              tabs={tabs.map(({ name }) => ({ value: name, label: t(`dogs.tabs.${name}`) }))}
              value={tab.name}
              onChange={(name) => router.setParams({ tab: name })}
            />
          }
        />
      }
    >
      <tab.Content dog={dog} />
      {isPrintSheetOpen && <DogPrintSheet dog={dog} onClose={() => setIsPrintSheetOpen(false)} />}
    </Screen>
  );
}
