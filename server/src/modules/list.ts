import type { Modules } from '../platform/module.ts';
import { accountsModule } from './accounts/index.ts';
import { attendanceModule } from './attendance/index.ts';
import { branchesModule } from './branches/index.ts';
import { calendarModule } from './calendar/index.ts';
import { correctionsModule } from './corrections/index.ts';
import { coverModule } from './cover/index.ts';
import { deletionModule } from './deletion/index.ts';
import { homeModule } from './home/index.ts';
import { importsModule } from './imports/index.ts';
import { joiningModule } from './joining/index.ts';
import { kiosksModule } from './kiosks/index.ts';
import { leaveModule } from './leave/index.ts';
import { noticesModule } from './notices/index.ts';
import { orgsModule } from './orgs/index.ts';
import { payModule } from './pay/index.ts';
import { peopleModule } from './people/index.ts';
import { photosModule } from './photos/index.ts';
import { reportsModule } from './reports/index.ts';
import { restoresModule } from './restores/index.ts';
import { scheduleModule } from './schedule/index.ts';
import { statementsModule } from './statements/index.ts';
import { streamModule } from './stream/index.ts';
import { tasksModule } from './tasks/index.ts';
import { timeModule } from './time/index.ts';

/** A module may import only those before it, through their `index.ts`. ESLint takes that order from here. */
export const modules: Modules = [
  accountsModule,
  orgsModule,
  peopleModule,
  branchesModule,
  joiningModule,
  noticesModule,
  calendarModule,
  leaveModule,
  attendanceModule,
  scheduleModule,
  correctionsModule,
  coverModule,
  tasksModule,
  photosModule,
  timeModule,
  payModule,
  restoresModule,
  kiosksModule,
  importsModule,
  reportsModule,
  statementsModule,
  homeModule,
  deletionModule,
  streamModule,
];
