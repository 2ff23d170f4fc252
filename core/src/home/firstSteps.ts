import * as z from 'zod';
import { DAY_MS } from '../days.ts';
import type { Modules, Organisation } from '../orgs/schemas.ts';
import { msBetween, type Instant } from '../zone.ts';

const stepNames = ['branch', 'people', 'shifts', 'checkIn', 'task'] as const;
export type FirstStepName = (typeof stepNames)[number];

export const firstStep = z.object({ name: z.enum(stepNames), done: z.boolean() });
export type FirstStep = z.output<typeof firstStep>;

/** An organisation that has done anything is no longer new after this. */
export const NEW_FOR_DAYS = 30;

function fitsModules(name: FirstStepName, { branches, attendance, tasks }: Modules): boolean {
  const fits = {
    branch: branches,
    people: true,
    shifts: attendance,
    checkIn: attendance,
    task: tasks && !attendance,
  };
  return fits[name];
}

/** Nothing once the organisation is under way. It does not wait for shifts, as many firms plan none. */
export function listFirstSteps(
  { modules, createdAt }: Pick<Organisation, 'modules' | 'createdAt'>,
  done: Record<FirstStepName, boolean>,
  now: Instant,
): FirstStep[] | undefined {
  const isOld = msBetween(createdAt, now) > NEW_FOR_DAYS * DAY_MS;
  if (isOld && Object.values(done).includes(true)) return undefined;
  const names = stepNames.filter((name) => fitsModules(name, modules));
  if (names.every((name) => done[name] || name === 'shifts')) return undefined;
  return names.map((name) => ({ name, done: done[name] }));
}
