/** Text with its accents and letter case taken away, so that "STRASSE" finds "Straße" and "cafe" finds "Café". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .toUpperCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toUpperCase();
}

export function searchWords(typed: string): string[] {
  return [...new Set(foldText(typed).split(/\s+/))].filter(Boolean);
}
