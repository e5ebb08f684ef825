import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";

import { getTableColumns, getTableName, sql, type Table } from "drizzle-orm";

import * as schema from "@/database/schema";
import type { QueryHandle } from "@/database/types";
import type { TestLibrary } from "@/tests/support/createTestLibrary";

import type { Device } from "./Device";

type Schema = typeof schema;
export type Tables = { [Name in keyof Schema]: Schema[Name]["$inferSelect"][] };

export interface DeviceState {
  tables: Tables;
  /** The content of each file in the image directory, by file name. */
  images: Record<string, string>;
  backupHash: string | null;
}

/** Thousands of states are read, and Drizzle's query builder would take most of that time. */
async function readRows(handle: QueryHandle, table: Table) {
  const columns = Object.entries(getTableColumns(table));
  const columnList = columns.map(([, column]) => `"${column.name}"`).join();
  // Every primary key lies within its table's first two columns.
  const statement = `select ${columnList} from ${getTableName(table)} order by 1, 2`;
  return (await handle.values(sql.raw(statement))).map((row) =>
    Object.fromEntries(
      columns.map(([key, column], index) => [
        key,
        row[index] === null ? null : column.mapFromDriverValue(row[index]),
      ]),
    ),
  );
}

export async function readState(
  { backupPath }: Device,
  { database, imageStore }: TestLibrary,
): Promise<DeviceState> {
  const tables: Record<string, unknown[]> = {};
  for (const [name, table] of Object.entries(schema)) {
    tables[name] = await database.runQuery((handle) => readRows(handle, table));
  }
  const images: Record<string, string> = {};
  for (const fileName of await imageStore.listFileNames()) {
    images[fileName] = Buffer.from(await imageStore.readBytes(fileName)).toString();
  }
  const backupBytes = backupPath === null ? null : await readFile(backupPath);
  const backupHash = backupBytes && createHash("sha1").update(backupBytes).digest("hex");
  return { tables: tables as Tables, images, backupHash };
}

export async function readStateAfterRestart(device: Device): Promise<DeviceState> {
  const state = await readState(device, await device.startApp());
  await device.stopApp();
  return state;
}
