import type { Api } from '../http/api.ts';

export function serveTime(_api: Api): void {}
