export default `
alter table organisations add column pay text not null default '{}';
alter table organisations add column "formerWeeks" text not null default '[]';
alter table organisations add column "closedThrough" text;
`;
