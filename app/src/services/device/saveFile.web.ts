import { asSaved, type FileContent } from './fileContent';

const KEPT_FOR_DOWNLOAD_MS = 60_000;

export async function saveFile(name: string, mediaType: string, content: FileContent): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([asSaved(mediaType, content)], { type: mediaType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_FOR_DOWNLOAD_MS);
}

/** Downloads are the person's own, and out of the app's reach. */
export function deleteSavedFiles(): void {}
