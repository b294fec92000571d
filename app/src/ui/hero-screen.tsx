import { useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HeroBar, HeroIdentity, type HeroHeaderProps } from './hero-header.tsx';
import { Column } from './layout.tsx';
import { Screen } from './screen.tsx';
import { bodyContentStyle } from './scroll-body.tsx';
import { useAppTheme } from './theme.ts';
import { useRefreshControl } from './use-refresh-control.tsx';

/** The scroll offset at which the first line of the title has passed under the bar. */
const TITLE_SCROLL_OFFSET = 32;

export interface HeroScreenProps {
  header: HeroHeaderProps;
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen for a long read: its green header scrolls away with the body, except for the bar. */
export function HeroScreen({
  header,
  footer,
  scrollRef,
  onRefresh,
  children,
}: HeroScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const refreshControl = useRefreshControl(onRefresh, 'onHero');
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen header={<HeroBar {...header} showsTitle={isScrolled} />} footer={footer}>
      <View style={[styles.overscrollBackground, { backgroundColor: colors.hero }]} />
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        contentContainerStyle={[styles.content, { backgroundColor: colors.background }]}
      >
        <HeroIdentity {...header} />
        <Column gap="md" style={bodyContentStyle}>
          {children}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the header in one piece while iOS pulls the content below its start.
  overscrollBackground: { position: 'absolute', width: '100%', height: '50%' },
  content: { flexGrow: 1 },
});
