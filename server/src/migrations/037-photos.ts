export default `
create table photos (
  id text primary key,
  "orgId" text not null,
  "taskId" text,
  "seriesId" text,
  kind text not null,
  "stepId" text,
  "noteId" text,
  width integer not null,
  height integer not null,
  bytes integer not null,
  "addedBy" text not null,
  "addedAt" text not null,
  file text not null,
  "storedOnDay" integer not null,
  check (("taskId" is null) != ("seriesId" is null)),
  foreign key ("orgId", "taskId") references tasks ("orgId", id) on delete cascade,
  foreign key ("orgId", "seriesId") references "taskSeries" ("orgId", id) on delete cascade,
  foreign key ("orgId", "addedBy") references members ("orgId", id) on delete cascade
);
create index photos_by_task on photos ("taskId", "orgId");
create index photos_by_series on photos ("seriesId", "orgId") where "seriesId" is not null;
create index photos_by_member on photos ("addedBy", id);
create index photos_by_age on photos ("orgId", "storedOnDay", id);

create table "photoStores" (
  "orgId" text primary key references organisations (id) on delete cascade,
  bytes double precision not null,
  "keepDays" integer,
  day integer not null,
  "dayEndsAt" text not null
);
create index photo_stores_by_day_end on "photoStores" ("dayEndsAt");

create table "droppedPhotos" (
  file text primary key,
  "orgId" text not null references organisations (id) on delete cascade
);
`;
