import { timeOfPunch } from '@gig/core/attendance/punchTime';
import { Refusal } from '@gig/core/errors';
import type { KioskBreak, KioskPunch, KioskReceipt } from '@gig/core/kiosks/schemas';
import { kiosksServerMessages } from '@gig/core/kiosks/serverMessages';
import type { Member } from '@gig/core/people/schemas';
import { dayIn, type Instant } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import type { KioskWriting } from '../../platform/http/kiosks.ts';
import type { Modules } from '../../platform/module.ts';
import { pressAtKiosk } from '../attendance/index.ts';
import { readEmployments, readMembersInFull } from '../people/index.ts';
import { requireRunningThen, type KioskCaller } from './caller.ts';
import { readPass } from './passes.ts';
import { requireListed } from './roster.ts';

/** Somebody who has left is still owed their last day. Once they are erased, no position of theirs may be stored. */
async function readEmployed(db: Db, kiosk: KioskCaller, memberId: string, at: Instant): Promise<Member> {
  const { id: orgId, timeZone } = kiosk.organisation;
  const [person] = await readMembersInFull(db, orgId, [memberId]);
  if (person?.status === 'active') return person;
  const lastDay = (await readEmployments(db, orgId, [memberId]))(memberId).at(-1)?.toDay;
  if (person && person.account !== 'erased' && lastDay && dayIn(at, timeZone) <= lastDay) return person;
  throw new Refusal('not_found', kiosksServerMessages.hadLeft);
}

export async function punchFor(
  { db, now, kiosk, actFor }: KioskWriting<KioskCaller>,
  { pass = '', ...press }: KioskPunch | KioskBreak,
  modules: Modules,
): Promise<KioskReceipt> {
  const { memberId } = press;
  const { at, phoneAt } = timeOfPunch(press, now);
  requireRunningThen(kiosk, at, now);
  const proof = readPass(kiosk, memberId, pass, at);
  if (!proof) await requireListed(db, kiosk, memberId, at);
  const person = await readEmployed(db, kiosk, memberId, at);
  const source = { id: kiosk.id, branchId: kiosk.branchId, isChecked: proof === 'checked' };
  await actFor(person, (writing) => pressAtKiosk(writing, source, press, modules));
  return { countedAt: at, clockSkew: phoneAt !== null };
}
