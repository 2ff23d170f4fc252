import type { Api } from '../http/api.ts';

export function serveNotices(_api: Api): void {}
