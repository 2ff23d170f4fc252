import type { Api } from '../http/api.ts';

export function serveReports(_api: Api): void {}
