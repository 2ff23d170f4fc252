import type { Day } from '../../days.ts';
import { grantableRoles } from '../../people/invites.ts';
import type { Member, PersonalDetails, Seats } from '../../people/schemas.ts';
import { hasRole, mayEditPerson, maySee, oversees, overseesAll, type Viewer } from '../../permissions.ts';
import type { Findings } from '../findings.ts';
import { importFields } from '../kinds.ts';
import { BranchFinder, type KnownBranch } from '../matching.ts';
import { importsMessages as say } from '../messages.ts';
import type { Understood } from '../outcome.ts';
import type { ImportRow } from '../schemas.ts';
import { readTable, type Cells } from '../table.ts';
import { Identities, withoutZeros } from './identify.ts';
import { peopleLayout, readListed, type Listed, type PersonField } from './listed.ts';

export type PersonChanges = Partial<PersonalDetails & Pick<Member, 'role' | 'branchIds' | 'homeBranchId'>>;

export interface Workforce {
  viewer: Viewer;
  /** Everybody, with their details. */
  members: readonly Member[];
  branches: readonly KnownBranch[];
  seats: Seats;
  /** The day on which somebody's first employment ended, if it has. */
  firstLeftOn(memberId: string): Day | null;
}

export interface PeoplePlan extends Understood {
  added: (PersonChanges & Pick<PersonalDetails, 'displayName'>)[];
  changed: { before: Member; changes: PersonChanges }[];
}

const FIELD_OF: Partial<Record<keyof PersonChanges, PersonField>> = {
  displayName: 'name',
  payrollNumber: 'payrollNumber',
  role: 'role',
  branchIds: 'branch',
  email: 'email',
  phone: 'phone',
  firstDay: 'firstDay',
};

/** A spreadsheet that took it for a number dropped its spaces, and the 0 or + in front. */
function isSamePhone(listed: string, stored: string): boolean {
  return /^[1-9]\d*$/.test(listed) && listed === withoutZeros(stored.replace(/\D/g, ''));
}

function changesTo(member: Member, listed: Listed, viewer: Viewer): PersonChanges {
  const { displayName, payrollNumber, email, phone, firstDay, role } = listed;
  const changes: PersonChanges = {};
  if (displayName !== member.displayName) changes.displayName = displayName;
  if (
    payrollNumber &&
    ![member.payrollNumber, withoutZeros(member.payrollNumber ?? '')].includes(payrollNumber)
  )
    changes.payrollNumber = payrollNumber;
  if (email && email !== member.email) changes.email = email;
  if (phone && phone !== member.phone && !isSamePhone(phone, member.phone ?? '')) changes.phone = phone;
  if (firstDay && firstDay !== member.firstDay) changes.firstDay = firstDay;
  if (role && role !== member.role && member.role !== 'owner') changes.role = role;
  // A manager's list says nothing of other managers' branches.
  const kept = member.branchIds.filter((id) => !oversees(viewer, [id]));
  const branchIds = [...new Set([...listed.branchIds, ...kept])];
  if (listed.branchIds.length > 0 && [...branchIds].sort().join() !== member.branchIds.join()) {
    changes.branchIds = branchIds;
    changes.homeBranchId = branchIds.find((id) => id === member.homeBranchId) ?? branchIds[0];
  }
  return changes;
}

/** As when they add somebody by hand, a manager's people go to the manager's only branch. */
function usualBranches({ viewer, branches }: Workforce, findings: Findings): string[] | null {
  const chosen =
    findings.choices.branchIds?.filter((id) => branches.some((branch) => branch.id === id)) ?? [];
  if (chosen.length > 0 || overseesAll(viewer) || branches.length === 0) return chosen;
  return viewer.member.branchIds.length === 1 ? viewer.member.branchIds : null;
}

function checkRights(
  { row }: Listed,
  changes: PersonChanges,
  before: Member | undefined,
  workforce: Workforce,
): void {
  const { viewer } = workforce;
  const added = changes.branchIds?.filter((id) => !before?.branchIds.includes(id)) ?? [];
  const leftOn = before && workforce.firstLeftOn(before.id);
  if (before && !mayEditPerson(viewer, before)) row.problem('name', say.ownerChangesManagers);
  else if (changes.role && !grantableRoles(viewer).includes(changes.role))
    row.problem('role', say.workersOnly);
  if (!added.every((id) => oversees(viewer, [id]))) row.problem('branch', say.notYourBranch);
  if (leftOn && changes.firstDay && changes.firstDay > leftOn)
    row.problem('firstDay', say.firstDayAfterLeaving);
}

function checkSeats(needed: number, { used, limit }: Seats, findings: Findings): void {
  const free = Math.max(0, limit - used);
  if (needed <= free) return;
  findings.seatsShort = needed - free;
  findings.problem(null, say.seatLimit({ count: needed - free, needed, free }));
}

/** A file adds and changes people. It never removes anybody, and an empty cell never empties a field. */
export function planPeople(cells: Cells, workforce: Workforce, findings: Findings): PeoplePlan {
  const { viewer } = workforce;
  const hasBranches = viewer.organisation.modules.branches;
  const table = readTable(cells, peopleLayout, findings);
  if (table.has('branch') && !hasBranches) findings.note(say.branchesOff);
  const people = readListed(table, findings, {
    branches: hasBranches ? new BranchFinder(workforce.branches, findings) : null,
    mayMakeManagers: hasRole(viewer, 'owner'),
  });
  const branchNames = new Map(workforce.branches.map(({ id, name }) => [id, name]));
  const nameBranches = (ids: readonly string[] = []): string =>
    ids.map((id) => branchNames.get(id)).join(', ');
  const { memberOf, repeats } = new Identities(
    people,
    {
      members: workforce.members.filter((member) => member.account !== 'erased' && maySee(viewer, member)),
      describe: ({ payrollNumber, branchIds, email, phone }) =>
        [payrollNumber, nameBranches(branchIds), email ?? phone].flatMap((fact) => fact || []),
      isUnchanged: (listed, member) => Object.keys(changesTo(member, listed, viewer)).length === 0,
    },
    findings,
  );
  const numbers = new Set(workforce.members.map(({ payrollNumber }) => payrollNumber));
  // No question can offer somebody whom the caller does not see.
  for (const member of workforce.members)
    if (member.payrollNumber && !maySee(viewer, member)) numbers.add(withoutZeros(member.payrollNumber));
  const usual = hasBranches ? usualBranches(workforce, findings) : [];
  const plan: PeoplePlan = { table, fields: [], rows: [], added: [], changed: [] };

  for (const listed of people.filter((each) => !repeats.has(each))) {
    const { row, ...details } = listed;
    const before = memberOf.get(listed);
    const where = { row: row.number, name: listed.displayName };
    let changes: PersonChanges = {};
    if (!before) {
      const branchIds = listed.branchIds.length > 0 ? listed.branchIds : (usual ?? []);
      const person = { ...details, role: listed.role ?? 'worker', branchIds, homeBranchId: branchIds[0] };
      if (!usual && branchIds.length === 0 && !findings.isUnsettled(row.number))
        row.problem('branch', say.needsBranch);
      plan.added.push(person);
      changes = person;
    } else if (before.status === 'active') {
      changes = changesTo(before, listed, viewer);
      if (before.role === 'owner' && listed.role && listed.role !== 'owner')
        findings.note(say.staysOwner(where));
    } else findings.note(say.hasLeft(where));

    const changed = Object.keys(changes).flatMap((key) => FIELD_OF[key as keyof PersonChanges] ?? []);
    if (changed.length > 0) checkRights(listed, changes, before, workforce);
    if (changes.payrollNumber && numbers.has(changes.payrollNumber) && !findings.isUnsettled(row.number))
      row.problem('payrollNumber', say.numberTaken);
    if (before && changed.length > 0) plan.changed.push({ before, changes });

    const after = { ...before, ...changes };
    const isUnsettled = findings.isUnsettled(row.number);
    const shown = (field: PersonField, value?: string | null): string =>
      value || (isUnsettled ? row.text(field) : '');
    const settledAs: ImportRow['outcome'] = !before
      ? 'created'
      : changed.length > 0
        ? 'updated'
        : 'unchanged';
    plan.rows.push({
      row: row.number,
      outcome: isUnsettled ? 'problem' : settledAs,
      values: {
        name: after.displayName ?? '',
        payrollNumber: shown('payrollNumber', after.payrollNumber),
        role: after.role ?? '',
        branch: shown('branch', nameBranches(after.branchIds)),
        email: shown('email', after.email),
        phone: shown('phone', after.phone),
        firstDay: table.has('firstDay') ? shown('firstDay', after.firstDay) : '',
      },
      changed: before ? changed : [],
    });
  }
  checkSeats(plan.added.length, workforce.seats, findings);
  plan.fields = importFields.people.filter((field) => plan.rows.some(({ values }) => values[field]));
  return plan;
}
