import type { Book, Phrase, Source, Tag } from "@/database/types";
import type { Draft } from "@/domain/source/types";
import type { Device } from "@/tests/faults/Device";
import type { Tables } from "@/tests/faults/deviceState";
import type { TestLibrary } from "@/tests/support/createTestLibrary";

export type Action = (library: TestLibrary, device: Device) => Promise<unknown>;

export interface Operation {
  run: Action;
  /** Produces the lesser result with which `run` may resolve when an optional step fails. */
  runFallback?: Action;
}

/** The rows that the user has opened, and what they type or photograph. */
interface OperationInput {
  tables: Tables;
  book: Book | undefined;
  draft: Draft | undefined;
  phrase: Phrase | undefined;
  source: Source | undefined;
  tag: Tag | undefined;
  text: string;
}

/** Returns no operation when the app does not offer it for `input`. */
export type OperationFactory = (input: OperationInput) => Operation | false | undefined;
