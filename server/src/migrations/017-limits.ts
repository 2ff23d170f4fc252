export default `
create table "orgLimits" (
  "orgId" text not null references organisations (id) on delete cascade,
  name text not null,
  value integer not null,
  primary key ("orgId", name)
);
`;
