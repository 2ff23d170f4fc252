import { inside, row } from './rights.ts';

const june = (side) => ({ params: { id: side.branch.id }, query: { from: '2026-06-01', to: '2026-06-30' } });

export const statementRows = Object.fromEntries(
  ['', '.html', '.xlsx'].map((ending) => [
    `GET branches/:id/statement${ending}`,
    row('manager', inside(403, 403), june),
  ]),
);
