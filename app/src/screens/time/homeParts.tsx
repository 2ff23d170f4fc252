import type { HomeParts } from '../home/parts';

export const timeHomeParts: HomeParts = { module: 'time' };
