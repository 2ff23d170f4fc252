export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Every word, in any order, whatever the letter case or accents. */
export function matchesSearch(text: string, search: string): boolean {
  return fold(search)
    .split(/\s+/)
    .every((word) => fold(text).includes(word));
}
