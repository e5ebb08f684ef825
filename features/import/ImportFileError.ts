export type ImportFileProblem = "tooLarge" | "notUtf8" | "unknownFormat" | "noEntries";

/** The picked file as a whole cannot be imported. */
export class ImportFileError extends Error {
  readonly problem: ImportFileProblem;

  constructor(problem: ImportFileProblem) {
    super(`The file cannot be imported: problem=${problem}`);
    this.problem = problem;
  }
}
