const BYTE_ORDER_MARK = '\uFEFF';

export type FileContent = string | Uint8Array<ArrayBuffer>;

/** Decoding an answer as text drops its byte-order mark, and without one a spreadsheet garbles accented names. */
export function asSaved(mediaType: string, content: FileContent): FileContent {
  const lostItsMark =
    typeof content === 'string' && mediaType.startsWith('text/csv') && !content.startsWith(BYTE_ORDER_MARK);
  return lostItsMark ? BYTE_ORDER_MARK + content : content;
}
