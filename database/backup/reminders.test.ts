import { createLibraryServices, createTestLibrary } from "@/tests/support/createTestLibrary";
import { openNodeConnection } from "@/tests/support/openNodeConnection";
import { seedBook, seedSource } from "@/tests/support/seedLibrary";

import { hasEditBetween } from "./reminders";

test.each([
  [100, false],
  [150, true],
  [200, false],
])("hasEditBetween(100, 200) with an edit at %d is %s", async (updatedAt, expected) => {
  const library = await createTestLibrary();
  await seedSource(library, { updatedAt });

  const hasEdit = await library.database.runQuery((handle) => hasEditBetween(handle, 100, 200));

  expect(hasEdit).toBe(expected);
});

test("hasEditBetween counts an edit to a book alone", async () => {
  const library = await createTestLibrary();
  await seedBook(library, { updatedAt: 150 });

  expect(await library.database.runQuery((handle) => hasEditBetween(handle, 100, 200))).toBe(true);
});

test("hasEditBetween scans neither phrases nor sources", async () => {
  const connection = openNodeConnection();
  const executeStatement = jest.fn(connection.executeStatement);
  const { database } = await createTestLibrary(
    createLibraryServices({ ...connection, executeStatement }),
  );
  executeStatement.mockClear();

  await database.runQuery((handle) => hasEditBetween(handle, 100, 200));

  expect(executeStatement).toHaveBeenCalled();
  for (const [statement, parameters] of executeStatement.mock.calls) {
    const plan = await connection.executeStatement(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    expect(plan.join()).toMatch(/SEARCH \w+ USING COVERING INDEX|SCAN books/);
  }
});
