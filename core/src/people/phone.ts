import { inPlainDigits } from '../typedText.ts';

/** A slash may follow an area code, as in 030/1234567. After a whole number, it begins another. */
const NUMBER = /\+?[\d(]([\d\s()]{0,8}\/)?[\d\s().\u2010-\u2015-]{2,}/;

/** What to dial for a number as people note it: the first one, with no spacing, remarks or "(0)" after a country code. */
export function dialled(phone: string): string {
  const [number = ''] = NUMBER.exec(inPlainDigits(phone)) ?? [];
  return (number.startsWith('+') ? number.replace('(0)', '') : number).replace(/[^+\d]/g, '');
}
