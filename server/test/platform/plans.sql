-- A SIGN-IN

select "organisations".*, "members"."id" as "memberId", "members"."userId", "displayName", "role", "status", "payrollNumber", "homeBranchId", (select string_agg("branchId", ',')
from "memberBranches"
where "memberId" = members.id) as "branchList", case when unplaced = 1 and role != 'owner' and not exists (select 1
from branches as branch
where branch."orgId" = "members"."orgId" and branch.archived = 0) then 1 else 0 end as "overseenByAll"
from "sessions"
inner join "members" on "members"."userId" = "sessions"."userId"
inner join "organisations" on "organisations"."id" = "members"."orgId"
where "tokenHash" = +? and "expiresAt" > +? and "members"."orgId" = +?
  -- SEARCH sessions USING INDEX sqlite_autoindex_sessions_1 (tokenHash=?)
  -- SEARCH members USING INDEX sqlite_autoindex_members_3 (userId=? AND orgId=?)
  -- SEARCH organisations USING INDEX sqlite_autoindex_organisations_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH memberBranches USING COVERING INDEX sqlite_autoindex_memberBranches_1 (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branch USING INDEX sqlite_autoindex_branches_2 (orgId=?)

select "kind"
from "mutedNotices"
where "memberId" = +?
  -- SEARCH mutedNotices USING COVERING INDEX sqlite_autoindex_mutedNotices_1 (memberId=?)

-- A WORKER’S HOME

select 'shift' as kind, id, "branchId", day, start as first, "end" as last, null as detail
from shifts
where "memberId" = +? and day between +? and +? and published = 1
union all select 'pattern', id, "branchId", "fromDate", "timeZone", "toDate", cycle
from "shiftPatterns"
where "shiftPatterns"."memberId" = +? and "fromDate" <= +? and coalesce("toDate", +?) >= +?
union all select 'gap', "patternId", null, day, null, null, null
from "patternGaps"
where "patternId" in (select id
from "shiftPatterns"
where "shiftPatterns"."memberId" = +? and "fromDate" <= +? and coalesce("toDate", +?) >= +?) and day between +? and +?
union all select 'replaced', null, null, day, null, null, null
from "replacedShifts"
where "orgId" = +? and "memberId" = +? and day between +? and +?
union all select 'week', "memberId", null, "fromDate", null, null, weekdays
from "workWeeks"
where "orgId" = +? and coalesce("memberId", '') in ('', +?)
union all select 'leave', null, null, "startDate", null, "endDate", case when "halfDay" = 1 then coalesce("halfDayPart", 'either') else 'whole' end
from "leaveRequests"
where "memberId" = +? and "orgId" = +? and status = 'approved' and "endDate" >= +? and "startDate" <= +?
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH shifts USING INDEX shifts_by_member (memberId=? AND day>? AND day<?)
  -- UNION ALL
  -- SEARCH shiftPatterns USING INDEX patterns_by_member (memberId=? AND fromDate<?)
  -- UNION ALL
  -- SEARCH patternGaps USING COVERING INDEX sqlite_autoindex_patternGaps_1 (patternId=? AND day>? AND day<?)
  -- LIST SUBQUERY 3
  -- SEARCH shiftPatterns USING INDEX patterns_by_member (memberId=? AND fromDate<?)
  -- UNION ALL
  -- SEARCH replacedShifts USING COVERING INDEX sqlite_autoindex_replacedShifts_1 (orgId=? AND memberId=? AND day>? AND day<?)
  -- UNION ALL
  -- SEARCH workWeeks USING INDEX one_work_week (orgId=? AND <expr>=?)
  -- UNION ALL
  -- SEARCH leaveRequests USING INDEX leave_by_member (memberId=? AND orgId=? AND status=? AND endDate>?)

select "notices"."id"
from "notices"
where "notices"."memberId" = +? and (exists (select "leaveRequests"."id"
from "leaveRequests"
where ("leaveRequests"."id" = notices."subjectId" and notices.kind like 'leave.%') and "leaveRequests"."memberId" = +?) or exists (select "attendance"."id"
from "attendance"
where ("attendance"."id" = notices."subjectId" and notices.kind like 'attendance.%')) or exists (select "scheduleChanges"."id"
from "scheduleChanges"
where ("scheduleChanges"."id" = notices."subjectId" and notices.kind like 'schedule.%')) or exists (select "attendanceRequests"."id"
from "attendanceRequests"
where "attendanceRequests"."orgId" = +? and ("attendanceRequests"."memberId" = +? or exists (select "attendance"."id"
from "attendance"
where "attendance"."id" = "attendanceRequests"."recordId" and "attendance"."memberId" = +?)) and ("attendanceRequests"."id" = notices."subjectId" and notices.kind like 'correction.%')) or exists (select "missedStarts"."id"
from "missedStarts"
where ("missedStarts"."id" = notices."subjectId" and notices.kind like 'cover.%') and false and "missedStarts"."memberId" = +?
union all select "shiftRequests"."id"
from "shiftRequests"
where ("shiftRequests"."id" = notices."subjectId" and notices.kind like 'cover.%') and "shiftRequests"."memberId" = +?) or exists (select "tasks"."id"
from "tasks"
where ("tasks"."id" = notices."subjectId" and notices.kind like 'task.%') and (notices.kind = 'task.unassigned' or (tasks."reportedBy" = +? or exists (select 1
from "taskAssignees"
where "taskId" = tasks.id and "memberId" = +?)))) or exists (select "deletionRequests"."id"
from "deletionRequests"
where ("deletionRequests"."id" = notices."subjectId" and notices.kind like 'deletion.%') and "scope" = +?)) and "notices"."readAt" is null limit +?
  -- SEARCH notices USING INDEX notices_unread (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH leaveRequests USING INDEX sqlite_autoindex_leaveRequests_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH attendance USING COVERING INDEX sqlite_autoindex_attendance_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 3
  -- SEARCH scheduleChanges USING COVERING INDEX sqlite_autoindex_scheduleChanges_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 5
  -- SEARCH attendanceRequests USING INDEX sqlite_autoindex_attendanceRequests_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 4
  -- SEARCH attendance USING INDEX sqlite_autoindex_attendance_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 7
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH missedStarts USING INDEX sqlite_autoindex_missedStarts_1 (id=?)
  -- UNION ALL
  -- SEARCH shiftRequests USING INDEX sqlite_autoindex_shiftRequests_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 9
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 8
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=? AND memberId=?)
  -- CORRELATED SCALAR SUBQUERY 10
  -- SEARCH deletionRequests USING INDEX sqlite_autoindex_deletionRequests_1 (id=?)

select "startDate", "endDate", "status"
from "leaveRequests"
where "orgId" = +? and "leaveRequests"."memberId" = +? and "status" = +? and "memberId" = +?
order by "startDate"
  -- SEARCH leaveRequests USING COVERING INDEX leave_by_member (memberId=? AND orgId=? AND status=?)
  -- USE TEMP B-TREE FOR ORDER BY

select "attendance".*, (select "displayName"
from members
where members.id = attendance."memberId") as "displayName", (select name
from branches
where branches.id = attendance."branchId") as "branchName"
from "attendance"
where "attendance"."memberId" = +? and "voided" = +?
order by "inAt" desc limit +?
  -- SEARCH attendance USING INDEX attendance_by_member (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?)

select "id", "name", "lat", "lng", "radiusM", "shiftStart", "timeZone"
from "branches"
where "orgId" = +? and "archived" = +?
order by id in (select "branchId"
from "memberBranches"
where "memberId" = +?) desc, "id" limit +?
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_2 (orgId=?)
  -- LIST SUBQUERY 1
  -- SEARCH memberBranches USING COVERING INDEX sqlite_autoindex_memberBranches_1 (memberId=?)
  -- CREATE BLOOM FILTER
  -- USE TEMP B-TREE FOR ORDER BY

select distinct "day"
from "attendance"
where "attendance"."memberId" = +? and "inAt" >= +? and "day" >= +? and "voided" = +?
  -- SEARCH attendance USING INDEX attendance_by_member (memberId=? AND inAt>?)
  -- USE TEMP B-TREE FOR DISTINCT

select "id", "name", "timeZone", "archived"
from "branches"
where "orgId" = +?
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_2 (orgId=?)

select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where "id" in (select "taskId"
from "taskAssignees"
where "memberId" = +? and "unfinishedKey" is not null and ("unfinishedKey" <= +? or length("unfinishedKey") = 2)
order by "unfinishedKey", "taskId" limit +?)
order by "sortKey", "id"
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- LIST SUBQUERY 2
  -- SEARCH taskAssignees USING COVERING INDEX unfinished_by_assignee (memberId=? AND unfinishedKey>?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)
  -- USE TEMP B-TREE FOR ORDER BY

select *, (select title
from tasks
where tasks.id = "taskId") as "taskTitle"
from "timeEntries"
where ("timeEntries"."orgId" = +? and "timeEntries"."memberId" = +?) and "memberId" = +? and "weekStart" = +?
  -- SEARCH timeEntries USING INDEX time_by_week (memberId=? AND weekStart=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)

select *, (select title
from tasks
where tasks.id = "taskId") as "taskTitle"
from "timeEntries"
where "memberId" = +? and "end" is null
  -- SEARCH timeEntries USING INDEX one_running_timer (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)

select "weekStart", sum(case when status = 'rejected' then 1 else held end) as "faults"
from "timeEntries"
where "memberId" = +? and status in ('draft', 'rejected') and "end" is not null
group by "weekStart"
order by "weekStart" desc
  -- SEARCH timeEntries USING INDEX time_unsubmitted (memberId=?)

select "requestedAt"
from "deletionRequests"
where "orgId" = +?
  -- SEARCH deletionRequests USING INDEX one_request_for_an_organisation (orgId=?)

select "memberId", "fromDay", "toDay"
from "memberSpells"
where "orgId" = +? and "memberId" in (+?)
  -- SEARCH memberSpells USING COVERING INDEX spells_by_member (orgId=? AND memberId=?)

select "id", "name"
from "branches"
where "id" in (+?, …)
union all select "id", "displayName" as "name"
from "members"
where "id" in (+?, …)
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?)
  -- UNION ALL
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)

select "memberId", "day", "formerBranchId"
from "homeChanges"
where "orgId" = +? and "day" > +? and "memberId" in (+?)
order by "memberId", "day"
  -- SEARCH homeChanges USING INDEX sqlite_autoindex_homeChanges_1 (orgId=? AND memberId=? AND day>?)

select "id", "timeZone", "address"
from "branches"
where "id" in (+?)
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?)

select "id", "homeBranchId"
from "members"
where "orgId" = +? and "id" in (+?)
  -- SEARCH members USING INDEX sqlite_autoindex_members_2 (orgId=? AND id=?)

select count(*) as count
from (select 1 as "found"
from "taskAssignees"
where "memberId" = +? and "unfinishedKey" is not null and ("unfinishedKey" <= +? or length("unfinishedKey") = 2) limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH taskAssignees USING COVERING INDEX unfinished_by_assignee (memberId=? AND unfinishedKey>?)
  -- SCAN counted

select "memberId", "fromDate", "homeBranchId"
from "plannedMoves"
where "orgId" = +?
  -- SEARCH plannedMoves USING INDEX sqlite_autoindex_plannedMoves_1 (orgId=?)

select "memberId", "fromDate", "weekdays"
from "workWeeks"
where "orgId" = +? and coalesce("memberId", '') in (+?, …)
  -- SEARCH workWeeks USING INDEX one_work_week (orgId=? AND <expr>=?)

select *
from "holidays"
where "orgId" = +? and "date" >= +? and "date" <= +?
order by "date"
  -- SEARCH holidays USING INDEX holidays_by_date (orgId=? AND date>? AND date<?)

select *
from "shiftPatterns"
where "orgId" = +? and "fromDate" <= +? and ("toDate" is null or "toDate" >= +?) and "memberId" in (+?)
  -- SEARCH shiftPatterns USING INDEX patterns_by_member (memberId=? AND fromDate<?)

select "patternId", "day"
from "patternGaps"
where "orgId" = +? and "day" >= +? and "day" <= +? and "patternId" in (select "id"
from "shiftPatterns"
where "orgId" = +? and "fromDate" <= +? and ("toDate" is null or "toDate" >= +?) and "memberId" in (+?))
  -- SEARCH patternGaps USING COVERING INDEX gaps_by_day (orgId=? AND day>? AND day<?)
  -- LIST SUBQUERY 1
  -- SEARCH shiftPatterns USING INDEX patterns_by_member (memberId=? AND fromDate<?)
  -- CREATE BLOOM FILTER

select "memberId", "day"
from "replacedShifts"
where "orgId" = +? and "day" >= +? and "day" <= +? and "memberId" in (+?)
  -- SEARCH replacedShifts USING COVERING INDEX sqlite_autoindex_replacedShifts_1 (orgId=? AND memberId=? AND day>? AND day<?)

select *
from "shifts"
where "orgId" = +? and "day" >= +? and "day" <= +? and "memberId" in (+?) and "published" = +?
  -- SEARCH shifts USING INDEX shifts_by_member (memberId=? AND day>? AND day<?)

select "id", "shiftStart", "timeZone"
from "branches"
where "orgId" = +?
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_2 (orgId=?)

select "id", "memberId", "branchId", "day", "shiftId", "dueUntil", "inAt", "outAt", "status", "late"
from "attendance"
where "voided" = +? and (("day" || '') >= +? or "outAt" is null or "outAt" > +?) and "memberId" in (+?) and "inAt" > +? and "inAt" < +? and ("day" || '') between +? and +? and ("orgId" || '') = +?
  -- SEARCH attendance USING INDEX attendance_by_member (memberId=? AND inAt>? AND inAt<?)

select "memberId", "startDate", "endDate", "halfDay", "halfDayPart"
from "leaveRequests"
where "orgId" = +? and "status" = +? and likelihood("endDate" >= +?, 0.125) and likelihood("startDate" <= +?, 0.95) and "memberId" in (+?)
  -- SEARCH leaveRequests USING INDEX leave_by_member (memberId=? AND orgId=? AND status=? AND endDate>?)

-- A MANAGER’S HOME

select count(*) as "count"
from "branches"
where "orgId" = +? and "archived" = +? and ("branches"."id" is null or "branches"."id" in (+?))
  -- MULTI-INDEX OR
  -- INDEX 1
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_2 (orgId=? AND id=?)
  -- INDEX 2
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_2 (orgId=? AND id=?)

select "notices"."id"
from "notices"
where "notices"."memberId" = +? and (exists (select "leaveRequests"."id"
from "leaveRequests"
where ("leaveRequests"."id" = notices."subjectId" and notices.kind like 'leave.%') and ("leaveRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "leaveRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner'))) or exists (select "attendance"."id"
from "attendance"
where ("attendance"."id" = notices."subjectId" and notices.kind like 'attendance.%')) or exists (select "scheduleChanges"."id"
from "scheduleChanges"
where ("scheduleChanges"."id" = notices."subjectId" and notices.kind like 'schedule.%')) or exists (select "attendanceRequests"."id"
from "attendanceRequests"
where "attendanceRequests"."orgId" = +? and (("attendanceRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "attendanceRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) or exists (select "attendance"."id"
from "attendance"
where "attendance"."id" = "attendanceRequests"."recordId" and (("attendance"."branchId" in (+?) or "attendance"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "attendance"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')))) and ("attendanceRequests"."id" = notices."subjectId" and notices.kind like 'correction.%')) or exists (select "missedStarts"."id"
from "missedStarts"
where ("missedStarts"."id" = notices."subjectId" and notices.kind like 'cover.%') and ("missedStarts"."branchId" is null or "missedStarts"."branchId" in (+?)) and (("missedStarts"."branchId" in (+?) or "missedStarts"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "missedStarts"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner'))
union all select "shiftRequests"."id"
from "shiftRequests"
where ("shiftRequests"."id" = notices."subjectId" and notices.kind like 'cover.%') and ("shiftRequests"."memberId" = +? or (("shiftRequests"."branchId" is null or "shiftRequests"."branchId" in (+?)) and (("shiftRequests"."branchId" in (+?) or "shiftRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "shiftRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and ("shiftRequests"."holderId" is null or "shiftRequests"."holderId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner'))))) or exists (select "tasks"."id"
from "tasks"
where ("tasks"."id" = notices."subjectId" and notices.kind like 'task.%') and (notices.kind = 'task.unassigned' or (("tasks"."branchId" is null or "tasks"."branchId" in (+?)) or (tasks."reportedBy" = +? or exists (select 1
from "taskAssignees"
where "taskId" = tasks.id and "memberId" = +?))))) or exists (select "deletionRequests"."id"
from "deletionRequests"
where ("deletionRequests"."id" = notices."subjectId" and notices.kind like 'deletion.%') and "scope" = +?)) and "notices"."readAt" is null limit +?
  -- SEARCH notices USING INDEX notices_unread (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 4
  -- SEARCH leaveRequests USING INDEX sqlite_autoindex_leaveRequests_1 (id=?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 5
  -- SEARCH attendance USING COVERING INDEX sqlite_autoindex_attendance_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 6
  -- SEARCH scheduleChanges USING COVERING INDEX sqlite_autoindex_scheduleChanges_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 14
  -- SEARCH attendanceRequests USING INDEX sqlite_autoindex_attendanceRequests_1 (id=?)
  -- LIST SUBQUERY 8
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 9
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 13
  -- SEARCH attendance USING INDEX sqlite_autoindex_attendance_1 (id=?)
  -- LIST SUBQUERY 11
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 12
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 23
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH missedStarts USING INDEX sqlite_autoindex_missedStarts_1 (id=?)
  -- LIST SUBQUERY 16
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 17
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SEARCH shiftRequests USING INDEX sqlite_autoindex_shiftRequests_1 (id=?)
  -- LIST SUBQUERY 20
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 21
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 22
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 25
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 24
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=? AND memberId=?)
  -- CORRELATED SCALAR SUBQUERY 26
  -- SEARCH deletionRequests USING INDEX sqlite_autoindex_deletionRequests_1 (id=?)

select "startDate", "endDate", "status"
from "leaveRequests"
where "orgId" = +? and ("leaveRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "leaveRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and "status" = +? and "memberId" = +?
order by "startDate"
  -- SEARCH leaveRequests USING COVERING INDEX leave_by_member (memberId=? AND orgId=? AND status=?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- USE TEMP B-TREE FOR ORDER BY

select count(*) as "count"
from "attendance"
where "attendance"."orgId" = +? and (("attendance"."branchId" in (+?) or "attendance"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "attendance"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and (attendance.status = 'open' and attendance."inAt" >= +?)
  -- SEARCH attendance USING COVERING INDEX open_records (orgId=? AND inAt>?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER

select "attendance".*, (select "displayName"
from members
where members.id = attendance."memberId") as "displayName", (select name
from branches
where branches.id = attendance."branchId") as "branchName"
from "attendance"
where "attendance"."orgId" = +? and (("attendance"."branchId" in (+?) or "attendance"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "attendance"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and (attendance.status = 'open' and attendance."inAt" >= +?)
order by "inAt" desc limit +?
  -- SEARCH attendance USING INDEX open_records (orgId=? AND inAt>?)
  -- LIST SUBQUERY 4
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 5
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?)

select count(*) as count
from (select 1 as "found"
from "attendance"
where "attendance"."orgId" = +? and (("attendance"."branchId" in (+?) or "attendance"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "attendance"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and ((attendance."needsReview" = 1 or (attendance.status = 'open' and attendance."inAt" < +?)) and attendance."memberId" != +?) and "day" >= +? limit +?) as counted
  -- CO-ROUTINE counted
  -- MULTI-INDEX OR
  -- INDEX 1
  -- SEARCH attendance USING INDEX attendance_to_review (orgId=? AND day>?)
  -- INDEX 2
  -- SEARCH attendance USING COVERING INDEX open_records (orgId=? AND inAt<?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- SCAN counted

select count(*) as count
from (select 1 as "found"
from "attendanceRequests"
where "attendanceRequests"."orgId" = +? and (("attendanceRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "attendanceRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) or exists (select "attendance"."id"
from "attendance"
where "attendance"."id" = "attendanceRequests"."recordId" and (("attendance"."branchId" in (+?) or "attendance"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "attendance"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')))) and "status" = +? and "memberId" != +? limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH attendanceRequests USING INDEX requests_by_status (orgId=? AND status=?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 7
  -- SEARCH attendance USING INDEX sqlite_autoindex_attendance_1 (id=?)
  -- LIST SUBQUERY 5
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 6
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- SCAN counted

select *, (select title
from tasks
where tasks.id = "taskId") as "taskTitle"
from "timeEntries"
where ("timeEntries"."orgId" = +? and (("timeEntries"."branchId" in (+?) or "timeEntries"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "timeEntries"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner'))) and "memberId" = +? and "weekStart" = +?
  -- SEARCH timeEntries USING INDEX time_by_week (memberId=? AND weekStart=?)
  -- LIST SUBQUERY 4
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 3
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)

select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where tasks."orgId" = +? and coalesce(tasks."branchId", '') in (+?) and tasks."finishedAt" is null and ("tasks"."dueAt" || '') < +? and tasks."sortKey" < +?
order by "finishedAt", "sortKey", "id" limit +?
  -- SEARCH tasks USING INDEX unfinished_by_branch (orgId=? AND <expr>=? AND finishedAt=? AND sortKey<?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)

select count(*) as count
from (select 1 as "found"
from (select "weekStart", "memberId"
from "timeEntries"
where status = 'submitted' and "memberId" != +? and ("timeEntries"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "timeEntries"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner'))
union select "weekStart", "memberId"
from "timeEntries"
where status = 'submitted' and "memberId" != +? and "timeEntries"."branchId" in (+?) and "timeEntries"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) as "weeks" limit +?) as counted
  -- CO-ROUTINE counted
  -- CO-ROUTINE weeks
  -- MERGE (UNION)
  -- LEFT
  -- SEARCH timeEntries USING COVERING INDEX time_to_approve_by_member (memberId=?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- USE TEMP B-TREE FOR ORDER BY
  -- RIGHT
  -- SEARCH timeEntries USING COVERING INDEX time_to_approve_by_branch (branchId=?)
  -- LIST SUBQUERY 5
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- SCAN weeks
  -- SCAN counted

select "startDate", "endDate", "status"
from "leaveRequests"
where "orgId" = +? and ("leaveRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "leaveRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and "status" = +? and "memberId" = +? and likelihood("endDate" >= +?, 0.125)
order by "startDate"
  -- SEARCH leaveRequests USING COVERING INDEX leave_by_member (memberId=? AND orgId=? AND status=? AND endDate>?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- USE TEMP B-TREE FOR ORDER BY

select "id", "memberId", (select "displayName"
from members
where members.id = "leaveRequests"."memberId") as "displayName", "startDate", "endDate", "halfDay", "halfDayPart", "status", "type", "createdAt", case when not exists (select 1
from "memberSpells" as employment
where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId" and employment."toDay" < "leaveRequests"."endDate") then 0 else 1 end as "hasLeft"
from "leaveRequests"
where "orgId" = +? and ("leaveRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "leaveRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and likelihood("endDate" >= +?, 0.125) and likelihood("startDate" <= +?, 0.95) and "status" in (+?) limit +?
  -- SEARCH leaveRequests USING INDEX leave_by_member (memberId=? AND orgId=? AND status=? AND endDate>?)
  -- LIST SUBQUERY 4
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- LIST SUBQUERY 5
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH employment USING COVERING INDEX spells_by_member (orgId=? AND memberId=? AND toDay<?)

select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where ("tasks"."orgId" || '') = +? and tasks.id in (select "taskId"
from "taskAssignees"
where "memberId" = +? and "unfinishedKey" is not null
union all select id
from tasks as reported
where "reportedBy" = +? and "finishedAt" is null) and not coalesce(tasks."branchId", '') in (+?, …) and tasks."finishedAt" is null and ("tasks"."dueAt" || '') < +? and tasks."sortKey" < +?
order by "finishedAt", "sortKey", "id" limit +?
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- LIST SUBQUERY 3
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH taskAssignees USING COVERING INDEX unfinished_by_assignee (memberId=? AND unfinishedKey>?)
  -- UNION ALL
  -- SEARCH reported USING COVERING INDEX problems_by_reporter (reportedBy=? AND finishedAt=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)
  -- USE TEMP B-TREE FOR LAST 2 TERMS OF ORDER BY

select "id", "memberId", (select "displayName"
from members
where members.id = "leaveRequests"."memberId") as "displayName", "startDate", "endDate", "halfDay", "halfDayPart", "status", "type", "createdAt", case when not exists (select 1
from "memberSpells" as employment
where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId" and employment."toDay" < "leaveRequests"."endDate") then 0 else 1 end as "hasLeft"
from "leaveRequests"
where "orgId" = +? and ("leaveRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?
union all select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner' and boss."homeBranchId" is null) and true) and "status" = +? and likelihood("endDate" >= +?, 0.125) and likelihood("startDate" <= +?, 0.95) and not ("leaveRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "leaveRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) limit +?
  -- SEARCH leaveRequests USING INDEX leave_by_member (memberId=? AND orgId=? AND status=? AND endDate>?)
  -- LIST SUBQUERY 5
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- UNION ALL
  -- SEARCH boss USING INDEX members_owners (orgId=? AND role=?)
  -- LIST SUBQUERY 7
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 8
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH employment USING COVERING INDEX spells_by_member (orgId=? AND memberId=? AND toDay<?)

select count(*) as count
from (select 1 as "found"
from "leaveRequests"
where "orgId" = +? and ("leaveRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "leaveRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and "status" = +? and "memberId" != +? limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH leaveRequests USING COVERING INDEX leave_by_member (memberId=? AND orgId=? AND status=?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- SCAN counted

select count(*) as count
from (select 1 as "found"
from (select "orgId"
from "tasks"
where tasks."orgId" = +? and coalesce(tasks."branchId", '') in (+?) and tasks."finishedAt" is null and ("tasks"."dueAt" || '') < +? and tasks."sortKey" < +?
union all select "orgId"
from "tasks"
where tasks."orgId" = +? and coalesce(tasks."branchId", '') in (+?) and tasks."finishedAt" is null and ("tasks"."dueAt" || '') < +? and tasks."sortKey" < +?
union all select "orgId"
from "tasks"
where ("tasks"."orgId" || '') = +? and tasks.id in (select "taskId"
from "taskAssignees"
where "memberId" = +? and "unfinishedKey" is not null
union all select id
from tasks as reported
where "reportedBy" = +? and "finishedAt" is null) and not coalesce(tasks."branchId", '') in (+?, …) and tasks."finishedAt" is null and ("tasks"."dueAt" || '') < +? and tasks."sortKey" < +?) as "tasks" limit +?) as counted
  -- CO-ROUTINE counted
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH tasks USING COVERING INDEX unfinished_by_branch (orgId=? AND <expr>=? AND finishedAt=? AND sortKey<?)
  -- UNION ALL
  -- SEARCH tasks USING COVERING INDEX unfinished_by_branch (orgId=? AND <expr>=? AND finishedAt=? AND sortKey<?)
  -- UNION ALL
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- LIST SUBQUERY 4
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH taskAssignees USING COVERING INDEX unfinished_by_assignee (memberId=? AND unfinishedKey>?)
  -- UNION ALL
  -- SEARCH reported USING COVERING INDEX problems_by_reporter (reportedBy=? AND finishedAt=?)
  -- SCAN counted

select count(*) as count
from (select 1 as "found"
from (select "orgId"
from "tasks"
where tasks."orgId" = +? and coalesce(tasks."branchId", '') in (+?) and tasks.status = +?
union all select "orgId"
from "tasks"
where tasks."orgId" = +? and coalesce(tasks."branchId", '') in (+?) and tasks.status = +?
union all select "orgId"
from "tasks"
where ("tasks"."orgId" || '') = +? and tasks.id in (select "taskId"
from "taskAssignees"
where "memberId" = +? and "unfinishedKey" is not null
union all select id
from tasks as reported
where "reportedBy" = +? and "finishedAt" is null) and not coalesce(tasks."branchId", '') in (+?, …) and tasks.status = +?) as "tasks" limit +?) as counted
  -- CO-ROUTINE counted
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH tasks USING COVERING INDEX tasks_by_branch_and_due (orgId=? AND <expr>=? AND status=?)
  -- UNION ALL
  -- SEARCH tasks USING COVERING INDEX tasks_by_branch_and_due (orgId=? AND <expr>=? AND status=?)
  -- UNION ALL
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- LIST SUBQUERY 4
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH taskAssignees USING COVERING INDEX unfinished_by_assignee (memberId=? AND unfinishedKey>?)
  -- UNION ALL
  -- SEARCH reported USING COVERING INDEX problems_by_reporter (reportedBy=? AND finishedAt=?)
  -- SCAN counted

select count(*) as count
from (select 1 as "found"
from (select "orgId"
from "tasks"
where tasks."orgId" = +? and coalesce(tasks."branchId", '') in (+?) and tasks.unassigned = 1 and tasks.status = +? and tasks."reportedBy" is not null
union all select "orgId"
from "tasks"
where tasks."orgId" = +? and coalesce(tasks."branchId", '') in (+?) and tasks.unassigned = 1 and tasks.status = +? and tasks."reportedBy" is not null
union all select "orgId"
from "tasks"
where ("tasks"."orgId" || '') = +? and tasks.id in (select "taskId"
from "taskAssignees"
where "memberId" = +? and "unfinishedKey" is not null
union all select id
from tasks as reported
where "reportedBy" = +? and "finishedAt" is null) and not coalesce(tasks."branchId", '') in (+?, …) and tasks.unassigned = 1 and tasks.status = +? and tasks."reportedBy" is not null) as "tasks" limit +?) as counted
  -- CO-ROUTINE counted
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH tasks USING INDEX unassigned_tasks (orgId=? AND unassigned=? AND status=?)
  -- UNION ALL
  -- SEARCH tasks USING INDEX unassigned_tasks (orgId=? AND unassigned=? AND status=?)
  -- UNION ALL
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- LIST SUBQUERY 4
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH taskAssignees USING COVERING INDEX unfinished_by_assignee (memberId=? AND unfinishedKey>?)
  -- UNION ALL
  -- SEARCH reported USING COVERING INDEX problems_by_reporter (reportedBy=? AND finishedAt=?)
  -- SCAN counted

select "id", "role"
from "members"
where "orgId" = +? and "id" in (+?)
  -- SEARCH members USING INDEX sqlite_autoindex_members_2 (orgId=? AND id=?)

select "memberId", "day", "formerRole"
from "roleChanges"
where "orgId" = +? and "day" > +?
order by "day"
  -- SEARCH roleChanges USING INDEX sqlite_autoindex_roleChanges_1 (orgId=?)
  -- USE TEMP B-TREE FOR ORDER BY

select count(*) as count
from (select 1 as "found"
from "shiftRequests"
where "orgId" = +? and ("shiftRequests"."memberId" = +? or (("shiftRequests"."branchId" is null or "shiftRequests"."branchId" in (+?)) and (("shiftRequests"."branchId" in (+?) or "shiftRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "shiftRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and ("shiftRequests"."holderId" is null or "shiftRequests"."holderId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')))) and "shiftRequests".status = 'pending' and "kind" = +? and "memberId" != +? limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH shiftRequests USING INDEX shift_requests_by_status (orgId=? AND status=?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 4
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- SCAN counted

-- AN OWNER’S HOME

select exists (select "id"
from "branches"
where "orgId" = +?) as "branch", not exists (select 1
from branches as branch
where branch."orgId" = +? and branch.archived = 0) as "noOpenBranch", exists (select "id"
from "members"
where "orgId" = +? and "id" != +?) as "colleague", exists (select "id"
from "invites"
where "orgId" = +? and "expiresAt" > +?) as "invite"
  -- SCAN CONSTANT ROW
  -- SCALAR SUBQUERY 1
  -- SEARCH branches USING COVERING INDEX sqlite_autoindex_branches_2 (orgId=?)
  -- SCALAR SUBQUERY 2
  -- SEARCH branch USING INDEX sqlite_autoindex_branches_2 (orgId=?)
  -- SCALAR SUBQUERY 3
  -- SEARCH members USING COVERING INDEX sqlite_autoindex_members_2 (orgId=?)
  -- SCALAR SUBQUERY 4
  -- SEARCH invites USING INDEX invites_by_expiry (orgId=? AND expiresAt>?)

select count(*) as "count"
from "branches"
where "orgId" = +? and "archived" = +? and true
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_2 (orgId=?)

select "notices"."id"
from "notices"
where "notices"."memberId" = +? and (exists (select "leaveRequests"."id"
from "leaveRequests"
where ("leaveRequests"."id" = notices."subjectId" and notices.kind like 'leave.%') and true) or exists (select "attendance"."id"
from "attendance"
where ("attendance"."id" = notices."subjectId" and notices.kind like 'attendance.%')) or exists (select "scheduleChanges"."id"
from "scheduleChanges"
where ("scheduleChanges"."id" = notices."subjectId" and notices.kind like 'schedule.%')) or exists (select "attendanceRequests"."id"
from "attendanceRequests"
where "attendanceRequests"."orgId" = +? and (true or exists (select "attendance"."id"
from "attendance"
where "attendance"."id" = "attendanceRequests"."recordId" and true)) and ("attendanceRequests"."id" = notices."subjectId" and notices.kind like 'correction.%')) or exists (select "missedStarts"."id"
from "missedStarts"
where ("missedStarts"."id" = notices."subjectId" and notices.kind like 'cover.%') and true and true
union all select "shiftRequests"."id"
from "shiftRequests"
where ("shiftRequests"."id" = notices."subjectId" and notices.kind like 'cover.%') and ("shiftRequests"."memberId" = +? or (true and true and ("shiftRequests"."holderId" is null or true)))) or exists (select "tasks"."id"
from "tasks"
where ("tasks"."id" = notices."subjectId" and notices.kind like 'task.%') and (notices.kind = 'task.unassigned' or true)) or exists (select "deletionRequests"."id"
from "deletionRequests"
where ("deletionRequests"."id" = notices."subjectId" and notices.kind like 'deletion.%'))) and "notices"."readAt" is null limit +?
  -- SEARCH notices USING INDEX notices_unread (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH leaveRequests USING COVERING INDEX sqlite_autoindex_leaveRequests_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH attendance USING COVERING INDEX sqlite_autoindex_attendance_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 3
  -- SEARCH scheduleChanges USING COVERING INDEX sqlite_autoindex_scheduleChanges_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 5
  -- SEARCH attendanceRequests USING INDEX sqlite_autoindex_attendanceRequests_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 7
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH missedStarts USING COVERING INDEX sqlite_autoindex_missedStarts_1 (id=?)
  -- UNION ALL
  -- SEARCH shiftRequests USING INDEX sqlite_autoindex_shiftRequests_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 8
  -- SEARCH tasks USING COVERING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 9
  -- SEARCH deletionRequests USING COVERING INDEX sqlite_autoindex_deletionRequests_1 (id=?)

select "startDate", "endDate", "status"
from "leaveRequests"
where "orgId" = +? and true and "status" = +? and "memberId" = +?
order by "startDate"
  -- SEARCH leaveRequests USING COVERING INDEX leave_by_member (memberId=? AND orgId=? AND status=?)
  -- USE TEMP B-TREE FOR ORDER BY

select count(*) as "count"
from "attendance"
where "attendance"."orgId" = +? and true and (attendance.status = 'open' and attendance."inAt" >= +?)
  -- SEARCH attendance USING COVERING INDEX open_records (orgId=? AND inAt>?)

select "attendance".*, (select "displayName"
from members
where members.id = attendance."memberId") as "displayName", (select name
from branches
where branches.id = attendance."branchId") as "branchName"
from "attendance"
where "attendance"."orgId" = +? and true and (attendance.status = 'open' and attendance."inAt" >= +?)
order by "inAt" desc limit +?
  -- SEARCH attendance USING INDEX open_records (orgId=? AND inAt>?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?)

select count(*) as count
from (select 1 as "found"
from "attendance"
where "attendance"."orgId" = +? and true and ((attendance."needsReview" = 1 or (attendance.status = 'open' and attendance."inAt" < +?)) and true) and "day" >= +? limit +?) as counted
  -- CO-ROUTINE counted
  -- MULTI-INDEX OR
  -- INDEX 1
  -- SEARCH attendance USING INDEX attendance_to_review (orgId=? AND day>?)
  -- INDEX 2
  -- SEARCH attendance USING COVERING INDEX open_records (orgId=? AND inAt<?)
  -- SCAN counted

select count(*) as count
from (select 1 as "found"
from "attendanceRequests"
where "attendanceRequests"."orgId" = +? and (true or exists (select "attendance"."id"
from "attendance"
where "attendance"."id" = "attendanceRequests"."recordId" and true)) and "status" = +? limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH attendanceRequests USING INDEX requests_by_status (orgId=? AND status=?)
  -- SCAN counted

select *, (select title
from tasks
where tasks.id = "taskId") as "taskTitle"
from "timeEntries"
where ("timeEntries"."orgId" = +? and true) and "memberId" = +? and "weekStart" = +?
  -- SEARCH timeEntries USING INDEX time_by_week (memberId=? AND weekStart=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)

select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where "tasks"."orgId" = +? and true and tasks."finishedAt" is null and ("tasks"."dueAt" || '') < +? and tasks."sortKey" < +?
order by "finishedAt", "sortKey", "id" limit +?
  -- SEARCH tasks USING INDEX unfinished_tasks (orgId=? AND finishedAt=? AND sortKey<?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)

select count(*) as count
from (select "weekStart", "memberId", 1 as "found"
from "timeEntries"
where "orgId" = +? and "status" in (+?) and true
group by "weekStart", "memberId" limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH timeEntries USING COVERING INDEX time_by_status (orgId=? AND status=?)
  -- SCAN counted

select exists (select "orgId"
from "branches"
where "orgId" = +?) as "branch", exists (select "orgId"
from "members"
where "orgId" = +? and "id" != +?) as "colleague", exists (select "orgId"
from "invites"
where "orgId" = +? and "expiresAt" > +?) as "invite", exists (select "orgId"
from "shifts"
where "orgId" = +? and "published" = +?) as "shift", exists (select "orgId"
from "shiftPatterns"
where "orgId" = +?) as "pattern", exists (select "orgId"
from "attendance"
where "orgId" = +? and "memberId" != +?) as "checkIn", exists (select "orgId"
from "tasks"
where "orgId" = +?) as "task"
  -- SCAN CONSTANT ROW
  -- SCALAR SUBQUERY 1
  -- SEARCH branches USING COVERING INDEX sqlite_autoindex_branches_2 (orgId=?)
  -- SCALAR SUBQUERY 2
  -- SEARCH members USING COVERING INDEX sqlite_autoindex_members_2 (orgId=?)
  -- SCALAR SUBQUERY 3
  -- SEARCH invites USING COVERING INDEX invites_by_expiry (orgId=? AND expiresAt>?)
  -- SCALAR SUBQUERY 4
  -- SEARCH shifts USING COVERING INDEX shifts_by_day (orgId=?)
  -- SCALAR SUBQUERY 5
  -- SEARCH shiftPatterns USING COVERING INDEX sqlite_autoindex_shiftPatterns_2 (orgId=?)
  -- SCALAR SUBQUERY 6
  -- SEARCH attendance USING COVERING INDEX attendance_by_day (orgId=?)
  -- SCALAR SUBQUERY 7
  -- SEARCH tasks USING COVERING INDEX sqlite_autoindex_tasks_2 (orgId=?)

select count(*) as "count"
from "members"
where "homeBranchId" is null and "orgId" = +? and "role" != +? and true and "status" = +?
  -- SEARCH members USING INDEX members_by_home (homeBranchId=? AND orgId=?)

select "startDate", "endDate", "status"
from "leaveRequests"
where "orgId" = +? and true and "status" = +? and "memberId" = +? and likelihood("endDate" >= +?, 0.125)
order by "startDate"
  -- SEARCH leaveRequests USING COVERING INDEX leave_by_member (memberId=? AND orgId=? AND status=? AND endDate>?)
  -- USE TEMP B-TREE FOR ORDER BY

select "id", "memberId", (select "displayName"
from members
where members.id = "leaveRequests"."memberId") as "displayName", "startDate", "endDate", "halfDay", "halfDayPart", "status", "type", "createdAt", case when not exists (select 1
from "memberSpells" as employment
where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId" and employment."toDay" < "leaveRequests"."endDate") then 0 else 1 end as "hasLeft"
from "leaveRequests"
where "orgId" = +? and true and likelihood("endDate" >= +?, 0.125) and likelihood("startDate" <= +?, 0.95) and "status" in (+?) limit +?
  -- SEARCH leaveRequests USING INDEX leave_by_end (orgId=? AND status=? AND endDate>?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH employment USING COVERING INDEX spells_by_member (orgId=? AND memberId=? AND toDay<?)

select count(*) as count
from (select 1 as "found"
from "leaveRequests"
where "orgId" = +? and true and "status" = +? limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH leaveRequests USING COVERING INDEX leave_by_status (orgId=? AND status=?)
  -- SCAN counted

select count(*) as count
from (select 1 as "found"
from (select "orgId"
from "tasks"
where "tasks"."orgId" = +? and true and tasks."finishedAt" is null and ("tasks"."dueAt" || '') < +? and tasks."sortKey" < +?) as "tasks" limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH tasks USING COVERING INDEX unfinished_tasks (orgId=? AND finishedAt=? AND sortKey<?)
  -- SCAN counted

select count(*) as count
from (select 1 as "found"
from (select "orgId"
from "tasks"
where "tasks"."orgId" = +? and true and tasks.status = +?) as "tasks" limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH tasks USING COVERING INDEX tasks_by_due (orgId=? AND status=?)
  -- SCAN counted

select count(*) as count
from (select 1 as "found"
from (select "orgId"
from "tasks"
where "tasks"."orgId" = +? and true and tasks.unassigned = 1 and tasks.status = +? and tasks."reportedBy" is not null) as "tasks" limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH tasks USING INDEX unassigned_tasks (orgId=? AND unassigned=? AND status=?)
  -- SCAN counted

select count(*) as count
from (select 1 as "found"
from "shiftRequests"
where "orgId" = +? and ("shiftRequests"."memberId" = +? or (true and true and ("shiftRequests"."holderId" is null or true))) and "shiftRequests".status = 'pending' and "kind" = +? limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH shiftRequests USING INDEX shift_requests_by_status (orgId=? AND status=?)
  -- SCAN counted

-- A DAY’S LOG

select "attendance".*, (select "displayName"
from members
where members.id = attendance."memberId") as "displayName", (select name
from branches
where branches.id = attendance."branchId") as "branchName"
from "attendance"
where "attendance"."orgId" = +? and true and "day" >= +? and "day" <= +? and "voided" = +?
order by "day" desc, "inAt" desc, "id" desc limit +?
  -- SEARCH attendance USING INDEX attendance_by_day (orgId=? AND day>? AND day<?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?)

-- A DAY’S SUMMARY

select count(distinct "memberId") as "attended", count(*) filter (where late = 1) as "late", count(*) filter (where (voided = 0 and (flags != '[]' or warnings not in ('[]', '["synced_late"]') or (attendance.status = 'open' and attendance."inAt" < +?)))) as "flagged"
from "attendance"
where "attendance"."orgId" = +? and (("attendance"."branchId" in (+?) or "attendance"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "attendance"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and "voided" = +? and "day" = +?
  -- USE TEMP B-TREE FOR count(DISTINCT)
  -- SEARCH attendance USING INDEX attendance_by_day (orgId=? AND day=?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER

select count(*) as "count"
from "attendance"
where "attendance"."orgId" = +? and (("attendance"."branchId" in (+?) or "attendance"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "attendance"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and "voided" = +? and (attendance.status = 'open' and attendance."inAt" >= +?) and attendance.day between +? and +?
  -- SEARCH attendance USING COVERING INDEX open_records (orgId=? AND inAt>?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER

select "id", "displayName"
from "members"
where "orgId" = +?
  -- SEARCH members USING COVERING INDEX members_by_name (orgId=?)

select "id"
from "members"
where "orgId" = +? and "members"."id" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')
  -- SEARCH members USING COVERING INDEX sqlite_autoindex_members_2 (orgId=?)
  -- LIST SUBQUERY 1
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER

select "id"
from "members"
where "orgId" = +? and ("members"."id" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "members"."id" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner'))
  -- SEARCH members USING COVERING INDEX sqlite_autoindex_members_2 (orgId=? AND id=?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER

select "memberId", "day", "formerBranchId"
from "homeChanges"
where "orgId" = +? and "day" > +? and "memberId" in (+?, …)
order by "memberId", "day"
  -- SEARCH homeChanges USING INDEX sqlite_autoindex_homeChanges_1 (orgId=? AND memberId=? AND day>?)

select "id", "homeBranchId"
from "members"
where "orgId" = +? and "id" in (+?, …)
  -- SEARCH members USING INDEX sqlite_autoindex_members_2 (orgId=? AND id=?)

select "memberId", "fromDay", "toDay"
from "memberSpells"
where "orgId" = +?
  -- SEARCH memberSpells USING COVERING INDEX spells_by_member (orgId=?)

select "memberId", "day", "formerBranchId"
from "homeChanges"
where "orgId" = +? and "day" > +?
order by "memberId", "day"
  -- SEARCH homeChanges USING INDEX sqlite_autoindex_homeChanges_1 (orgId=?)

select "id", "homeBranchId"
from "members"
where "orgId" = +?
  -- SEARCH members USING INDEX members_by_name (orgId=?)

select "memberId", "fromDate", "weekdays"
from "workWeeks"
where "orgId" = +?
  -- SEARCH workWeeks USING INDEX one_work_week (orgId=?)

select *
from "shiftPatterns"
where "orgId" = +? and "fromDate" <= +? and ("toDate" is null or "toDate" >= +?)
  -- SEARCH shiftPatterns USING INDEX sqlite_autoindex_shiftPatterns_2 (orgId=?)

select "patternId", "day"
from "patternGaps"
where "orgId" = +? and "day" >= +? and "day" <= +? and "patternId" in (select "id"
from "shiftPatterns"
where "orgId" = +? and "fromDate" <= +? and ("toDate" is null or "toDate" >= +?))
  -- SEARCH patternGaps USING COVERING INDEX gaps_by_day (orgId=? AND day>? AND day<?)
  -- LIST SUBQUERY 1
  -- SEARCH shiftPatterns USING INDEX sqlite_autoindex_shiftPatterns_2 (orgId=?)
  -- CREATE BLOOM FILTER

select "memberId", "day"
from "replacedShifts"
where "orgId" = +? and "day" >= +? and "day" <= +?
  -- SEARCH replacedShifts USING COVERING INDEX sqlite_autoindex_replacedShifts_1 (orgId=?)

select *
from "shifts"
where "orgId" = +? and "day" >= +? and "day" <= +? and "published" = +?
  -- SEARCH shifts USING INDEX shifts_by_day (orgId=? AND day>? AND day<?)

select "id", "role"
from "members"
where "orgId" = +? and "id" in (+?, …)
  -- SEARCH members USING INDEX sqlite_autoindex_members_2 (orgId=? AND id=?)

select "id", "memberId", "branchId", "day", "shiftId", "dueUntil", "inAt", "outAt", "status", "late"
from "attendance"
where "voided" = +? and (("day" || '') >= +? or "outAt" is null or "outAt" > +?) and "orgId" = +? and "day" >= +? and "day" <= +?
  -- SEARCH attendance USING INDEX attendance_by_day (orgId=? AND day>? AND day<?)

select "memberId", "startDate", "endDate", "halfDay", "halfDayPart"
from "leaveRequests"
where "orgId" = +? and "status" = +? and likelihood("endDate" >= +?, 0.125) and likelihood("startDate" <= +?, 0.95)
  -- SEARCH leaveRequests USING INDEX leave_by_end (orgId=? AND status=? AND endDate>?)

-- A PERSON’S RECORDS

select "attendance".*, (select "displayName"
from members
where members.id = attendance."memberId") as "displayName", (select name
from branches
where branches.id = attendance."branchId") as "branchName"
from "attendance"
where "attendance"."orgId" = +? and true and "day" >= +? and "day" <= +? and "memberId" = +? and "inAt" > +? and "inAt" < +? and "voided" = +?
order by "inAt" desc, "id" desc limit +?
  -- SEARCH attendance USING INDEX attendance_by_member (memberId=? AND inAt>? AND inAt<?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?)
  -- USE TEMP B-TREE FOR LAST TERM OF ORDER BY

-- WHO IS CHECKED IN

select "attendance".*, (select "displayName"
from members
where members.id = attendance."memberId") as "displayName", (select name
from branches
where branches.id = attendance."branchId") as "branchName"
from "attendance"
where "attendance"."orgId" = +? and (("attendance"."branchId" in (+?) or "attendance"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "attendance"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and "day" >= +? and "day" <= +? and "voided" = +? and (attendance.status = 'open' and attendance."inAt" >= +?)
order by "day" desc, "inAt" desc, "id" desc limit +?
  -- SEARCH attendance USING INDEX open_records (orgId=? AND inAt>?)
  -- LIST SUBQUERY 4
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 5
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?)
  -- USE TEMP B-TREE FOR ORDER BY

-- AN OWNER’S RECORDS TO REVIEW

select "attendance".*, (select "displayName"
from members
where members.id = attendance."memberId") as "displayName", (select name
from branches
where branches.id = attendance."branchId") as "branchName"
from "attendance"
where "attendance"."orgId" = +? and true and "day" >= +? and "day" <= +? and "voided" = +? and ((attendance."needsReview" = 1 or (attendance.status = 'open' and attendance."inAt" < +?)) and true)
order by "day" desc, "inAt" desc, "id" desc limit +?
  -- MULTI-INDEX OR
  -- INDEX 1
  -- SEARCH attendance USING INDEX attendance_to_review (orgId=? AND day>? AND day<?)
  -- INDEX 2
  -- SEARCH attendance USING INDEX open_records (orgId=? AND inAt<?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?)
  -- USE TEMP B-TREE FOR ORDER BY

-- A MANAGER’S RECORDS TO REVIEW

select "attendance".*, (select "displayName"
from members
where members.id = attendance."memberId") as "displayName", (select name
from branches
where branches.id = attendance."branchId") as "branchName"
from "attendance"
where "attendance"."orgId" = +? and (("attendance"."branchId" in (+?) or "attendance"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "attendance"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and "day" >= +? and "day" <= +? and "voided" = +? and ((attendance."needsReview" = 1 or (attendance.status = 'open' and attendance."inAt" < +?)) and attendance."memberId" != +?)
order by "day" desc, "inAt" desc, "id" desc limit +?
  -- MULTI-INDEX OR
  -- INDEX 1
  -- SEARCH attendance USING INDEX attendance_to_review (orgId=? AND day>? AND day<?)
  -- INDEX 2
  -- SEARCH attendance USING INDEX open_records (orgId=? AND inAt<?)
  -- LIST SUBQUERY 4
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 5
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?)
  -- USE TEMP B-TREE FOR ORDER BY

-- AN OWNER’S UNFINISHED TASKS

select *
from (select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where "tasks"."orgId" = +? and true and tasks."finishedAt" is null) as "tasks"
order by "finishedAt", "sortKey" asc, "id" asc limit +?
  -- SEARCH tasks USING INDEX unfinished_tasks (orgId=? AND finishedAt=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)

-- A MANAGER’S UNFINISHED TASKS

select *
from (select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where tasks."orgId" = +? and coalesce(tasks."branchId", '') in (+?) and tasks."finishedAt" is null
union all select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where tasks."orgId" = +? and coalesce(tasks."branchId", '') in (+?) and tasks."finishedAt" is null
union all select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where ("tasks"."orgId" || '') = +? and tasks.id in (select "taskId"
from "taskAssignees"
where "memberId" = +? and "unfinishedKey" is not null
union all select id
from tasks as reported
where "reportedBy" = +? and "finishedAt" is null) and not coalesce(tasks."branchId", '') in (+?, …) and tasks."finishedAt" is null) as "tasks"
order by "finishedAt", "sortKey" asc, "id" asc limit +?
  -- MERGE (UNION ALL)
  -- LEFT
  -- MERGE (UNION ALL)
  -- LEFT
  -- SEARCH tasks USING INDEX unfinished_by_branch (orgId=? AND <expr>=? AND finishedAt=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)
  -- RIGHT
  -- SEARCH tasks USING INDEX unfinished_by_branch (orgId=? AND <expr>=? AND finishedAt=?)
  -- CORRELATED SCALAR SUBQUERY 3
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)
  -- RIGHT
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- LIST SUBQUERY 7
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH taskAssignees USING COVERING INDEX unfinished_by_assignee (memberId=? AND unfinishedKey>?)
  -- UNION ALL
  -- SEARCH reported USING COVERING INDEX problems_by_reporter (reportedBy=? AND finishedAt=?)
  -- CORRELATED SCALAR SUBQUERY 5
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)
  -- USE TEMP B-TREE FOR LAST 2 TERMS OF ORDER BY

-- A WORKER’S UNFINISHED TASKS

select *
from (select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where ("tasks"."orgId" || '') = +? and tasks.id in (select "taskId"
from "taskAssignees"
where "memberId" = +? and "unfinishedKey" is not null
union all select id
from tasks as reported
where "reportedBy" = +? and "finishedAt" is null) and tasks."finishedAt" is null) as "tasks"
order by "finishedAt", "sortKey" asc, "id" asc limit +?
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- LIST SUBQUERY 3
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH taskAssignees USING COVERING INDEX unfinished_by_assignee (memberId=? AND unfinishedKey>?)
  -- UNION ALL
  -- SEARCH reported USING COVERING INDEX problems_by_reporter (reportedBy=? AND finishedAt=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)
  -- USE TEMP B-TREE FOR LAST 2 TERMS OF ORDER BY

-- A BRANCH’S TASKS OF ANY STATUS

select *
from (select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where "tasks"."orgId" = +? and true and coalesce(tasks."branchId", '') = +?) as "tasks"
order by "sortKey" asc, "id" asc limit +?
  -- SEARCH tasks USING INDEX branch_tasks_in_order (orgId=? AND <expr>=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)

-- UNASSIGNED TASKS

select *
from (select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where "tasks"."orgId" = +? and true and tasks.unassigned = 1 and tasks."finishedAt" is null) as "tasks"
order by "finishedAt", "sortKey" asc, "id" asc limit +?
  -- SEARCH tasks USING INDEX unassigned_unfinished_tasks (orgId=? AND unassigned=? AND finishedAt=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)

-- DONE TASKS THAT WERE DUE IN A MONTH

select *
from (select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where "tasks"."orgId" = +? and true and tasks.status = +? and ("tasks"."dueAt" || '') >= +? and ("tasks"."dueAt" || '') < +?) as "tasks"
order by "sortKey" desc, "id" desc limit +?
  -- SEARCH tasks USING INDEX tasks_by_status (orgId=? AND status=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)

-- A SEARCH FOR RARE WORDS

select rowid
from "searchIndex"
where "searchIndex" match +? limit +?
  -- SCAN searchIndex VIRTUAL TABLE INDEX 0:M1

select *
from (select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where ("tasks"."orgId" || '') = +? and tasks.id in (select "taskId"
from "searchNumbers"
where number in (select value
from json_each(+?))) and true and tasks.status = +? and (substr(tasks."searchText", 1, 200) like +? escape '!' or ((length(tasks."searchText") > 200) = true and tasks."searchText" like +? escape '!')) and (substr(tasks."searchText", 1, 200) like +? escape '!' or ((length(tasks."searchText") > 200) = true and tasks."searchText" like +? escape '!'))) as "tasks"
order by "sortKey" desc, "id" desc limit +?
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- LIST SUBQUERY 3
  -- SEARCH searchNumbers USING INTEGER PRIMARY KEY (rowid=?)
  -- LIST SUBQUERY 2
  -- SCAN json_each VIRTUAL TABLE INDEX 1:
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)
  -- USE TEMP B-TREE FOR ORDER BY

-- AN OWNER’S TASK COUNTS FOR A MONTH

select count(*) as count
from (select 1 as "found"
from (select "orgId"
from "tasks"
where "tasks"."orgId" = +? and true and tasks.status = +? and ("tasks"."dueAt" || '') >= +? and ("tasks"."dueAt" || '') < +? and tasks."sortKey" >= +? and tasks."sortKey" < +?) as "tasks" limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH tasks USING COVERING INDEX tasks_by_status (orgId=? AND status=? AND sortKey>? AND sortKey<?)
  -- SCAN counted

select count(*) as count
from (select 1 as "found"
from (select "orgId"
from "tasks"
where "tasks"."orgId" = +? and true and tasks.status = +? and "tasks"."dueAt" >= +? and "tasks"."dueAt" < +?) as "tasks" limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH tasks USING COVERING INDEX tasks_by_due (orgId=? AND status=? AND dueAt>? AND dueAt<?)
  -- SCAN counted

-- A MANAGER’S TASK COUNTS

select count(*) as count
from (select 1 as "found"
from (select "orgId"
from "tasks"
where tasks."orgId" = +? and coalesce(tasks."branchId", '') in (+?) and tasks.status = +?
union all select "orgId"
from "tasks"
where tasks."orgId" = +? and coalesce(tasks."branchId", '') in (+?) and tasks.status = +?
union all select "orgId"
from "tasks"
where ("tasks"."orgId" || '') = +? and tasks.id in (select "taskId"
from "taskAssignees"
where "memberId" = +?
union all select id
from tasks as reported
where "reportedBy" = +? ) and not coalesce(tasks."branchId", '') in (+?, …) and tasks.status = +?) as "tasks" limit +?) as counted
  -- CO-ROUTINE counted
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH tasks USING COVERING INDEX tasks_by_branch_and_due (orgId=? AND <expr>=? AND status=?)
  -- UNION ALL
  -- SEARCH tasks USING COVERING INDEX tasks_by_branch_and_due (orgId=? AND <expr>=? AND status=?)
  -- UNION ALL
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- LIST SUBQUERY 4
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH taskAssignees USING COVERING INDEX tasks_by_assignee (memberId=?)
  -- UNION ALL
  -- SEARCH reported USING COVERING INDEX problems_by_reporter (reportedBy=?)
  -- SCAN counted

-- AN OWNER’S LEAVE QUEUE

select *, (select "displayName"
from members
where members.id = "leaveRequests"."memberId") as "displayName", (select "displayName"
from members
where members.id = "leaveRequests"."reviewerId") as "reviewerName", case when status = 'approved' then (select max(employment."toDay")
from "memberSpells" as employment
where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId" and employment."fromDay" <= "leaveRequests"."endDate" having count(*) = count(employment."toDay") and max(employment."toDay") < "leaveRequests"."endDate") end as "leftOn"
from "leaveRequests"
where "orgId" = +? and true and "status" = +?
order by "startDate" asc, "id" asc limit +?
  -- SEARCH leaveRequests USING INDEX leave_by_status (orgId=? AND status=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 3
  -- SEARCH employment USING COVERING INDEX spells_by_member (orgId=? AND memberId=?)

select "memberId", "type", "fromYear", "days"
from "leaveAllowances"
where "orgId" = +? and ("memberId" is null or "memberId" in (+?, …))
  -- SEARCH leaveAllowances USING INDEX one_allowance (orgId=?)

select "id", "memberId", "type", "date", "days", "reason"
from "leaveAdjustments"
where "orgId" = +? and "memberId" in (+?, …) and "date" >= +? and "date" <= +?
order by "date", "id"
  -- SEARCH leaveAdjustments USING INDEX adjustments_by_member (orgId=? AND memberId=? AND date>? AND date<?)
  -- USE TEMP B-TREE FOR ORDER BY

select "memberId", "type", "status", "period", sum("days") as "days"
from (select "memberId", "type", "status", "days", case when not exists (select 1
from "memberSpells" as employment
where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId" and employment."toDay" < "leaveRequests"."endDate") and true then case when "startDate" >= +? and "endDate" <= +? then 0 end end as "period"
from "leaveRequests"
where "orgId" = +? and "memberId" in (+?, …) and "status" in (+?, …) and "startDate" <= +? and "endDate" >= +?) as "placed"
group by "memberId", "type", "status", "period"
  -- SEARCH leaveRequests USING INDEX leave_by_member (memberId=? AND orgId=?)
  -- USE TEMP B-TREE FOR GROUP BY
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH employment USING COVERING INDEX spells_by_member (orgId=? AND memberId=? AND toDay<?)

-- A MANAGER’S LEAVE QUEUE

select *, (select "displayName"
from members
where members.id = "leaveRequests"."memberId") as "displayName", (select "displayName"
from members
where members.id = "leaveRequests"."reviewerId") as "reviewerName", case when status = 'approved' then (select max(employment."toDay")
from "memberSpells" as employment
where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId" and employment."fromDay" <= "leaveRequests"."endDate" having count(*) = count(employment."toDay") and max(employment."toDay") < "leaveRequests"."endDate") end as "leftOn"
from "leaveRequests"
where "orgId" = +? and ("leaveRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "leaveRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and "status" = +? and "memberId" != +?
order by "startDate" asc, "id" asc limit +?
  -- SEARCH leaveRequests USING INDEX leave_by_member (memberId=? AND orgId=? AND status=?)
  -- LIST SUBQUERY 5
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- LIST SUBQUERY 6
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 3
  -- SEARCH employment USING COVERING INDEX spells_by_member (orgId=? AND memberId=?)
  -- USE TEMP B-TREE FOR ORDER BY

-- COMING LEAVE

select *, (select "displayName"
from members
where members.id = "leaveRequests"."memberId") as "displayName", (select "displayName"
from members
where members.id = "leaveRequests"."reviewerId") as "reviewerName", case when status = 'approved' then (select max(employment."toDay")
from "memberSpells" as employment
where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId" and employment."fromDay" <= "leaveRequests"."endDate" having count(*) = count(employment."toDay") and max(employment."toDay") < "leaveRequests"."endDate") end as "leftOn"
from "leaveRequests"
where "orgId" = +? and true and "status" = +? and likelihood("endDate" >= +?, 0.125)
order by "startDate" asc, "id" asc limit +?
  -- SEARCH leaveRequests USING INDEX leave_by_end (orgId=? AND status=? AND endDate>?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 3
  -- SEARCH employment USING COVERING INDEX spells_by_member (orgId=? AND memberId=?)
  -- USE TEMP B-TREE FOR ORDER BY

-- LEAVE IN A MONTH

select *, (select "displayName"
from members
where members.id = "leaveRequests"."memberId") as "displayName", (select "displayName"
from members
where members.id = "leaveRequests"."reviewerId") as "reviewerName", case when status = 'approved' then (select max(employment."toDay")
from "memberSpells" as employment
where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId" and employment."fromDay" <= "leaveRequests"."endDate" having count(*) = count(employment."toDay") and max(employment."toDay") < "leaveRequests"."endDate") end as "leftOn"
from "leaveRequests"
where "orgId" = +? and true and "status" = +? and likelihood("endDate" >= +?, 0.125) and likelihood("startDate" <= +?, 0.95)
order by "startDate" asc, "id" asc limit +?
  -- SEARCH leaveRequests USING INDEX leave_by_end (orgId=? AND status=? AND endDate>?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 3
  -- SEARCH employment USING COVERING INDEX spells_by_member (orgId=? AND memberId=?)
  -- USE TEMP B-TREE FOR ORDER BY

-- AN OWNER’S LEAVE COUNTS

select count(*) as count
from (select 1 as "found"
from "leaveRequests"
where "orgId" = +? and true and "status" = +? and likelihood("endDate" >= +?, 0.125) limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH leaveRequests USING COVERING INDEX leave_by_end (orgId=? AND status=? AND endDate>?)
  -- SCAN counted

select count(*) as count
from (select 1 as "found"
from "leaveRequests"
where "orgId" = +? and true and "status" = +? and "endDate" < +? limit +?) as counted
  -- CO-ROUTINE counted
  -- SEARCH leaveRequests USING COVERING INDEX leave_by_end (orgId=? AND status=? AND endDate<?)
  -- SCAN counted

-- A WORKER’S LEAVE CALENDAR

select "id", "memberId", (select "displayName"
from members
where members.id = "leaveRequests"."memberId") as "displayName", "startDate", "endDate", "halfDay", "halfDayPart", "status", "type", "createdAt", case when not exists (select 1
from "memberSpells" as employment
where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId" and employment."toDay" < "leaveRequests"."endDate") then 0 else 1 end as "hasLeft"
from "leaveRequests"
where "orgId" = +? and "leaveRequests"."memberId" = +? and likelihood("endDate" >= +?, 0.125) and likelihood("startDate" <= +?, 0.95) and "status" in (+?) limit +?
  -- SEARCH leaveRequests USING INDEX leave_by_member (memberId=? AND orgId=? AND status=? AND endDate>?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH employment USING COVERING INDEX spells_by_member (orgId=? AND memberId=? AND toDay<?)

select "id", "memberId", (select "displayName"
from members
where members.id = "leaveRequests"."memberId") as "displayName", "startDate", "endDate", "halfDay", "halfDayPart", "status", "type", "createdAt", case when not exists (select 1
from "memberSpells" as employment
where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId" and employment."toDay" < "leaveRequests"."endDate") then 0 else 1 end as "hasLeft"
from "leaveRequests"
where "orgId" = +? and ("leaveRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?
union all select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner' and boss."homeBranchId" is null) and true) and "status" = +? and likelihood("endDate" >= +?, 0.125) and likelihood("startDate" <= +?, 0.95) and not "leaveRequests"."memberId" = +? limit +?
  -- SEARCH leaveRequests USING INDEX leave_by_member (memberId=? AND orgId=? AND status=? AND endDate>?)
  -- LIST SUBQUERY 5
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- UNION ALL
  -- SEARCH boss USING INDEX members_owners (orgId=? AND role=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH employment USING COVERING INDEX spells_by_member (orgId=? AND memberId=? AND toDay<?)

select "memberId", "fromDay", "toDay"
from "memberSpells"
where "orgId" = +? and "memberId" in (+?, …)
  -- SEARCH memberSpells USING COVERING INDEX spells_by_member (orgId=? AND memberId=?)

select *
from "shiftPatterns"
where "orgId" = +? and "fromDate" <= +? and ("toDate" is null or "toDate" >= +?) and "memberId" in (+?, …)
  -- SEARCH shiftPatterns USING INDEX patterns_by_member (memberId=? AND fromDate<?)

select "patternId", "day"
from "patternGaps"
where "orgId" = +? and "day" >= +? and "day" <= +? and "patternId" in (select "id"
from "shiftPatterns"
where "orgId" = +? and "fromDate" <= +? and ("toDate" is null or "toDate" >= +?) and "memberId" in (+?, …))
  -- SEARCH patternGaps USING COVERING INDEX gaps_by_day (orgId=? AND day>? AND day<?)
  -- LIST SUBQUERY 1
  -- SEARCH shiftPatterns USING INDEX patterns_by_member (memberId=? AND fromDate<?)
  -- CREATE BLOOM FILTER

select "memberId", "day"
from "replacedShifts"
where "orgId" = +? and "day" >= +? and "day" <= +? and "memberId" in (+?, …)
  -- SEARCH replacedShifts USING COVERING INDEX sqlite_autoindex_replacedShifts_1 (orgId=? AND memberId=? AND day>? AND day<?)

select "memberId", "branchId", "day"
from "shifts"
where "orgId" = +? and "day" >= +? and "day" <= +? and "published" = +? and "memberId" in (+?, …)
  -- SEARCH shifts USING INDEX shifts_by_member (memberId=? AND day>? AND day<?)

-- LEAVE BALANCES

select "memberId", "type", "fromYear", "days"
from "leaveAllowances"
where "orgId" = +? and ("memberId" is null or "memberId" in (+?))
  -- SEARCH leaveAllowances USING INDEX one_allowance (orgId=?)

select "id", "memberId", "type", "date", "days", "reason"
from "leaveAdjustments"
where "orgId" = +? and "memberId" in (+?) and "date" >= +? and "date" <= +?
order by "date", "id"
  -- SEARCH leaveAdjustments USING INDEX adjustments_by_member (orgId=? AND memberId=? AND date>? AND date<?)
  -- USE TEMP B-TREE FOR LAST TERM OF ORDER BY

select "memberId", "type", "status", "period", sum("days") as "days"
from (select "memberId", "type", "status", "days", case when not exists (select 1
from "memberSpells" as employment
where employment."orgId" = "leaveRequests"."orgId" and employment."memberId" = "leaveRequests"."memberId" and employment."toDay" < "leaveRequests"."endDate") and true then case when "startDate" >= +? and "endDate" <= +? then 0 end end as "period"
from "leaveRequests"
where "orgId" = +? and "memberId" in (+?) and "status" in (+?, …) and "startDate" <= +? and "endDate" >= +?) as "placed"
group by "memberId", "type", "status", "period"
  -- SEARCH leaveRequests USING INDEX leave_by_member (memberId=? AND orgId=? AND status=? AND endDate>?)
  -- USE TEMP B-TREE FOR GROUP BY
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH employment USING COVERING INDEX spells_by_member (orgId=? AND memberId=? AND toDay<?)

-- A WORKER’S WEEK

select *, (select title
from tasks
where tasks.id = "taskId") as "taskTitle"
from "timeEntries"
where ("timeEntries"."orgId" = +? and "timeEntries"."memberId" = +?) and "day" >= +? and "day" <= +? and "memberId" = +? and "start" > +? and "start" < +?
order by "day" asc, "start" asc, "id" asc limit +?
  -- SEARCH timeEntries USING INDEX time_by_member (memberId=? AND start>? AND start<?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- USE TEMP B-TREE FOR ORDER BY

-- EVERYBODY’S WEEK

select *, (select title
from tasks
where tasks.id = "taskId") as "taskTitle"
from "timeEntries"
where ("timeEntries"."orgId" = +? and true) and "day" >= +? and "day" <= +?
order by "day" asc, "start" asc, "id" asc limit +?
  -- SEARCH timeEntries USING INDEX time_by_day (orgId=? AND day>? AND day<?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- USE TEMP B-TREE FOR LAST 2 TERMS OF ORDER BY

-- WEEKS TO APPROVE

select "weekStart", "memberId", max("status") as "leading", sum("minutes") as "minutes", count(distinct "day") as "days", (select "displayName"
from members
where members.id = "memberId") as "displayName"
from "timeEntries"
where "orgId" = +? and "status" in (+?) and (("timeEntries"."branchId" in (+?) or "timeEntries"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "timeEntries"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and "memberId" != +?
group by "weekStart", "memberId"
order by "weekStart" asc, "memberId" asc limit +?
  -- SEARCH timeEntries USING COVERING INDEX time_by_status (orgId=? AND status=?)
  -- LIST SUBQUERY 3
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 4
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- USE TEMP B-TREE FOR count(DISTINCT)

-- A MONTH’S APPROVED WEEKS

select "weekStart", "memberId", max("status") as "leading", sum("minutes") as "minutes", count(distinct "day") as "days", (select "displayName"
from members
where members.id = "memberId") as "displayName"
from "timeEntries"
where "orgId" = +? and "status" in (+?) and true and "weekStart" >= +? and "day" >= +? and "weekStart" <= +? and "day" <= +?
group by "weekStart", "memberId"
order by "weekStart" desc, "memberId" desc limit +?
  -- SEARCH timeEntries USING COVERING INDEX time_by_status (orgId=? AND status=? AND weekStart>? AND weekStart<?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- USE TEMP B-TREE FOR count(DISTINCT)

-- A WORKER’S SHIFTS

select *
from "shiftPatterns"
where "orgId" = +? and "fromDate" <= +? and ("toDate" is null or "toDate" >= +?) and "shiftPatterns"."memberId" = +? and "memberId" = +?
  -- SEARCH shiftPatterns USING INDEX patterns_by_member (memberId=? AND fromDate<?)

select *
from "shifts"
where "orgId" = +? and "day" >= +? and "day" <= +? and (shifts.published = 1 and (case when shifts."memberId" is null then (shifts."branchId" is null or "shifts"."branchId" in (+?)) else "shifts"."memberId" = +? end)) and "memberId" = +? and ("memberId" is not null or "end" > +?)
  -- SEARCH shifts USING INDEX shifts_by_member (memberId=? AND day>? AND day<?)

select "patternId", "day"
from "patternGaps"
where "orgId" = +? and "day" >= +? and "day" <= +? and "patternId" in (select "id"
from "shiftPatterns"
where "orgId" = +? and "fromDate" <= +? and ("toDate" is null or "toDate" >= +?) and "shiftPatterns"."memberId" = +? and "memberId" = +?)
  -- SEARCH patternGaps USING COVERING INDEX gaps_by_day (orgId=? AND day>? AND day<?)
  -- LIST SUBQUERY 1
  -- SEARCH shiftPatterns USING INDEX patterns_by_member (memberId=? AND fromDate<?)
  -- CREATE BLOOM FILTER

select "id", "displayName" as "name"
from "members"
where "id" in (+?)
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)

select "id", "name"
from "branches"
where "orgId" = +?
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_2 (orgId=?)

-- THE COVER BOARD

select "id"
from "members"
where "orgId" = +? and "role" = +? and "status" = +?
  -- SEARCH members USING INDEX members_by_name (orgId=?)

select *
from "shifts"
where "orgId" = +? and "day" >= +? and "day" <= +? and "published" = +? and ("memberId" is null or "coversId" is not null)
  -- SEARCH shifts USING INDEX shifts_by_day (orgId=? AND day>? AND day<?)

select "shiftTemplates".*
from "shiftTemplates"
left join "branches" on "branches"."id" = "branchId"
where "shiftTemplates"."orgId" = +? and ("archived" is null or "archived" = +?)
order by "start", "shiftTemplates"."id"
  -- SEARCH shiftTemplates USING INDEX sqlite_autoindex_shiftTemplates_2 (orgId=?)
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?) LEFT-JOIN
  -- USE TEMP B-TREE FOR ORDER BY

select *
from "shifts"
where "orgId" = +? and "day" >= +? and "day" <= +? and "branchId" in (+?) and "published" = +?
  -- SEARCH shifts USING INDEX shifts_by_day (orgId=? AND day>? AND day<?)

select *
from "shiftPatterns"
where "orgId" = +? and "fromDate" <= +? and ("toDate" is null or "toDate" >= +?) and "branchId" in (+?)
  -- SEARCH shiftPatterns USING INDEX sqlite_autoindex_shiftPatterns_2 (orgId=?)

select "patternId", "day"
from "patternGaps"
where "orgId" = +? and "day" >= +? and "day" <= +? and "patternId" in (select "id"
from "shiftPatterns"
where "orgId" = +? and "fromDate" <= +? and ("toDate" is null or "toDate" >= +?) and "branchId" in (+?))
  -- SEARCH patternGaps USING COVERING INDEX gaps_by_day (orgId=? AND day>? AND day<?)
  -- LIST SUBQUERY 1
  -- SEARCH shiftPatterns USING INDEX sqlite_autoindex_shiftPatterns_2 (orgId=?)
  -- CREATE BLOOM FILTER

select distinct "memberId"
from "shifts"
where "orgId" = +? and "day" >= +? and "day" <= +? and "branchId" in (+?)
  -- SEARCH shifts USING COVERING INDEX shifts_by_day (orgId=? AND day>? AND day<?)
  -- USE TEMP B-TREE FOR DISTINCT

select *
from "shifts"
where "orgId" = +? and "day" >= +? and "day" <= +? and "memberId" in (+?, …) and "published" = +?
  -- SEARCH shifts USING INDEX shifts_by_member (memberId=? AND day>? AND day<?)

select "id", "memberId", "branchId", "day", "shiftId", "dueUntil", "inAt", "outAt", "status", "late"
from "attendance"
where "voided" = +? and (("day" || '') >= +? or "outAt" is null or "outAt" > +?) and "memberId" in (+?, …) and "inAt" > +? and "inAt" < +? and ("day" || '') between +? and +? and ("orgId" || '') = +?
  -- SEARCH attendance USING INDEX attendance_by_member (memberId=? AND inAt>? AND inAt<?)

select "memberId", "startDate", "endDate", "halfDay", "halfDayPart"
from "leaveRequests"
where "orgId" = +? and "status" = +? and likelihood("endDate" >= +?, 0.125) and likelihood("startDate" <= +?, 0.95) and "memberId" in (+?, …)
  -- SEARCH leaveRequests USING INDEX leave_by_member (memberId=? AND orgId=? AND status=? AND endDate>?)

select "id", "memberId", "branchId", "dueUntil"
from "attendance"
where "orgId" = +? and (attendance.status = 'open' and attendance."inAt" >= +?)
  -- SEARCH attendance USING INDEX open_records (orgId=? AND inAt>?)

select "id", "displayName"
from "members"
where "id" in (+?)
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)

select "memberId", "startDate", "endDate"
from "leaveRequests"
where "orgId" = +? and "status" = +? and likelihood("endDate" >= +?, 0.125) and likelihood("startDate" <= +?, 0.95)
  -- SEARCH leaveRequests USING COVERING INDEX leave_by_end (orgId=? AND status=? AND endDate>?)

-- A MONTH’S PAY

-- ATTENDANCE REQUESTS TO DECIDE

select "id", "memberId", "recordId", "branchId", "day", "timeZone", "inAt", "outAt", "reason", "status", "createdAt", "reviewerId", "comment", "decidedAt", (select "displayName"
from members
where members.id = "memberId") as "displayName", (select "displayName"
from members
where members.id = "reviewerId") as "reviewerName"
from "attendanceRequests"
where "attendanceRequests"."orgId" = +? and (("attendanceRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "attendanceRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) or exists (select "attendance"."id"
from "attendance"
where "attendance"."id" = "attendanceRequests"."recordId" and (("attendance"."branchId" in (+?) or "attendance"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "attendance"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')))) and "status" = +?
order by "createdAt" asc, "id" asc limit +?
  -- SEARCH attendanceRequests USING INDEX requests_by_status (orgId=? AND status=?)
  -- LIST SUBQUERY 4
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 5
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 9
  -- SEARCH attendance USING INDEX sqlite_autoindex_attendance_1 (id=?)
  -- LIST SUBQUERY 7
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 8
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)

-- NOTICES

select "notices"."id", "notices"."kind", "notices"."subjectId", "notices"."createdAt", "notices"."readAt", "actor"."displayName" as "actorName"
from "notices"
left join "members" as "actor" on "actor"."id" = "notices"."actorId"
where "notices"."memberId" = +? and (exists (select "leaveRequests"."id"
from "leaveRequests"
where ("leaveRequests"."id" = notices."subjectId" and notices.kind like 'leave.%') and ("leaveRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "leaveRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner'))) or exists (select "attendance"."id"
from "attendance"
where ("attendance"."id" = notices."subjectId" and notices.kind like 'attendance.%')) or exists (select "scheduleChanges"."id"
from "scheduleChanges"
where ("scheduleChanges"."id" = notices."subjectId" and notices.kind like 'schedule.%')) or exists (select "attendanceRequests"."id"
from "attendanceRequests"
where "attendanceRequests"."orgId" = +? and (("attendanceRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?) and "attendanceRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) or exists (select "attendance"."id"
from "attendance"
where "attendance"."id" = "attendanceRequests"."recordId" and (("attendance"."branchId" in (+?) or "attendance"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "attendance"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')))) and ("attendanceRequests"."id" = notices."subjectId" and notices.kind like 'correction.%')) or exists (select "missedStarts"."id"
from "missedStarts"
where ("missedStarts"."id" = notices."subjectId" and notices.kind like 'cover.%') and ("missedStarts"."branchId" is null or "missedStarts"."branchId" in (+?)) and (("missedStarts"."branchId" in (+?) or "missedStarts"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "missedStarts"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner'))
union all select "shiftRequests"."id"
from "shiftRequests"
where ("shiftRequests"."id" = notices."subjectId" and notices.kind like 'cover.%') and ("shiftRequests"."memberId" = +? or (("shiftRequests"."branchId" is null or "shiftRequests"."branchId" in (+?)) and (("shiftRequests"."branchId" in (+?) or "shiftRequests"."memberId" in (select placed."memberId"
from "memberBranches" as placed
where "placed"."branchId" in (+?)
union all select +?)) and "shiftRequests"."memberId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner')) and ("shiftRequests"."holderId" is null or "shiftRequests"."holderId" not in ( select boss.id
from members as boss
where boss."orgId" = +? and boss.role = 'owner'))))) or exists (select "tasks"."id"
from "tasks"
where ("tasks"."id" = notices."subjectId" and notices.kind like 'task.%') and (notices.kind = 'task.unassigned' or (("tasks"."branchId" is null or "tasks"."branchId" in (+?)) or (tasks."reportedBy" = +? or exists (select 1
from "taskAssignees"
where "taskId" = tasks.id and "memberId" = +?))))) or exists (select "deletionRequests"."id"
from "deletionRequests"
where ("deletionRequests"."id" = notices."subjectId" and notices.kind like 'deletion.%') and "scope" = +?))
order by "notices"."createdAt" desc, "notices"."id" desc limit +?
  -- SEARCH notices USING INDEX notices_by_member (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 4
  -- SEARCH leaveRequests USING INDEX sqlite_autoindex_leaveRequests_1 (id=?)
  -- LIST SUBQUERY 2
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 3
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 5
  -- SEARCH attendance USING COVERING INDEX sqlite_autoindex_attendance_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 6
  -- SEARCH scheduleChanges USING COVERING INDEX sqlite_autoindex_scheduleChanges_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 14
  -- SEARCH attendanceRequests USING INDEX sqlite_autoindex_attendanceRequests_1 (id=?)
  -- LIST SUBQUERY 8
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 9
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 13
  -- SEARCH attendance USING INDEX sqlite_autoindex_attendance_1 (id=?)
  -- LIST SUBQUERY 11
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 12
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 23
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH missedStarts USING INDEX sqlite_autoindex_missedStarts_1 (id=?)
  -- LIST SUBQUERY 16
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 17
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SEARCH shiftRequests USING INDEX sqlite_autoindex_shiftRequests_1 (id=?)
  -- LIST SUBQUERY 20
  -- COMPOUND QUERY
  -- LEFT-MOST SUBQUERY
  -- SEARCH placed USING COVERING INDEX members_by_branch (branchId=?)
  -- CREATE BLOOM FILTER
  -- UNION ALL
  -- SCAN CONSTANT ROW
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 21
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- LIST SUBQUERY 22
  -- SEARCH boss USING COVERING INDEX members_owners (orgId=? AND role=?)
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 25
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 24
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=? AND memberId=?)
  -- CORRELATED SCALAR SUBQUERY 26
  -- SEARCH deletionRequests USING INDEX sqlite_autoindex_deletionRequests_1 (id=?)
  -- SEARCH actor USING INDEX sqlite_autoindex_members_1 (id=?) LEFT-JOIN

select "id", "title"
from "tasks"
where "id" in (+?, …)
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)

-- BRANCHES

select id as "id", "name" as "name"
from "branches"
where "orgId" = +? and "archived" = +?
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_2 (orgId=?)

select *
from "branches"
where "orgId" = +? and "archived" = +? and id in (+?)
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_2 (orgId=? AND id=?)

select "branchId", "memberId"
from "members"
inner join "memberBranches" on "memberId" = "members"."id"
where "members"."orgId" = +? and "role" != +? and "status" = +?
  -- SEARCH members USING INDEX members_by_name (orgId=?)
  -- SEARCH memberBranches USING COVERING INDEX sqlite_autoindex_memberBranches_1 (memberId=?)

-- A CHECK-IN AND ITS CHECK-OUT

select "answer", "recordId"
from "idempotencyKeys"
where "orgId" = +? and "storedKey" = +?
  -- SEARCH idempotencyKeys USING INDEX sqlite_autoindex_idempotencyKeys_1 (orgId=? AND storedKey=?)

select "id", "name", "lat", "lng", "radiusM", "shiftStart", "timeZone"
from "branches"
where "orgId" = +? and "archived" = +? and (abs(lat - +?) * 110000 - "radiusM" <= +? or id in (select "branchId"
from "memberBranches"
where "memberId" = +?) or "id" = +?)
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_2 (orgId=?)
  -- LIST SUBQUERY 1
  -- SEARCH memberBranches USING COVERING INDEX sqlite_autoindex_memberBranches_1 (memberId=?)
  -- CREATE BLOOM FILTER

select *
from "attendance"
where "attendance"."memberId" = +? and "orgId" = +? and attendance.status = 'open'
  -- SEARCH attendance USING INDEX one_open_record (memberId=?)

select "inAt", "outAt", "shiftId", "dueUntil"
from "attendance"
where "attendance"."memberId" = +? and "id" != +? and "voided" = +? and "inAt" < +?
order by "inAt" desc limit +?
  -- SEARCH attendance USING INDEX attendance_by_member (memberId=? AND inAt<?)

select "attendance".*, (select "displayName"
from members
where members.id = attendance."memberId") as "displayName", (select name
from branches
where branches.id = attendance."branchId") as "branchName"
from "attendance"
where "attendance"."memberId" = +? and "id" = +?
  -- SEARCH attendance USING INDEX sqlite_autoindex_attendance_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_1 (id=?)

select "id", "name", "lat", "lng", "radiusM", "shiftStart", "timeZone"
from "branches"
where "orgId" = +? and "id" = +?
  -- SEARCH branches USING INDEX sqlite_autoindex_branches_2 (orgId=? AND id=?)

select "id", "orgId", "memberId", "branchId", "timeZone", "inAt", "outAt", "voided", "breaks", (select skips
from "draftedRecords"
where "recordId" = attendance.id) as "skips"
from "attendance"
where "attendance"."memberId" = +? and "inAt" >= +? and "inAt" <= +? and "outAt" >= +? limit 201
  -- SEARCH attendance USING INDEX attendance_by_member (memberId=? AND inAt>? AND inAt<?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH draftedRecords USING INDEX sqlite_autoindex_draftedRecords_1 (recordId=?)

select *
from "timeEntries"
where "memberId" = +? and "start" >= +? and "start" <= +? and "end" >= +? limit 201
  -- SEARCH timeEntries USING INDEX time_by_member (memberId=? AND start>? AND start<?)

update "attendance"
set "outAt" = +?, "outLat" = +?, "outLng" = +?, "outAccuracyM" = +?, "outDistanceM" = +?, "status" = +?
where "id" = +?
  -- SEARCH attendance USING INDEX sqlite_autoindex_attendance_1 (id=?)

update "payChecks"
set "lookFrom" = +?
where "memberId" = +? and "lookFrom" > +?
  -- SEARCH payChecks USING INDEX sqlite_autoindex_payChecks_1 (memberId=?)

-- FORGETTING AN ORGANISATION’S ANSWERS

select "orgId", "storedKey"
from "idempotencyKeys"
where "answeredAt" is not null and "orgId" = +?
order by "answeredAt" limit +?
  -- SEARCH idempotencyKeys USING INDEX kept_answers (answeredAt>?)

update "idempotencyKeys"
set "answer" = +?, "answeredAt" = +?
where ("orgId", "storedKey") in (select "orgId", "storedKey"
from "idempotencyKeys"
where "answeredAt" is not null and "orgId" = +?
order by "answeredAt" limit +?)
  -- SEARCH idempotencyKeys USING COVERING INDEX sqlite_autoindex_idempotencyKeys_1 (orgId=? AND storedKey=?)
  -- LIST SUBQUERY 2
  -- SEARCH idempotencyKeys USING INDEX kept_answers (answeredAt>?)

-- THE TIMED JOB FORGETOLDANSWERS

select "orgId", "storedKey"
from "idempotencyKeys"
where "answeredAt" is not null and "answeredAt" <= +?
order by "answeredAt" limit +?
  -- SEARCH idempotencyKeys USING INDEX kept_answers (answeredAt>? AND answeredAt<?)

-- THE TIMED JOB FORGETEXPIREDSESSIONS

delete
from "sessions"
where "tokenHash" in (select "tokenHash"
from "sessions"
where "expiresAt" <= +? limit +?) and "expiresAt" <= +?
  -- SEARCH sessions USING INDEX sqlite_autoindex_sessions_1 (tokenHash=?)
  -- LIST SUBQUERY 1
  -- SEARCH sessions USING INDEX sessions_by_expiry (expiresAt<?)

delete
from "signInLinks"
where "tokenHash" in (select "tokenHash"
from "signInLinks"
where "expiresAt" <= +? limit +?) and "expiresAt" <= +?
  -- SEARCH signInLinks USING INDEX sqlite_autoindex_signInLinks_1 (tokenHash=?)
  -- LIST SUBQUERY 1
  -- SEARCH signInLinks USING INDEX links_by_expiry (expiresAt<?)

-- THE TIMED JOB FORGETOLDATTEMPTS

delete
from "attempts"
where "keyHash" in (select "keyHash"
from "attempts"
where "resetAt" <= +? limit +?) and "resetAt" <= +?
  -- SEARCH attempts USING INDEX sqlite_autoindex_attempts_1 (keyHash=?)
  -- LIST SUBQUERY 1
  -- SEARCH attempts USING INDEX attempts_by_reset (resetAt<?)

-- THE TIMED JOB SETTLEWHATWASLEFTRUNNING

select "id", "orgId"
from "members"
where (((members.status = 'deactivated') and exists (select 1
from "leaveRequests" as asked
where asked."memberId" = members.id and asked."orgId" = members."orgId" and asked.status = 'pending')) or ((members.status = 'deactivated' or members."orgId" in (select id
from organisations
where "modulesOffSince" like +?)) and exists (select 1
from attendance
where attendance."memberId" = members.id and attendance.status = 'open')) or ((members.status = 'deactivated') and exists (select 1
from "shiftPatterns" as pattern
where pattern."memberId" = members.id and pattern."toDate" is null)) or ((members.status = 'deactivated') and exists (select 1
from "shiftRequests"
where "shiftRequests"."memberId" = members.id and "shiftRequests".status = 'pending')) or ((members.status = 'deactivated' or members."orgId" in (select id
from organisations
where "modulesOffSince" like +?)) and exists (select 1
from "timeEntries" as timer
where timer."memberId" = members.id and timer."end" is null))) and exists (select 1
from members as boss
where boss."orgId" = members."orgId" and boss.role = 'owner' and boss.status = 'active')
  -- SCAN members
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH asked USING COVERING INDEX leave_by_member (memberId=? AND orgId=? AND status=?)
  -- LIST SUBQUERY 2
  -- SCAN organisations
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 3
  -- SEARCH attendance USING COVERING INDEX one_open_record (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 4
  -- SEARCH pattern USING INDEX patterns_by_member (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 5
  -- SEARCH shiftRequests USING INDEX shift_requests_by_member (memberId=?)
  -- LIST SUBQUERY 6
  -- SCAN organisations
  -- CREATE BLOOM FILTER
  -- CORRELATED SCALAR SUBQUERY 7
  -- SEARCH timer USING INDEX one_running_timer (memberId=?)
  -- SEARCH boss EXISTS USING INDEX members_owners (orgId=? AND role=?)

-- THE TIMED JOB CARRYOUTPLANNEDMOVES

select "orgId", "timeZone", min("fromDate") as "first"
from "plannedMoves"
inner join "organisations" on "organisations"."id" = "orgId"
where "fromDate" <= +?
group by "orgId", "timeZone"
  -- SCAN organisations
  -- SEARCH plannedMoves USING INDEX sqlite_autoindex_plannedMoves_1 (orgId=?)
  -- USE TEMP B-TREE FOR GROUP BY

-- THE TIMED JOB SENDLEFTBATCHES

select "id", "orgId"
from "noticeBatches"
where "createdAt" <= +?
order by "createdAt" limit +?
  -- SEARCH noticeBatches USING INDEX notice_batches_by_age (createdAt<?)

-- THE TIMED JOB FORGETOLDNOTICES

delete
from "notices"
where "id" in (select "id"
from "notices"
where "createdAt" < +? limit +?) and "createdAt" < +?
  -- SEARCH notices USING INDEX sqlite_autoindex_notices_1 (id=?)
  -- LIST SUBQUERY 1
  -- SEARCH notices USING INDEX notices_by_age (createdAt<?)

-- THE TIMED JOB FINISHRECOUNTS

select *
from "leaveRecounts"
where "begunAt" < +?
  -- SCAN leaveRecounts

-- THE TIMED JOB CLOSESTALERECORDS

select "orgId", "memberId"
from "attendance"
where (attendance.status = 'open' and attendance."inAt" < +?)
  -- SEARCH attendance USING COVERING INDEX open_records (ANY(orgId) AND inAt<?)

select "members"."id", "members"."orgId", "userId", "displayName", "role", "status", "payrollNumber", "homeBranchId", (select string_agg("branchId", ',')
from "memberBranches"
where "memberId" = members.id) as "branchList", case when unplaced = 1 and role != 'owner' and not exists (select 1
from branches as branch
where branch."orgId" = "members"."orgId" and branch.archived = 0) then 1 else 0 end as "overseenByAll"
from "members"
where "orgId" = +? and "id" in (+?, …)
  -- SEARCH members USING INDEX sqlite_autoindex_members_2 (orgId=? AND id=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH memberBranches USING COVERING INDEX sqlite_autoindex_memberBranches_1 (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branch USING INDEX sqlite_autoindex_branches_2 (orgId=?)

update "attendance"
set "flags" = +?, "status" = +?, "needsReview" = +?
where "id" = +?
  -- SEARCH attendance USING INDEX sqlite_autoindex_attendance_1 (id=?)

-- THE TIMED JOB TELLOFMISSEDSTARTS

select distinct "orgId"
from "branches"
where "shiftStart" is not null and "archived" = +? and not exists (select "orgId"
from "startWatches"
where "startWatches"."orgId" = "branches"."orgId") limit +?
  -- SCAN branches USING INDEX sqlite_autoindex_branches_2
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH startWatches USING COVERING INDEX sqlite_autoindex_startWatches_1 (orgId=?)

select *
from "startWatches"
where "lookAt" <= +?
order by "lookAt" limit +?
  -- SEARCH startWatches USING INDEX start_watches_due (lookAt<?)

select *
from "organisations"
where "id" = +?
  -- SEARCH organisations USING INDEX sqlite_autoindex_organisations_1 (id=?)

select "members"."id", "members"."orgId", "userId", "displayName", "role", "status", "payrollNumber", "homeBranchId", (select string_agg("branchId", ',')
from "memberBranches"
where "memberId" = members.id) as "branchList", case when unplaced = 1 and role != 'owner' and not exists (select 1
from branches as branch
where branch."orgId" = "members"."orgId" and branch.archived = 0) then 1 else 0 end as "overseenByAll"
from "members"
where "orgId" = +? and "role" != +? and "status" = +?
  -- SEARCH members USING INDEX members_by_name (orgId=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH memberBranches USING COVERING INDEX sqlite_autoindex_memberBranches_1 (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branch USING INDEX sqlite_autoindex_branches_2 (orgId=?)

select "memberId"
from "mutedNotices"
where "memberId" in (+?) and "kind" = +?
  -- SEARCH mutedNotices USING COVERING INDEX sqlite_autoindex_mutedNotices_1 (memberId=? AND kind=?)

select "memberId"
from "mailedKinds"
where "memberId" in (+?) and "kind" = +?
  -- SEARCH mailedKinds USING COVERING INDEX sqlite_autoindex_mailedKinds_1 (memberId=? AND kind=?)

delete
from "missedStarts"
where "memberId" in (+?, …) and "start" < +?
  -- SEARCH missedStarts USING COVERING INDEX sqlite_autoindex_missedStarts_2 (memberId=? AND start<?)

update "startWatches"
set "lookAt" = case when wakings = +? then +? else +? end
where "orgId" = +?
  -- SEARCH startWatches USING INDEX sqlite_autoindex_startWatches_1 (orgId=?)

-- THE TIMED JOB LAPSEBEGUNREQUESTS

select distinct "orgId", "shiftId"
from "shiftRequests"
where "shiftRequests".status = 'pending' and "start" <= +? limit +?
  -- SEARCH shiftRequests USING INDEX shift_requests_by_status (ANY(orgId) AND status=? AND start<?)
  -- USE TEMP B-TREE FOR DISTINCT

-- THE TIMED JOB MAKEREPEATINGTASKS

select "id", "orgId", "nextDueAt", "lookedAt"
from "taskSeries"
where "stoppedAt" is null and ("nextDueAt" <= +? or "lookedAt" is null or "lookedAt" > +?)
order by "nextDueAt"
  -- SCAN taskSeries USING INDEX series_by_next

select *
from "taskSeries"
where "id" = +?
  -- SEARCH taskSeries USING INDEX sqlite_autoindex_taskSeries_1 (id=?)

select "slot"
from "tasks"
where "seriesId" = +? and "slot" in (+?, …)
  -- SEARCH tasks USING COVERING INDEX one_task_per_slot (seriesId=? AND slot=?)

select "members"."id", "members"."orgId", "userId", "displayName", "role", "status", "payrollNumber", "homeBranchId", (select string_agg("branchId", ',')
from "memberBranches"
where "memberId" = members.id) as "branchList", case when unplaced = 1 and role != 'owner' and not exists (select 1
from branches as branch
where branch."orgId" = "members"."orgId" and branch.archived = 0) then 1 else 0 end as "overseenByAll"
from "members"
where "orgId" = +? and "id" in (+?)
  -- SEARCH members USING INDEX sqlite_autoindex_members_2 (orgId=? AND id=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH memberBranches USING COVERING INDEX sqlite_autoindex_memberBranches_1 (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH branch USING INDEX sqlite_autoindex_branches_2 (orgId=?)

select "memberId"
from "taskAssignees"
where "taskId" = (select "id"
from "tasks"
where "seriesId" = +? and "slot" is not null
order by "slot" desc limit +?)
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)
  -- SCALAR SUBQUERY 1
  -- SEARCH tasks USING INDEX one_task_per_slot (seriesId=? AND slot>?)

select max("position") as "last"
from "taskEvents"
where "taskId" = +?
  -- SEARCH taskEvents USING COVERING INDEX sqlite_autoindex_taskEvents_2 (taskId=?)

update "taskSeries"
set "lookedAt" = +?
where "id" = +?
  -- SEARCH taskSeries USING INDEX sqlite_autoindex_taskSeries_1 (id=?)

insert into "tasks" ("title", "description", "branchId", "priority", "windowMin", "dueAt", "id", "orgId", "status", "seriesId", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "checklist", "unassigned", "lapsed", "passed", "slot", "onShiftIds", "searchText")
values (+?, …)
  -- SEARCH photos USING COVERING INDEX photos_by_task (taskId=? AND orgId=?)
  -- SEARCH timeEntries USING INDEX time_by_task (taskId=?)
  -- SEARCH taskEvents USING INDEX sqlite_autoindex_taskEvents_2 (taskId=?)
  -- SEARCH taskAssignees USING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)

update "taskSeries"
set "nextDueAt" = +?
where "id" = +?
  -- SEARCH taskSeries USING INDEX sqlite_autoindex_taskSeries_1 (id=?)

-- THE TIMED JOB LAPSEROUNDS

select "id"
from "organisations"
where exists (select 1
from tasks
where "orgId" = organisations.id and status = 'open' and lapsed = 0 and "seriesId" is not null and "dueAt" <= +? and checklist not like '%"doneAt":"%')
  -- SCAN organisations USING COVERING INDEX sqlite_autoindex_organisations_1
  -- SEARCH tasks EXISTS USING INDEX open_rounds (orgId=? AND status=? AND lapsed=? AND dueAt<?)

select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where "orgId" = +? and status = 'open' and lapsed = 0 and "seriesId" is not null and "dueAt" <= +? and checklist not like '%"doneAt":"%'
order by "dueAt" limit +?
  -- SEARCH tasks USING INDEX open_rounds (orgId=? AND status=? AND lapsed=? AND dueAt<?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)

update "tasks"
set "status" = +?, "lapsed" = +?, "finishedAt" = +?
where "id" = +?
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)

-- THE TIMED JOB TELLOFOVERDUETASKS

select "id"
from "organisations"
where exists (select 1
from tasks
where "orgId" = organisations.id and "finishedAt" is null and "overdueTold" = 0 and "dueAt" < +?)
  -- SCAN organisations USING COVERING INDEX sqlite_autoindex_organisations_1
  -- SEARCH tasks EXISTS USING COVERING INDEX tasks_falling_due (orgId=? AND overdueTold=? AND finishedAt=? AND dueAt<?)

select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where "orgId" = +? and "finishedAt" is null and "overdueTold" = 0 and "dueAt" < +?
order by "dueAt" desc limit +?
  -- SEARCH tasks USING INDEX tasks_falling_due (orgId=? AND overdueTold=? AND finishedAt=? AND dueAt<?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)

select "id", "status"
from "members"
where "id" in (+?, …)
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)

select "memberId"
from "mutedNotices"
where "memberId" in (+?, …) and "kind" = +?
  -- SEARCH mutedNotices USING COVERING INDEX sqlite_autoindex_mutedNotices_1 (memberId=? AND kind=?)

select "memberId"
from "mailedKinds"
where "memberId" in (+?, …) and "kind" = +?
  -- SEARCH mailedKinds USING COVERING INDEX sqlite_autoindex_mailedKinds_1 (memberId=? AND kind=?)

update "tasks"
set "overdueTold" = +?
where "id" = +?
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)

insert into "notices" ("orgId", "kind", "subjectId", "actorId", "id", "memberId", "createdAt", "readAt", "mailAt")
values (+?, …), (+?, …)
  -- SCAN 2-ROW VALUES CLAUSE

-- THE TIMED JOB EXPIREPHOTOS

select "orgId"
from "photoStores"
where "dayEndsAt" <= +?
order by "dayEndsAt" limit +?
  -- SEARCH photoStores USING INDEX photo_stores_by_day_end (dayEndsAt<?)

-- THE TIMED JOB DELETEDROPPEDPHOTOS

select "file"
from "droppedPhotos" limit +?
  -- SCAN droppedPhotos USING COVERING INDEX sqlite_autoindex_droppedPhotos_1

-- THE TIMED JOB FINISHCLOSINGS

select distinct "orgId"
from "payClosings"
where stored = 0
  -- SCAN payClosings USING COVERING INDEX closings_to_store

-- THE TIMED JOB CHECKPUNCHES

select "id"
from "organisations"
left join "payCheckDays" on "payCheckDays"."orgId" = "organisations"."id"
where ("day" is null or "day" != +?) limit +?
  -- SCAN organisations USING COVERING INDEX sqlite_autoindex_organisations_1
  -- SEARCH payCheckDays USING INDEX sqlite_autoindex_payCheckDays_1 (orgId=?) LEFT-JOIN

select "id" as "memberId"
from "members"
where "orgId" = +?
  -- SEARCH members USING COVERING INDEX sqlite_autoindex_members_2 (orgId=?)

select "id" as "memberId", "displayName", "payrollNumber", "homeBranchId", "status", "storedThrough", "leavePaid", coalesce("lookFrom", ( select substr(case when hours < punch then hours else punch end, 1, 10)
from (select (select min("inAt")
from attendance
where attendance."memberId" = members.id) as punch, (select min(start)
from "timeEntries" as piece
where piece."memberId" = members.id) as hours) as firsts)) as "lookFrom", (select min(day)
from "timeEntries" as piece
where piece."memberId" = members.id and piece.status != 'approved') as "firstOpenDay"
from "members"
left join "payProgress" on "payProgress"."memberId" = "members"."id"
left join "payChecks" on "payChecks"."memberId" = "members"."id"
where "members"."orgId" = +? and (true and "members"."id" in (+?, …))
order by "id"
  -- SEARCH members USING INDEX sqlite_autoindex_members_2 (orgId=? AND id=?)
  -- SEARCH payProgress USING INDEX sqlite_autoindex_payProgress_1 (memberId=?) LEFT-JOIN
  -- SEARCH payChecks USING INDEX sqlite_autoindex_payChecks_1 (memberId=?) LEFT-JOIN
  -- CORRELATED SCALAR SUBQUERY 4
  -- CO-ROUTINE firsts
  -- SCAN CONSTANT ROW
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH attendance USING COVERING INDEX attendance_by_member (memberId=?)
  -- CORRELATED SCALAR SUBQUERY 2
  -- SEARCH piece USING COVERING INDEX time_by_member (memberId=?)
  -- SCAN firsts
  -- CORRELATED SCALAR SUBQUERY 5
  -- SEARCH piece USING COVERING INDEX unapproved_time_for_reports (memberId=?)

with wanted as (select *
from (values (+?, …), (+?, …), (+?, …), (+?, …), (+?, …)) as "wanted") select record."memberId", record.day
from wanted cross join attendance as record
where record."memberId" = column1 and record."inAt" > column2 and record."inAt" < column3 and record."outAt" is not null and record.voided = 0 and not exists (select 1
from "timeEntries" as piece
where piece."memberId" = record."memberId" and piece.start = (substr("record"."inAt", 1, 17) || '00.000Z') and piece.held = 0 and (piece."end" = (substr("record"."outAt", 1, 17) || '00.000Z') or exists (select 1
from "timeEntries" as rest
where rest."memberId" = record."memberId" and rest.start = piece."end" and rest.held = 0 and rest."end" = (substr("record"."outAt", 1, 17) || '00.000Z'))))
union select piece."memberId", piece.day
from wanted cross join "timeEntries" as piece
where piece."memberId" = column1 and piece.start > column2 and piece.start < column3 and piece.minutes > 0 and coalesce((select case when record.voided = 0 then record."outAt" end
from attendance as record
where record."memberId" = piece."memberId" and record."inAt" <= (substr("piece"."start", 1, 17) || '59.999Z')
order by record."inAt" desc limit 1), '') < piece."end"
  -- MERGE (UNION)
  -- LEFT
  -- CO-ROUTINE wanted
  -- SCAN 5 CONSTANT ROWS
  -- SCAN wanted
  -- SEARCH record USING INDEX attendance_by_member (memberId=? AND inAt>? AND inAt<?)
  -- CORRELATED SCALAR SUBQUERY 8
  -- SEARCH piece USING COVERING INDEX time_by_member (memberId=? AND start=?)
  -- CORRELATED SCALAR SUBQUERY 7
  -- SEARCH rest USING COVERING INDEX time_by_member (memberId=? AND start=? AND end=? AND held=?)
  -- USE TEMP B-TREE FOR ORDER BY
  -- RIGHT
  -- CO-ROUTINE wanted
  -- SCAN 5 CONSTANT ROWS
  -- SCAN wanted
  -- SEARCH piece USING INDEX time_by_member (memberId=? AND start>? AND start<?)
  -- CORRELATED SCALAR SUBQUERY 10
  -- SEARCH record USING INDEX attendance_by_member (memberId=? AND inAt<?)
  -- USE TEMP B-TREE FOR ORDER BY

select "id", "memberId", "branchId", "day", "timeZone", "inAt", "outAt", "voided", "breaks"
from (values (+?, …)) as "wanted" cross join "attendance"
where "memberId" = "column1" and "inAt" > "column2" and "inAt" < "column3"
  -- CO-ROUTINE wanted
  -- SCAN CONSTANT ROW
  -- SCAN wanted
  -- SEARCH attendance USING INDEX attendance_by_member (memberId=? AND inAt>? AND inAt<?)

select "id", "groupId", "memberId", "day", "timeZone", "start", "end", "breakMin", "minutes", "status", "held", "recordId", "travel", "edited"
from (values (+?, …)) as "wanted" cross join "timeEntries"
where "memberId" = "column1" and "start" > "column2" and "start" < "column3"
  -- CO-ROUTINE wanted
  -- SCAN CONSTANT ROW
  -- SCAN wanted
  -- SEARCH timeEntries USING INDEX time_by_member (memberId=? AND start>? AND start<?)

delete
from "payChecks"
where "memberId" in (+?, …)
  -- SEARCH payChecks USING COVERING INDEX sqlite_autoindex_payChecks_1 (memberId=?)

insert into "payChecks" ("orgId", "memberId", "lookFrom")
values (+?, …), (+?, …), (+?, …), (+?, …), (+?, …)
  -- SCAN 5-ROW VALUES CLAUSE

-- THE TIMED JOB SETTLEABANDONEDIMPORTS

select *
from "imports"
  -- SCAN imports

-- THE TIMED JOB BEGINDUEERASURES

select *
from "deletionRequests"
where "status" = +?
order by "scope" desc, "requestedAt"
  -- SCAN deletionRequests
  -- USE TEMP B-TREE FOR ORDER BY

-- STOPPING A SERIES

select id as "id", "title" as "name"
from "taskSeries"
where "orgId" = +? and "stoppedAt" is null and ("branchId" is null or "branchId" in (+?))
  -- SEARCH taskSeries USING INDEX running_series (orgId=?)

select *
from "taskSeries"
where "orgId" = +? and "stoppedAt" is null and ("branchId" is null or "branchId" in (+?)) and id in (+?)
  -- SEARCH taskSeries USING INDEX sqlite_autoindex_taskSeries_2 (orgId=? AND id=?)

select "id", "branchId", "status", "dueAt", "slot"
from "tasks"
where "seriesId" = +? and "slot" >= +?
  -- SEARCH tasks USING INDEX one_task_per_slot (seriesId=? AND slot>?)

select "id", "branchId", "status", "dueAt", "slot"
from "tasks"
where "seriesId" = +? and "status" = +? and "dueAt" > +?
  -- SEARCH tasks USING INDEX rounds_by_due (seriesId=? AND status=? AND dueAt>?)

select "id", "orgId", "branchId", "title", "description", "priority", "dueAt", "status", "checklist", "seriesId", "windowMin", "lapsed", "passed", "reportedBy", "createdBy", "createdAt", "finishedAt", "updatedAt", "version", "sortKey", (select string_agg("memberId", ',')
from "taskAssignees"
where "taskId" = tasks.id) as "assigneeList"
from "tasks"
where "id" = +?
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)
  -- CORRELATED SCALAR SUBQUERY 1
  -- SEARCH taskAssignees USING COVERING INDEX sqlite_autoindex_taskAssignees_1 (taskId=?)

select "id", "status"
from "members"
where "id" in (+?)
  -- SEARCH members USING INDEX sqlite_autoindex_members_1 (id=?)

update "tasks"
set "status" = +?, "finishedAt" = +?, "version" = +?
where "id" = +?
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)

update "tasks"
set "status" = +?, "finishedAt" = +?, "updatedAt" = +?, "version" = +?
where "id" = +?
  -- SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)

update "taskSeries"
set "branchId" = +?, "title" = +?, "description" = +?, "priority" = +?, "assigneeIds" = +?, "checklist" = +?, "weekdays" = +?, "times" = +?, "createdBy" = +?, "stoppedAt" = +?, "toOnShift" = +?, "windowMin" = +?, "everyWeeks" = +?, "monthDay" = +?, "startsOn" = +?, "since" = +?, "nextDueAt" = +?, "lookedAt" = +?, "weeklyRounds" = +?
where "id" = +?
  -- SEARCH taskSeries USING INDEX sqlite_autoindex_taskSeries_1 (id=?)
