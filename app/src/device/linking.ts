import { Linking, Platform } from 'react-native';

/** Opens the app's page in the phone's settings. Null in a browser, where a page cannot. */
export const openSystemSettings: (() => Promise<void>) | null =
  Platform.OS === 'web' ? null : () => Linking.openSettings();

export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}
