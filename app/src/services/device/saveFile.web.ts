import { fileText } from './fileText';

const KEPT_FOR_DOWNLOAD_MS = 60_000;

export async function saveFile(name: string, mediaType: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([fileText(mediaType, text)], { type: mediaType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_FOR_DOWNLOAD_MS);
}

/** Downloads are the person's own, and out of the app's reach. */
export function deleteSavedFiles(): void {}
