const BYTE_ORDER_MARK = '\uFEFF';

/** Decoding an answer as text drops its byte-order mark, and without one a spreadsheet garbles accented names. */
export function fileText(mediaType: string, text: string): string {
  const lostItsMark = mediaType.startsWith('text/csv') && !text.startsWith(BYTE_ORDER_MARK);
  return lostItsMark ? BYTE_ORDER_MARK + text : text;
}
