import type { HomeParts } from '../home/parts';

export const tasksHomeParts: HomeParts = { module: 'tasks' };
