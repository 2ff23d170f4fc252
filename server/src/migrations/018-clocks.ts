export default `
create table "formerZones" (
  "orgId" text not null references organisations (id) on delete cascade,
  "timeZone" text not null,
  primary key ("orgId", "timeZone")
);

insert into "formerZones"
  select "orgId", "timeZone" from attendance
  union select "orgId", "timeZone" from "timeEntries"
  except select id, "timeZone" from organisations;

create table "serverClock" (
  id integer primary key,
  "readAt" text not null,
  jumps text not null
);
`;
