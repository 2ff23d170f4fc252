export interface ChosenFile {
  name: string;
  /** In bytes. It is known before the file is read, so one that is far too large need not be. */
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}
