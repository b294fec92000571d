import { mdiArrowLeft } from '@mdi/js';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './action-sheet.tsx';
import { IconButton } from './icon-button.tsx';
import { Column, Row } from './layout.tsx';
import { OverflowMenu } from './overflow-menu.tsx';
import { Text } from './text.tsx';
import { readableColumn, spacing, useAppTheme } from './theme.ts';
import { useGoBack } from './use-go-back.ts';

// A long title or large text must leave room for the body.
const LONG_TITLE_LENGTH = 22;
const MAX_FONT_SCALE = 1.3;

interface BarProps {
  title: string;
  showsTitle?: boolean;
  /** Shown as icon buttons. */
  actions?: Action[];
  /** Shown in a sheet behind the "More actions" button. */
  overflowActions?: Action[];
}

interface IdentityProps {
  title: string;
  subtitle?: string;
  avatar?: ReactNode;
  /** `Badge` elements with `tone="hero"`. */
  badges?: ReactNode;
  /** A `TabStrip`. */
  tabs?: ReactNode;
}

export type HeroHeaderProps = Omit<BarProps, 'showsTitle'> & IdentityProps;

export function HeroBar({
  title,
  showsTitle,
  actions = [],
  overflowActions = [],
}: BarProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={{ backgroundColor: colors.hero, paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.bar}>
        <IconButton icon={mdiArrowLeft} label={t('common.back')} color="onHero" onPress={goBack} />
        <Column fill>
          {showsTitle && (
            <Text aria-hidden variant="heading" color="onHero" numberOfLines={1}>
              {title}
            </Text>
          )}
        </Column>
        {actions.map(({ icon, label, onPress }) => (
          <IconButton key={label} icon={icon} label={label} color="onHero" onPress={onPress} />
        ))}
        <OverflowMenu title={title} actions={overflowActions} color="onHero" />
      </Row>
    </View>
  );
}

export function HeroIdentity({ title, subtitle, avatar, badges, tabs }: IdentityProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={{ backgroundColor: colors.hero }}>
      <View style={readableColumn}>
        <Column gap="sm" style={[styles.identity, !tabs && styles.identityWithoutTabs]}>
          <Row gap="md">
            {avatar}
            <Column fill>
              <Text
                variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'display'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                color="onHero"
                role="heading"
                numberOfLines={3}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text color="onHeroVariant" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
          </Row>
          {badges ? <Row wrap>{badges}</Row> : null}
        </Column>
        {tabs}
      </View>
    </View>
  );
}

/** The green header of a record's own screen: a dog, a hunter, a team. */
export function HeroHeader(props: HeroHeaderProps): ReactNode {
  return (
    <>
      <HeroBar {...props} />
      <HeroIdentity {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { ...readableColumn, gap: 0, paddingHorizontal: spacing.xs, paddingVertical: 2 },
  identity: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  identityWithoutTabs: { paddingBottom: spacing.lg },
});
