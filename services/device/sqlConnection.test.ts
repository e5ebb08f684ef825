import type { SQLiteDatabase } from "expo-sqlite";

import { createSqlConnection } from "./sqlConnection";

jest.mock("expo-sqlite", () => ({}));

function createMockConnection() {
  const getAllAsync = jest.fn().mockResolvedValue([]);
  const statement = {
    executeForRawResultAsync: jest.fn().mockResolvedValue({ getAllAsync }),
    finalizeAsync: jest.fn().mockResolvedValue(undefined),
  };
  const database: Partial<SQLiteDatabase> = {
    prepareAsync: jest.fn().mockResolvedValue(statement),
  };
  return { connection: createSqlConnection(database as SQLiteDatabase), statement, getAllAsync };
}

test("executeStatement returns every row as an array", async () => {
  const { connection, getAllAsync } = createMockConnection();
  getAllAsync.mockResolvedValue([["first"], ["second"]]);

  expect(await connection.executeStatement("SELECT name FROM tag")).toEqual([
    ["first"],
    ["second"],
  ]);
});

test("executeStatement binds timestamps, blobs and null without conversion", async () => {
  const { connection, statement } = createMockConnection();
  const parameters = [1_800_000_000_000, Uint8Array.of(0, 255), null];

  await connection.executeStatement("SELECT ?, ?, ?", parameters);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(parameters);
});

test("executeStatement finalizes the statement when reading its rows fails", async () => {
  const { connection, statement, getAllAsync } = createMockConnection();
  getAllAsync.mockRejectedValue(new Error("database disk image is malformed"));

  await expect(connection.executeStatement("SELECT 1")).rejects.toThrow("malformed");

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("executeStatement rejects with the statement's error when finalizing fails too", async () => {
  const { connection, statement } = createMockConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error("database or disk is full"));
  statement.finalizeAsync.mockRejectedValue(new Error("finalizeAsync has been rejected"));

  await expect(connection.executeStatement("COMMIT")).rejects.toThrow("database or disk is full");
});
