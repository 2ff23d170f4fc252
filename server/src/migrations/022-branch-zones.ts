export default `alter table branches add column "timeZone" text;`;
