export default `
create index branch_tasks_in_order on tasks ("orgId", coalesce("branchId", ''), "sortKey", id);
create index unassigned_unfinished_tasks on tasks ("orgId", unassigned, "finishedAt", "sortKey", id, "branchId")
  where unassigned = 1 and "finishedAt" is null;
create index rounds_by_due on tasks ("seriesId", status, "dueAt") where "seriesId" is not null;

drop index members_by_home;
create index members_by_home on members ("homeBranchId", "orgId", id);
`;
