import type { Book } from "@/database/types";
import type { BookHit } from "@/domain/book/types";

import type { BookFields } from "./bookOperations";

export function getFieldsOfBook({ title, author, publisher, thumbnailPath }: Book): BookFields {
  return {
    title,
    author: author ?? "",
    publisher: publisher ?? "",
    cover: thumbnailPath ? { kind: "stored", fileName: thumbnailPath } : { kind: "none" },
  };
}

/** Without `hit` the fields are empty, for manual entry. */
export function getFieldsOfHit(hit: BookHit | undefined): BookFields {
  return {
    title: hit?.title ?? "",
    author: hit?.authors.join(", ") ?? "",
    publisher: hit?.publisher ?? "",
    cover: hit?.thumbnailUrl ? { kind: "remote", uri: hit.thumbnailUrl } : { kind: "none" },
  };
}
