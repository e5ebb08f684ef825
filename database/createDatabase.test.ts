import { createTestLibrary } from "@/tests/support/createTestLibrary";

import { listTags } from "./queries/tags";
import { tags } from "./schema";

test("a query issued during a transaction that fails sees none of its changes", async () => {
  const { database } = await createTestLibrary();

  const [transaction, query] = await Promise.allSettled([
    database.runTransaction(async (handle) => {
      await handle.delete(tags);
      throw new Error("Injected failure");
    }),
    database.runQuery(async (handle) => (await listTags(handle)).length),
  ]);

  expect(transaction.status).toBe("rejected");
  expect(query).toEqual({ status: "fulfilled", value: 8 });
});
