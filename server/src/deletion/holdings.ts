import { readAccount } from '../accounts/service.ts';
import { attendancePersonalData } from '../attendance/personalData.ts';
import type { Db } from '../db/schema.ts';
import { leavePersonalData } from '../leave/personalData.ts';
import { noticesPersonalData } from '../notices/personalData.ts';
import { tasksPersonalData } from '../tasks/personalData.ts';
import { timePersonalData } from '../time/personalData.ts';
import type { PersonalData } from './personalData.ts';

/** Every module that holds something about a person, whether or not it is switched on. */
export const holdings: PersonalData[] = [
  attendancePersonalData,
  timePersonalData,
  leavePersonalData,
  tasksPersonalData,
  noticesPersonalData,
];

export async function exportAccount(db: Db, userId: string): Promise<object> {
  const { user, memberships } = await readAccount(db, userId);
  const organisations: object[] = [];
  for (const { member, organisation } of memberships) {
    const spells = await db
      .selectFrom('memberSpells')
      .select(['fromDay', 'toDay'])
      .where('orgId', '=', member.orgId)
      .where('memberId', '=', member.id)
      .orderBy('fromDay')
      .execute();
    const held = { name: organisation.name, timeZone: organisation.timeZone, member, spells };
    for (const holding of holdings) Object.assign(held, await holding.export(db, member));
    organisations.push(held);
  }
  return { user, organisations };
}
