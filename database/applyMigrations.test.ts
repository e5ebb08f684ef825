import { openNodeConnection } from "@/tests/support/openNodeConnection";

import { applyMigrations, NewerFormatError } from "./applyMigrations";
import { MIGRATIONS } from "./migrations";
import journal from "./migrations/meta/_journal.json";

const POPULATED_SCHEMA = `
  create table parents (id integer primary key);
  create table children (parentId integer references parents (id) on delete cascade);
  insert into parents values (1);
  insert into children values (1);`;
const REBUILD_PARENTS = `
  create table new_parents (id integer primary key, name text);
  insert into new_parents (id) select id from parents;
  drop table parents;
  alter table new_parents rename to parents;`;

async function openPopulatedConnection() {
  const connection = openNodeConnection();
  await applyMigrations(connection, [POPULATED_SCHEMA]);
  return connection;
}

test("MIGRATIONS lists every generated migration", () => {
  expect(MIGRATIONS).toHaveLength(journal.entries.length);
});

test("a table rebuild does not cascade to its child rows", async () => {
  const connection = await openPopulatedConnection();

  await applyMigrations(connection, [POPULATED_SCHEMA, REBUILD_PARENTS]);

  expect(await connection.executeStatement("select * from children")).toEqual([[1]]);
});

test("foreign keys are on after migrating", async () => {
  const connection = await openPopulatedConnection();

  expect(await connection.executeStatement("PRAGMA foreign_keys")).toEqual([[1]]);
});

test.each([
  ["breaks a foreign key", "delete from parents"],
  ["fails part of the way", "delete from children; delete from parents; select * from absent"],
])("a migration that %s is rolled back", async (_description, migration) => {
  const connection = await openPopulatedConnection();

  await expect(applyMigrations(connection, [POPULATED_SCHEMA, migration])).rejects.toBeDefined();

  expect(
    await connection.executeStatement("select id, user_version from parents, pragma_user_version"),
  ).toEqual([[1, 1]]);
});

test("a database newer than the app is refused", async () => {
  const connection = await openPopulatedConnection();

  await expect(applyMigrations(connection, [])).rejects.toBeInstanceOf(NewerFormatError);
});
