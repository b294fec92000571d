import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { AVATAR_COLORS, radius, useAppTheme } from './theme.ts';

interface Props {
  name: string;
  /** Covers the initial once loaded, so the initial remains offline. */
  image?: ImageSource | null;
  size?: number;
  /** Adds the light ring that an avatar needs on a `HeroHeader`. */
  ringed?: boolean;
}

function getAvatarColor(characters: string[]): string | undefined {
  const hash = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

/** Decorative: the name is always written beside it. */
export function Avatar({ name, image, size = 48, ringed }: Props): ReactNode {
  const { colors } = useAppTheme();
  const characters = Array.from(name.trim());
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(characters) },
        ringed && { borderWidth: 2, borderColor: colors.onHeroVariant },
      ]}
    >
      <Text
        variant="heading"
        color="onHero"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
      {image && (
        <Image
          source={image}
          accessibilityLabel=""
          recyclingKey={image.cacheKey ?? image.uri}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radius.full,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
