import type { Api } from '../http/api.ts';

export function serveTasks(_api: Api): void {}
