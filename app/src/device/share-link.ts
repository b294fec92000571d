import { Share } from 'react-native';

export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  // Android ignores the `url` option, and both platforms accept a link as the message.
  await Share.share({ message: url });
  return 'shared';
}
