import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from './text.tsx';
import { useAnnouncement } from './use-announcement.ts';

interface Props {
  message: string;
  style?: StyleProp<TextStyle>;
}

/** The error beside a control. Screen readers read it when it appears. */
export function ErrorText({ message, style }: Props): ReactNode {
  useAnnouncement(message);
  return (
    <Text variant="caption" color="error" role="alert" aria-live="polite" style={style}>
      {message}
    </Text>
  );
}
