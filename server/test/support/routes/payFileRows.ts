import { asking, owners, row, sending } from './rights.ts';

const june = (side) => ({ from: '2026-06-01', to: '2026-06-30', branchId: side.branch.id });

export const payFileRows = {
  'GET payroll.xlsx': row('owner', owners, asking(june)),
  'GET payroll.csv': row('owner', owners, asking(june)),
  'GET payroll/file-settings': row('owner', owners),
  'PATCH payroll/file-settings': row(
    'owner',
    owners,
    sending(() => ({ format: 'csv', columns: [{ key: 'name', title: 'Who' }] })),
  ),
};
