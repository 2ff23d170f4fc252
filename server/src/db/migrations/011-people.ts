// Somebody in several branches is at home in the one where they have checked in most.
export default `
alter table members add column "homeBranchId" text;
update members set "homeBranchId" = (select min("branchId") from "memberBranches" where "memberId" = members.id);
update members set "homeBranchId" = (
  select placed."branchId" from "memberBranches" as placed where placed."memberId" = members.id
  order by (
    select count(*) from attendance
    where attendance."memberId" = placed."memberId" and attendance."branchId" || '' = placed."branchId"
  ) desc, placed."branchId"
  limit 1
) where (select count(*) from "memberBranches" where "memberId" = members.id) > 1;
create index members_by_home on members ("homeBranchId", id);
create index members_owners on members ("orgId", role, id) where role = 'owner';
`;
