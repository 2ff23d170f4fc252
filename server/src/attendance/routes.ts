import type { Api } from '../http/api.ts';

export function serveAttendance(_api: Api): void {}
