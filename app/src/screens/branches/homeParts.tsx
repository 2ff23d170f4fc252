import type { HomeParts } from '../home/parts';

export const branchesHomeParts: HomeParts = { module: 'branches' };
