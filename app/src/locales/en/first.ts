import { accounts } from './accounts/first.ts';
import { attendance } from './attendance/first.ts';
import { branches } from './branches/first.ts';
import { common } from './common/first.ts';
import { cover } from './cover/first.ts';
import { deletion } from './deletion/first.ts';
import { home } from './home/first.ts';
import { leave } from './leave/first.ts';
import { notices } from './notices/first.ts';
import { pay } from './pay/first.ts';
import { people } from './people/first.ts';
import { reports } from './reports/first.ts';
import { schedule } from './schedule/first.ts';
import { settings } from './settings/first.ts';
import { sync } from './sync/first.ts';
import { tasks } from './tasks/first.ts';
import { time } from './time/first.ts';

/** The texts of Home, the frame and the ways in, which a browser has in its first file. */
export const first = {
  accounts,
  attendance,
  branches,
  common,
  cover,
  deletion,
  home,
  leave,
  notices,
  pay,
  people,
  reports,
  schedule,
  settings,
  sync,
  tasks,
  time,
};
