import { Refusal } from '@gig/core/errors';
import { MAX_CELLS, MAX_COLUMNS, MAX_ROWS } from '@gig/core/imports/kinds';
import { importsMessages as say } from '@gig/core/imports/messages';

export function requireExtent(rows: number, columns: number): void {
  if (rows > MAX_ROWS) throw new Refusal('too_large', say.tooManyRows({ count: MAX_ROWS }));
  if (columns > MAX_COLUMNS) throw new Refusal('too_large', say.tooManyColumns({ count: MAX_COLUMNS }));
  if (rows * columns > MAX_CELLS) throw new Refusal('too_large', say.tooManyInAll({ count: MAX_CELLS }));
}
