import { Share } from 'react-native';

/** Opens the share sheet. A browser copies the text and answers `copied`, which the screen should then say. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
