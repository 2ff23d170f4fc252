import type { HomeParts } from '../home/parts';

export const attendanceHomeParts: HomeParts = { module: 'attendance' };
