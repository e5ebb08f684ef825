import type { Database } from "@/database/types";
import type { Services } from "@/services/types";

export type LibraryServices = Pick<
  Services,
  "generateId" | "imageProcessor" | "imageStore" | "openConnection" | "textRecognizer"
>;

/** The open database with the services that operations on it need. It has no React in it. */
export interface Library extends Omit<LibraryServices, "openConnection"> {
  database: Database;
}
