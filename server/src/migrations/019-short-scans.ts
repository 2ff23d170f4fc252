// The timed jobs and the limit on rounds read these indexes, where they used to read every row.
const itemsIn = (list: string): string => `(1 + length(${list}) - length(replace(${list}, ',', '')))`;

export default `
create index sessions_by_expiry on sessions ("expiresAt");
create index links_by_expiry on "signInLinks" ("expiresAt");
create index attempts_by_reset on attempts ("resetAt");

alter table "taskSeries" add column "weeklyRounds" integer not null default 0;
update "taskSeries" set "weeklyRounds" = ${itemsIn('times')} * ${itemsIn('weekdays')}
  * (1 + (octet_length(description) + octet_length(checklist) + octet_length("assigneeIds")) / 2000);
create index running_series on "taskSeries" ("orgId", "weeklyRounds", "branchId", id) where "stoppedAt" is null;
drop index series_by_next;
create index series_by_next on "taskSeries" ("nextDueAt", "lookedAt", "orgId", id) where "stoppedAt" is null;
`;
