import { settings } from "@/database/schema";
import type { QueryHandle, Settings } from "@/database/types";

export async function insertSettingsIfAbsent(handle: QueryHandle): Promise<void> {
  await handle.insert(settings).values({ id: 1 }).onConflictDoNothing();
}

export async function getSettings(handle: QueryHandle): Promise<Settings> {
  const [row] = await handle.select().from(settings);
  if (!row) throw new Error("The settings table has no row with id=1");
  return row;
}

export async function updateSettings(
  handle: QueryHandle,
  changes: Partial<Settings>,
): Promise<void> {
  await handle.update(settings).set(changes);
}
