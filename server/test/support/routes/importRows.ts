import { anyManager, row } from './rights.ts';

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
  'GET imports/progress': row('manager', anyManager),
};
