import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { reportError } from './crashReports';
import { asSaved, type FileContent } from './fileContent';

const savedFiles = (): Directory => new Directory(Paths.cache, 'exports');

/** Opens the share sheet with a file. A browser downloads it. */
export async function saveFile(name: string, mediaType: string, content: FileContent): Promise<void> {
  const folder = savedFiles();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  await file.write(asSaved(mediaType, content));
  // Android matches receiving apps by the bare type.
  await shareAsync(file.uri, { mimeType: mediaType.split(';')[0], dialogTitle: name });
}

/** A shared file cannot be deleted at once, as the receiving app may read it later. */
export function deleteSavedFiles(): void {
  try {
    const folder = savedFiles();
    if (folder.exists) folder.delete();
  } catch (error) {
    reportError(error);
  }
}
