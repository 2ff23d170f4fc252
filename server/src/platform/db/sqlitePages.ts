import { readSync } from 'node:fs';

// Which bytes of a database file hold nothing, by https://www.sqlite.org/fileformat2.html.

export type ByteRange = [start: number, end: number];

/** The length of a b-tree page's header, by its first byte. */
const HEADER_BYTES: Record<number, number | undefined> = { 2: 12, 5: 12, 10: 8, 13: 8 };
/** An overflow page starts with a page's number, which below this never looks like a b-tree page's first byte. */
const MAX_PAGES = 2 ** 25;
const ZEROS = Buffer.alloc(2 ** 16);

export interface Layout {
  pageSize: number;
  pageCount: number;
  /** The unused spans of a page that are not all zeros. */
  leftovers(pageNumber: number, page: Buffer): ByteRange[];
}

export function readPage(fd: number, pageSize: number, pageNumber: number): Buffer {
  const page = Buffer.alloc(pageSize);
  readSync(fd, page, 0, pageSize, (pageNumber - 1) * pageSize);
  return page;
}

/** The gap between a page's cell pointers and its cells, and the free blocks among those. */
function unusedInTree(page: Buffer): ByteRange[] {
  const headerBytes = HEADER_BYTES[page.readUInt8(0)];
  if (!headerBytes) return [];
  const gap: ByteRange = [headerBytes + 2 * page.readUInt16BE(3), page.readUInt16BE(5) || 2 ** 16];
  const spans = [gap];
  let usedTo = gap[1];
  for (let block = page.readUInt16BE(1); block; block = page.readUInt16BE(block)) {
    if (block < usedTo || block + 4 > page.length) return [];
    usedTo = block + page.readUInt16BE(block + 2);
    if (usedTo < block + 4) return [];
    spans.push([block + 4, usedTo]);
  }
  return gap[0] <= gap[1] && usedTo <= page.length ? spans : [];
}

/** It holds only while the log is empty and nobody writes. */
export function readLayout(fd: number): Layout {
  const header = readPage(fd, 100, 1);
  const pageSize = header.readUInt16BE(16) === 1 ? 2 ** 16 : header.readUInt16BE(16);
  const pageCount = header.readUInt32BE(28);
  const [reservedBytes, autoVacuum] = [header.readUInt8(20), header.readUInt32BE(52)];
  if (reservedBytes || autoVacuum || pageCount >= MAX_PAGES)
    throw new Error(
      'The database file is over 128 GB, or another program has changed its form. It cannot be scrubbed.',
    );

  const isFreeLeaf = new Uint8Array(pageCount + 1);
  const trunkBytes = new Map<number, number>();
  for (let number = header.readUInt32BE(32); number && !trunkBytes.has(number);) {
    const trunk = readPage(fd, pageSize, number);
    const usedBytes = 8 + 4 * trunk.readUInt32BE(4);
    for (let at = 8; at < usedBytes; at += 4) isFreeLeaf[trunk.readUInt32BE(at)] = 1;
    trunkBytes.set(number, usedBytes);
    number = trunk.readUInt32BE(0);
  }

  return {
    pageSize,
    pageCount,
    leftovers(pageNumber, page) {
      const freeFrom = isFreeLeaf[pageNumber] ? 0 : trunkBytes.get(pageNumber);
      const unused: ByteRange[] = freeFrom === undefined ? unusedInTree(page) : [[freeFrom, pageSize]];
      return unused.filter(([start, end]) => page.compare(ZEROS, 0, end - start, start, end) !== 0);
    },
  };
}
