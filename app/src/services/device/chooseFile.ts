import { File } from 'expo-file-system';
import type { ChosenFile } from './chosenFile';

/** Null if the person backs out. Any type is offered, as apps give a CSV file many different ones. */
export async function chooseFile(): Promise<ChosenFile | null> {
  return (await File.pickFileAsync()).result;
}
