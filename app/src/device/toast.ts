import { toast } from 'burnt';
import { AccessibilityInfo, Alert, Platform } from 'react-native';

// A toast truncates its text: to one line in 260 points on iOS, and to two lines on Android.
const MAX_TOAST_LENGTH = Platform.select({ ios: 28, android: 60, default: Infinity });

/** Shows a message that is too long for the platform's toast in a system alert instead. */
export function showToast(message: string, kind: 'success' | 'error' = 'success'): void {
  if (message.length > MAX_TOAST_LENGTH) return Alert.alert('', message);

  const isError = kind === 'error';
  void toast({
    title: message,
    preset: isError ? 'error' : 'done',
    haptic: kind,
    duration: isError ? 5 : 2,
  });
  // TalkBack reads a toast by itself, but VoiceOver does not.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
