// The files whose exports name the schemas of `/openapi.json`: `attendanceRecord` is `AttendanceRecord` there, and
// `AttendanceRecordInput` where it is sent. The app does not import this, so the names add nothing to its size.

export * as accounts from './accounts/schemas.ts';
export * as attendance from './attendance/schemas.ts';
export * as attendanceHome from './attendance/home.ts';
export * as attendanceLog from './attendance/log.ts';
export * as attendanceRota from './attendance/placing.ts';
export * as attendanceStates from './attendance/shiftStates.ts';
export * as branches from './branches/schemas.ts';
export * as corrections from './corrections/schemas.ts';
export * as calendar from './calendar/workSchedule.ts';
export * as cover from './cover/schemas.ts';
export * as coverHome from './cover/home.ts';
export * as coverRequests from './cover/requests.ts';
export * as deletion from './deletion/schemas.ts';
export * as home from './home/routes.ts';
export * as imports from './imports/schemas.ts';
export * as leave from './leave/schemas.ts';
export * as leaveAllowances from './leave/allowances.ts';
export * as leaveHome from './leave/home.ts';
export * as notices from './notices/schemas.ts';
export * as orgs from './orgs/schemas.ts';
export * as pay from './pay/schemas.ts';
export * as payFiles from './pay/fileSchemas.ts';
export * as payHome from './pay/home.ts';
export * as paySettings from './orgs/paySettings.ts';
export * as people from './people/schemas.ts';
export * as reports from './reports/schemas.ts';
export * as restores from './restores/lostWrites.ts';
export * as schedule from './schedule/schemas.ts';
export * as shifts from './calendar/shifts.ts';
export * as tasks from './tasks/schemas.ts';
export * as tasksHome from './tasks/home.ts';
export * as taskSeries from './tasks/series.ts';
export * as time from './time/schemas.ts';
export * as timeHome from './time/home.ts';
export * as wording from './wording.ts';
