import type { Device } from "@/tests/faults/Device";
import { readStateAfterRestart } from "@/tests/faults/deviceState";

import { BOOK_OPERATIONS } from "./bookOperations";
import { DRAFT_OPERATIONS, NEW_DRAFT_OPERATIONS } from "./draftOperations";
import { LIBRARY_OPERATIONS } from "./libraryOperations";
import { PHRASE_OPERATIONS, SOURCE_OPERATIONS } from "./phraseOperations";
import { TAG_OPERATIONS } from "./tagOperations";

const OPERATION_FACTORIES = {
  ...NEW_DRAFT_OPERATIONS,
  ...DRAFT_OPERATIONS,
  ...SOURCE_OPERATIONS,
  ...PHRASE_OPERATIONS,
  ...BOOK_OPERATIONS,
  ...TAG_OPERATIONS,
  ...LIBRARY_OPERATIONS,
};

export const OPERATION_NAMES = Object.keys(OPERATION_FACTORIES);

interface Step {
  operationName: string;
  /** Selects the book, source, phrase and tag, modulo each table's row count. */
  rowIndex: number;
  text: string;
}

/** Returns null when the app does not offer the operation in the current state of `device`. */
export async function createOperation(device: Device, { operationName, rowIndex, text }: Step) {
  const { tables } = await readStateAfterRestart(device);
  const selectRow = <Row>(rows: Row[]) => rows[rowIndex % rows.length];
  const operation = OPERATION_FACTORIES[operationName]?.({
    tables,
    book: selectRow(tables.books),
    draft: selectRow(tables.drafts),
    phrase: selectRow(tables.phrases),
    source: selectRow(tables.sources),
    tag: selectRow(tables.tags),
    text,
  });
  return operation || null;
}
