const LONGEST_PLACE = 40;

/** Keeps the letters of any script, and nothing that a file system or a header reads as more than a letter. */
export function asPartOfName(name: string): string {
  const words = name.split(/[^A-Za-z\d\u00c0-\u1fff\u3040-\ud7ff]+/).filter(Boolean);
  return words.join('-').slice(0, LONGEST_PLACE) || 'branch';
}
