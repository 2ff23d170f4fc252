// A correction that gave no check-out used to take a record off the review list all the same.
export default `
update attendance set "needsReview" = 1
where "outAt" is null and status = 'closed' and voided = 0 and "needsReview" = 0
  and not exists (
    select 1 from "attendanceEvents" as events where events."recordId" = attendance.id and events.kind = 'reviewed'
  );
`;
