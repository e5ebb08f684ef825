import { subDays } from "date-fns/subDays";

import { hasEditBetween } from "@/database/backup/reminders";
import { getSettings } from "@/database/queries/settings";
import type { QueryHandle } from "@/database/types";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";

const OVERDUE_DAY_COUNT = 30;

async function isBackupOverdue(handle: QueryHandle): Promise<boolean> {
  const { lastBackupAt } = await getSettings(handle);
  const cutoffTime = subDays(Date.now(), OVERDUE_DAY_COUNT).getTime();
  return hasEditBetween(handle, lastBackupAt ?? 0, cutoffTime);
}

/** Whether a change has gone more than `OVERDUE_DAY_COUNT` days without a backup. */
export function useIsBackupOverdue(): boolean {
  return useLibraryQuery(["isBackupOverdue"], isBackupOverdue).data ?? false;
}
