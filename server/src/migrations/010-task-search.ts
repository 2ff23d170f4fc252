// For SQLite alone. The index knows a task by a number of its own, as rebuilding the file may change a rowid.
const numberOf = (task: 'old' | 'new'): string =>
  `(select number from "searchNumbers" where "taskId" = ${task}.id)`;

export default `
create table "searchNumbers" (number integer primary key, "taskId" text not null unique);
create virtual table "searchIndex"
  using fts5("searchText", content = '', contentless_delete = 1, detail = none, tokenize = 'trigram case_sensitive 1');

create trigger index_task after insert on tasks begin
  insert into "searchNumbers" ("taskId") values (new.id); insert into "searchIndex" (rowid, "searchText")
  values (${numberOf('new')}, new."searchText"); end;
create trigger reindex_task after update of "searchText" on tasks when new."searchText" != old."searchText" begin
  update "searchIndex" set "searchText" = new."searchText" where rowid = ${numberOf('new')}; end;
create trigger unindex_task after delete on tasks begin
  delete from "searchIndex" where rowid = ${numberOf('old')}; delete from "searchNumbers"
  where "taskId" = old.id; end;
`;
