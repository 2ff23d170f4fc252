export default `
create table imports (
  "orgId" text primary key references organisations (id) on delete cascade,
  id text not null,
  kind text not null,
  "actorId" text not null,
  closing text,
  done integer not null,
  total integer not null,
  "touchedAt" text not null,
  failures integer not null,
  foreign key ("orgId", "actorId") references members ("orgId", id) on delete cascade
);

create table "importParts" (
  "orgId" text not null references imports ("orgId") on delete cascade,
  number integer not null,
  steps text not null,
  primary key ("orgId", number)
);
`;
