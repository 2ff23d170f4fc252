// Each covers one query of the report, in the order of its grouping, so that no table is read and nothing is sorted.
export default `
create index attendance_for_reports on attendance ("memberId", day, "branchId", late) where voided = 0;
create index attendance_without_end on attendance ("memberId", day, "branchId") where "outAt" is null;
create index approved_time_for_reports on "timeEntries" ("memberId", day, "branchId", minutes) where status = 'approved';
create index unapproved_time_for_reports on "timeEntries" ("memberId", day, "branchId", minutes, status, "weekStart")
  where status != 'approved';
create index tasks_for_reports on tasks ("orgId", "branchId", status, "createdAt", "finishedAt", "dueAt", id);
`;
