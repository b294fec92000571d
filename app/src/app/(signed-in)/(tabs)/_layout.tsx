import { mdiAccountCircleOutline, mdiAccountGroup, mdiBugle, mdiDog } from '@mdi/js';
import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/icon-button.tsx';
import { createTabOptions, TabBar } from '@/ui/tab-bar.tsx';
import { TabHeaderActionsContext } from '@/ui/tab-header.tsx';

export default function TabLayout(): ReactNode {
  const { t } = useTranslation();
  const headerActions = (
    <>
      <IconButton
        icon={mdiAccountCircleOutline}
        label={t('common.settings')}
        onPress={() => router.push('/settings')}
      />
    </>
  );

  return (
    <TabHeaderActionsContext value={headerActions}>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="pack" options={createTabOptions(t('common.tabs.pack'), mdiDog)} />
        <Tabs.Screen
          name="outings"
          options={createTabOptions(t('common.tabs.outings'), mdiBugle)}
        />
        <Tabs.Screen
          name="team"
          options={createTabOptions(t('common.tabs.team'), mdiAccountGroup)}
        />
      </Tabs>
    </TabHeaderActionsContext>
  );
}
