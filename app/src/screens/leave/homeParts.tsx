import type { HomeParts } from '../home/parts';

export const leaveHomeParts: HomeParts = { module: 'leave' };
