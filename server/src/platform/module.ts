import type { StoredRecord } from '@gig/core/attendance/schemas';
import type { Belonging } from '@gig/core/branches/serverMessages';
import type { Day } from '@gig/core/days';
import type { Home } from '@gig/core/home/routes';
import type { Notice, NoticeTopic } from '@gig/core/notices/schemas';
import type { ModuleName, Organisation, Running } from '@gig/core/orgs/schemas';
import type { Member, OpenThings } from '@gig/core/people/schemas';
import type { Report, ReportQuery } from '@gig/core/reports/schemas';
import type { Route } from '@gig/core/route';
import type { TimeEntry } from '@gig/core/time/schemas';
import type { Instant } from '@gig/core/zone';
import type { Expression, SqlBool } from 'kysely';
import type { Stamp } from './clock/futureStamps.ts';
import type { Cell } from './csv.ts';
import type { Tables } from './db/schema.ts';
import { Api } from './http/api.ts';
import type { Reading, Writing } from './http/context.ts';
import type { Job, LongJob } from './jobs.ts';
import type { FileRead } from './longReads/readers.ts';
import type { PersonalData } from './personalData/personalData.ts';

/** What a module registers. Whatever concerns all modules walks the list of these, and imports none of them. */
export interface Module {
  /** The Owner's switch for it. Without one it is always on. */
  switchedBy?: ModuleName;
  routes(api: Api): void;
  /** The reads that its routes may hand to a reading thread. */
  longReads?: Record<string, FileRead<never>>;
  jobs?: Job[];
  longJob?: LongJob;
  /** Its tables that grow with use or that others point at. An organisation's erasure empties them last, in this order. */
  mainTables?: (keyof Tables)[];
  stamps?: Stamp[];
  /** May turn away a write to other people's records, before any of it is done. */
  beforeWrite?(writing: Writing, route: Route): Promise<void>;
  home?(reading: Reading, modules: Modules): Promise<Partial<Home>>;
  report?: ReportSection;
  noticeSubject?: NoticeSubject;
  openWork?: OpenWork;
  storedWeeks?: StoredWeeks;
  /** Whether anybody has had a published shift up to this date. */
  hasShiftsBy?(writing: Writing, day: Day): Promise<boolean>;
  /** Called once a record has been finished, added, corrected, voided or restored, or has got a break. */
  afterRecordChange?(writing: Writing, change: ChangedRecord): Promise<void>;
  /** Called once a person has added, changed or deleted an entry, with its pieces before and after. */
  afterEntryChange?(writing: Writing, pieces: readonly TimeEntry[]): Promise<void>;
  /** Called once these pieces have become approved, or have stopped being so. They have their new status. */
  afterApprovalChange?(writing: Writing, pieces: readonly TimeEntry[]): Promise<void>;
  belongingsOf?(reading: Reading, branchId: string): Belongings;
  personalData?: PersonalData;
  /** Called when any module is switched off, and again in a new write for as long as it says that more is left. */
  afterSwitchingOff?(writing: Writing, modules: Modules): Promise<boolean>;
  /** Called when the organisation's or a branch's time zone has been set. */
  afterZoneChange?(writing: Writing, modules: Modules): Promise<MoreToDo | void>;
  /** Called once a work week, holiday, shift, pattern or approval of leave has changed, also while off. */
  afterDueChange?(writing: Writing, change: DueChange): Promise<MoreToDo | void>;
}

/** Whose duties may have changed, and on which dates. What is left out has no bound. */
export interface DueChange {
  /** Empty if only open shifts changed, or a branch's start. */
  memberIds?: readonly string[];
  /** Where the shifts are. */
  branchIds?: readonly string[];
  from: Day;
  to?: Day;
  /** Only approved leave changed, and not who is due. */
  isLeave?: boolean;
}

/** The next part of long work, which may get a transaction of its own. */
export type MoreToDo = (writing: Writing) => Promise<MoreToDo | void>;

/** Each comes after those that it depends on. */
export type Modules = readonly Module[];

/** Its branch, if it has one, is one that the caller oversees. */
export type ReportScope = Reading & ReportQuery;

export type People = { memberId: string; displayName: string; role: string }[];

export interface ReportSection {
  name: keyof Report;
  read(scope: ReportScope, people: People): Promise<Report[keyof Report]>;
  /** Its rows of the report's file. */
  toRows(section: NonNullable<Report[keyof Report]>): Cell[][];
}

/** The kind of record that a module's notices are about. */
export interface NoticeSubject {
  topic: NoticeTopic;
  /** For a query of `notices`: finds the notice's subject, if the caller may still be told of it. */
  selectVisible(reading: Reading): Expression<unknown>;
  /** What each notice says of its subject, in their order. */
  describe?(reading: Reading, notices: Pick<Notice, 'kind' | 'subjectId'>[]): Promise<Partial<Notice>[]>;
}

/** Queries for what keeps a branch from being deleted. */
export type Belongings = Partial<Record<Belonging, Expression<unknown>>>;

export interface ChangedRecord {
  person: Member;
  /** Left out for a record that is new. */
  before?: StoredRecord;
  after: StoredRecord;
  /** A manager made or approved the change to a record that was there. */
  isCorrection?: boolean;
}

export interface Ending {
  at: Instant;
  /** It ended by then, but nobody knows when. */
  isLatestPossible?: boolean;
}

/** What somebody can have under way in a module, and must be closed for them when they leave. */
export interface OpenWork {
  /** For a query of `members`. */
  isOpen: Expression<SqlBool>;
  close(writing: Writing, person: Member, ending: Ending, modules: Modules): Promise<void>;
  /** Switching the module off closes it too. */
  closesWithModule: boolean;
  /** For whoever is about to deactivate this person. */
  describe(reading: Reading, memberId: string): Promise<Partial<OpenThings>>;
  /** For whoever is about to switch the module off. */
  count?(reading: Reading): Promise<Partial<Running>>;
}

/** For a module that files its rows by week, when the week's first day changes. Both run in the write that changes it. */
export interface StoredWeeks {
  /** The last date whose week must stay as it is. It also leaves no more to recut than one short write can. */
  lastKeptDay(reading: Reading): Promise<Day | null>;
  /** Files anew what is dated after `through`, or everything. The caller's organisation has the new weeks. */
  recut(writing: Writing, through: Day | null): Promise<void>;
}

export function switchedOn(modules: Modules, organisation: Organisation): Modules {
  return modules.filter(({ switchedBy }) => !switchedBy || organisation.modules[switchedBy]);
}

/** Whether or not their modules are switched on. A punch holds only its person's lock, so a hook writes to nobody else's rows. */
export async function followRecordChange(
  writing: Writing,
  modules: Modules,
  change: ChangedRecord,
): Promise<void> {
  for (const module of modules) if (module.afterRecordChange) await module.afterRecordChange(writing, change);
}

/** For a write in parts: gives the way to do the next one, which says whether more is left. */
export function zoneChangeInParts(modules: Modules): (writing: Writing) => Promise<boolean> {
  const steps = modules.flatMap(({ afterZoneChange }): MoreToDo[] =>
    afterZoneChange ? [(writing) => afterZoneChange(writing, modules)] : [],
  );
  return async (writing) => {
    const more = await steps.shift()?.(writing);
    if (more) steps.unshift(more);
    return steps.length > 0;
  };
}

/** Joins the modules' parts of one answer. */
export async function joinParts<Whole>(parts: (Promise<Partial<Whole>> | undefined)[]): Promise<Whole> {
  return Object.assign({}, ...(await Promise.all(parts))) as Whole;
}

/** Whether or not their modules are switched on. */
export function personalDataOf(modules: Modules): PersonalData[] {
  return modules.flatMap(({ personalData }) => personalData ?? []);
}
