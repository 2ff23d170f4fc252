export default `
create table users (
  id text primary key,
  email text not null unique,
  "displayName" text not null,
  "passwordHash" text,
  "emailProvenAt" text,
  "createdAt" text not null
);

create table sessions (
  "tokenHash" text primary key,
  "userId" text not null references users (id) on delete cascade,
  "expiresAt" text not null,
  "linkUsedAt" text
);
create index sessions_by_user on sessions ("userId");

create table "signInLinks" (
  "tokenHash" text primary key,
  email text not null,
  "expiresAt" text not null
);
create index links_by_email on "signInLinks" (email);

create table attempts (
  "keyHash" text primary key,
  count integer not null,
  "resetAt" text not null
);
`;
