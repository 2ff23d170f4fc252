import { randomUUIDv7 } from 'node:crypto';
import { mergeEdit } from '@gig/core/edits';
import { invalidField, notFound } from '@gig/core/errors';
import {
  allowanceOf,
  daysSetFor,
  type Adjustment,
  type Allowance,
  type AllowanceChange,
  type NewAdjustment,
} from '@gig/core/leave/allowances';
import { yearOf } from '@gig/core/leave/counting';
import { leaveServerMessages } from '@gig/core/leave/serverMessages';
import type { Member } from '@gig/core/people/schemas';
import { personAndOverseers } from '../../platform/events/announcements.ts';
import type { Writing } from '../../platform/http/context.ts';
import { readChosenPerson } from '../calendar/index.ts';
import { listAllowances } from './balances.ts';

function announceBalances({ caller, announce }: Writing, person: Member | null): void {
  const audience = person ? personAndOverseers(person) : 'everyone';
  announce({ type: 'leave.changed', orgId: caller.organisation.id, ids: [], audience });
}

export async function setAllowance(
  writing: Writing,
  { seen, ...allowance }: AllowanceChange,
): Promise<Allowance> {
  const { db, caller } = writing;
  const orgId = caller.organisation.id;
  const { memberId, type, fromYear } = allowance;
  const person = memberId ? await readChosenPerson(writing, memberId) : null;
  const current = await listAllowances(db, orgId, memberId ? [memberId] : undefined);
  mergeEdit({ days: daysSetFor(current, memberId, type, fromYear) }, { days: allowance.days, seen });
  await db
    .deleteFrom('leaveAllowances')
    .where('orgId', '=', orgId)
    .where('memberId', memberId ? '=' : 'is', memberId)
    .where('type', '=', type)
    .where('fromYear', '=', fromYear)
    .execute();
  await db
    .insertInto('leaveAllowances')
    .values({ ...allowance, orgId })
    .execute();
  announceBalances(writing, person);
  return allowance;
}

export async function addAdjustment(
  writing: Writing,
  { id = randomUUIDv7(), ...fields }: NewAdjustment,
): Promise<Adjustment> {
  const { db, caller } = writing;
  const person = await readChosenPerson(writing, fields.memberId);
  const allowances = await listAllowances(db, person.orgId, [person.id]);
  const year = yearOf(fields.date);
  if (allowanceOf(allowances, person.id, fields.type, year) === null)
    throw invalidField('type', leaveServerMessages.noAllowance({ year }));
  await db
    .insertInto('leaveAdjustments')
    .values({ ...fields, id, orgId: person.orgId, createdBy: caller.member.id })
    .execute();
  announceBalances(writing, person);
  return { ...fields, id };
}

export async function removeAdjustment(writing: Writing, adjustmentId: string): Promise<void> {
  const { memberId } = await writing.db
    .deleteFrom('leaveAdjustments')
    .where('orgId', '=', writing.caller.organisation.id)
    .where('id', '=', adjustmentId)
    .returning('memberId')
    .executeTakeFirstOrThrow(notFound);
  announceBalances(writing, await readChosenPerson(writing, memberId));
}
