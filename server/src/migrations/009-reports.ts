// Each covers one query of the report. A check-in or a check-out touches none of them.
export default `
create index attendance_without_check_out on attendance ("orgId", day, "memberId", "branchId")
  where "outAt" is null and voided = 0 and flags like '%no_checkout%';
create index approved_time_for_reports on "timeEntries" ("memberId", day, "branchId", minutes) where status = 'approved';
create index unapproved_time_for_reports on "timeEntries" ("memberId", day, "branchId", minutes, status, "weekStart")
  where status != 'approved';
`;
