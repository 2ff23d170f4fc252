const UNSEEN_MARKS = /[\u00ad\u200b-\u200f\u061c\u202a-\u202e\u2060-\u2069]/g;

export function isBlank(typed: string): boolean {
  return !typed.replace(UNSEEN_MARKS, '').trim();
}

/** For an address, code or number. Chat apps wrap them in unseen marks, and some keyboards type them full width. */
export function asItLooks(typed: string): string {
  return typed.replace(UNSEEN_MARKS, '').normalize('NFKC').trim();
}

/** As it looks, with the digits and the decimal mark of an Arabic or Persian keypad as 0 to 9 and a point. */
export function inPlainDigits(typed: string): string {
  return asItLooks(typed)
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.');
}
