import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileText } from './fileText';

/** Opens the share sheet with a file. A browser downloads it. */
export async function saveFile(name: string, mediaType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(fileText(mediaType, text));
  // Android matches receiving apps by the bare type.
  await shareAsync(file.uri, { mimeType: mediaType.split(';')[0], dialogTitle: name });
}
