import type { Api } from '../http/api.ts';

export function serveLeave(_api: Api): void {}
