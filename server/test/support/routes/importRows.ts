import { anyManager, owners, row } from './rights.ts';

// Dry runs, as the table's tests roll each write back, and an import's writes build on each other.
export const importRows = {
  'POST imports/people': row('manager', anyManager, () => ({
    query: { fileName: 'people.csv', dryRun: 'true' },
    raw: Buffer.from('Name,Phone\nIda Lund,07700 900300'),
  })),
  'POST imports/branches': row('manager', anyManager, () => ({
    query: { fileName: 'branches.csv', dryRun: 'true' },
    raw: Buffer.from('Name,Latitude,Longitude\nWest yard,51.5,-0.2'),
  })),
  'POST imports/holidays': row('owner', owners, () => ({
    query: { fileName: 'holidays.csv', dryRun: 'true' },
    raw: Buffer.from('Date,Name\n2026-08-31,Fair'),
  })),
  'POST imports/shifts': row('manager', anyManager, () => ({
    query: { fileName: 'rota.csv', dryRun: 'true' },
    raw: Buffer.from('Name,2026-08-03,2026-08-04\nOpen,OFF,'),
  })),
  'GET imports/progress': row('manager', anyManager),
};
