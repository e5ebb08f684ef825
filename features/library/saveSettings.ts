import { updateSettings } from "@/database/queries/settings";
import type { Settings } from "@/database/types";

import type { Library } from "./types";

export function saveSettings({ database }: Library, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction((handle) => updateSettings(handle, changes));
}
