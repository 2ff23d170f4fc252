import { inPlainDigits } from './typedText.ts';

/** Latin accents, Hebrew points, and Arabic vowels, hamzas and stretching. */
const MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff]/g;

/** Letters that Unicode does not split into a base and a mark, and what people type for them. */
const TYPED_FOR: Record<string, string> = {
  Æ: 'AE',
  Œ: 'OE',
  Þ: 'TH',
  Ł: 'L',
  Ø: 'O',
  Đ: 'D',
  Ð: 'D',
  Ħ: 'H',
  Ŧ: 'T',
  Ŋ: 'N',
  Ə: 'E',
  Ɓ: 'B',
  Ɗ: 'D',
  Ɖ: 'D',
  Ɛ: 'E',
  Ƙ: 'K',
  Ɔ: 'O',
  Ƴ: 'Y',
  // Arabic's alef wasla, teh marbuta and alef maksura, and Persian's yeh and kaf.
  '\u0671': '\u0627',
  '\u0629': '\u0647',
  '\u0649': '\u064a',
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
};

/**
 * Text with its accents and letter case taken away, so that "STRASSE" finds "Straße" and "lukasz" finds "Łukasz".
 * Tasks store their folded text: a change here needs a migration that folds it again.
 */
export function foldText(text: string): string {
  if (!/[^ -~\n]/.test(text)) return text.toUpperCase();
  return inPlainDigits(text.toLowerCase().toUpperCase())
    .normalize('NFKD')
    .replace(MARKS, '')
    .replace(/[‘’ʻʼ]/g, "'")
    .replace(/[‐-―−]/g, '-')
    .toUpperCase()
    .replace(/[^ -~]/g, (letter) => TYPED_FOR[letter] ?? letter);
}

export function searchWords(typed: string): string[] {
  return [...new Set(foldText(typed).split(/\s+/))].filter(Boolean);
}
