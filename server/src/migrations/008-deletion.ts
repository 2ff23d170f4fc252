export default `
create table "deletionRequests" (
  id text primary key,
  "userId" text references users (id) on delete set null,
  "orgId" text references organisations (id) on delete set null,
  scope text not null,
  "requestedAt" text not null,
  status text not null
);
create unique index one_request_for_a_person on "deletionRequests" ("userId") where scope = 'me';
create unique index one_request_for_an_organisation on "deletionRequests" ("orgId");
`;
