import type { Api } from '../http/api.ts';

export function serveDeletion(_api: Api): void {}
