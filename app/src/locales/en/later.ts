import { accounts } from './accounts/later.ts';
import { attendance } from './attendance/later.ts';
import { branches } from './branches/later.ts';
import { calendar } from './calendar/later.ts';
import { common } from './common/later.ts';
import { cover } from './cover/later.ts';
import { deletion } from './deletion/later.ts';
import { imports } from './imports/later.ts';
import { kiosks } from './kiosks/later.ts';
import { leave } from './leave/later.ts';
import { notices } from './notices/later.ts';
import { pay } from './pay/later.ts';
import { people } from './people/later.ts';
import { photos } from './photos/later.ts';
import { reports } from './reports/later.ts';
import { schedule } from './schedule/later.ts';
import { settings } from './settings/later.ts';
import { sync } from './sync/later.ts';
import { tasks } from './tasks/later.ts';
import { time } from './time/later.ts';

/** All other texts, which come with the later screens. */
export const later = {
  accounts,
  attendance,
  branches,
  calendar,
  common,
  cover,
  deletion,
  imports,
  kiosks,
  leave,
  notices,
  pay,
  people,
  photos,
  reports,
  schedule,
  settings,
  sync,
  tasks,
  time,
};
