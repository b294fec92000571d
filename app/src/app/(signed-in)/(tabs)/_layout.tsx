import {
  mdiAccountCircleOutline,
  mdiAccountGroup,
  mdiBugle,
  mdiDog,
  mdiMedicalBag,
  mdiNewspaperVariantOutline,
} from '@mdi/js';
import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxBell } from '@/features/notifications/inbox-bell.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { createTabOptions, TabBar } from '@/ui/tab-bar.tsx';
import { TabHeaderActionsContext } from '@/ui/tab-header.tsx';

export default function TabLayout(): ReactNode {
  const { t } = useTranslation();
  const headerActions = (
    <>
      <InboxBell />
      <IconButton
        icon={mdiAccountCircleOutline}
        label={t('common.settings')}
        onPress={() => router.navigate('/settings')}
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
        <Tabs.Screen name="care" options={createTabOptions(t('common.tabs.care'), mdiMedicalBag)} />
        <Tabs.Screen
          name="feed"
          options={createTabOptions(t('common.tabs.feed'), mdiNewspaperVariantOutline)}
        />
        <Tabs.Screen
          name="team"
          options={createTabOptions(t('common.tabs.team'), mdiAccountGroup)}
        />
      </Tabs>
    </TabHeaderActionsContext>
  );
}
