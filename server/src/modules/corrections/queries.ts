import { asOf } from '@gig/core/attendance/standing';
import type {
  AttendanceRequest,
  AttendanceRequestDetail,
  AttendanceRequestQuery,
} from '@gig/core/corrections/schemas';
import { notFound } from '@gig/core/errors';
import type { Page } from '@gig/core/fields';
import { hasRole, mayDecideFor, maySee } from '@gig/core/permissions';
import { sql, type SelectQueryBuilder } from 'kysely';
import { countForBadge } from '../../platform/db/counting.ts';
import { readPage } from '../../platform/db/paging.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { readStoredRecord } from '../attendance/index.ts';
import { listShifts } from '../calendar/index.ts';
import { readVisibleMember, visiblePerson } from '../people/index.ts';

type Requests<Selected = object> = SelectQueryBuilder<Tables, 'attendanceRequests', Selected>;

export function requestsOf(db: Db, memberId: string): Requests {
  return db.selectFrom('attendanceRequests').where('memberId', '=', memberId);
}

/** Seen by those who see its record. The branch that a missed shift names opens it to nobody. */
export function visibleRequests({ db, caller }: Reading): Requests {
  const ofVisibleRecord = db
    .selectFrom('attendance')
    .select('attendance.id')
    .where('attendance.id', '=', sql.ref<string>('attendanceRequests.recordId'))
    .where(visiblePerson(caller, 'attendance.memberId', 'attendance.branchId'));
  return db
    .selectFrom('attendanceRequests')
    .where('attendanceRequests.orgId', '=', caller.organisation.id)
    .where(({ or, exists }) =>
      or([visiblePerson(caller, 'attendanceRequests.memberId'), exists(ofVisibleRecord)]),
    );
}

export function withNames(requests: Requests): Requests<AttendanceRequest> {
  return requests
    .select(['id', 'memberId', 'recordId', 'branchId', 'day', 'timeZone', 'inAt', 'outAt', 'reason'])
    .select(['status', 'createdAt', 'reviewerId', 'comment', 'decidedAt'])
    .select([
      sql<string>`(select "displayName" from members where members.id = "memberId")`.as('displayName'),
      sql<string | null>`(select "displayName" from members where members.id = "reviewerId")`.as(
        'reviewerName',
      ),
    ]);
}

function selectRequests(
  reading: Reading,
  { memberId, status, only }: Partial<AttendanceRequestQuery>,
): Requests {
  let requests = visibleRequests(reading);
  if (memberId) requests = requests.where('memberId', '=', memberId);
  if (status) requests = requests.where('status', '=', status);
  if (only && !hasRole(reading.caller, 'owner'))
    requests = requests.where('memberId', '!=', reading.caller.member.id);
  return requests;
}

export function listRequests(
  reading: Reading,
  query: AttendanceRequestQuery,
): Promise<Page<AttendanceRequest>> {
  const direction = query.status === 'pending' ? 'asc' : 'desc';
  return readPage(withNames(selectRequests(reading, query)), query, { by: ['createdAt', 'id'], direction });
}

export function countToDecide(reading: Reading): Promise<number> {
  return countForBadge(reading.db, selectRequests(reading, { status: 'pending', only: 'decidable' }));
}

export function readRequest(reading: Reading, id: string): Promise<AttendanceRequest> {
  return withNames(visibleRequests(reading)).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export async function readRequestDetail(reading: Reading, id: string): Promise<AttendanceRequestDetail> {
  const { db, caller, now } = reading;
  const request = await readRequest(reading, id);
  const { memberId, recordId, day } = request;
  const record = recordId ? asOf(await readStoredRecord(reading, recordId), now) : null;
  const person = await readVisibleMember(reading, memberId, record?.branchId);
  const shifts = await listShifts(db, person.orgId, { from: day, to: day, memberIds: [memberId] });
  return {
    ...request,
    record,
    shifts: shifts.filter(({ branchId }) => maySee(caller, person, branchId)),
    mayDecide: mayDecideFor(caller, person, record?.branchId),
  };
}
