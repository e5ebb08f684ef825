import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

const lineSchema = z.object({
  text: z.string(),
  frame: z
    .object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() })
    .optional(),
  cornerPoints: z.array(z.object({ x: z.number(), y: z.number() })).optional(),
});

const evaluationPageSchema = z.object({
  category: z.string(),
  origin: z.string(),
  imageWidth: z.number(),
  imageHeight: z.number(),
  blocks: z.array(z.object({ lines: z.array(lineSchema) })),
  expected: z.object({ text: z.string(), pageLabel: z.string().nullable() }),
});

export type EvaluationPage = z.infer<typeof evaluationPageSchema>;

/** Reads every .json file in `directory`. Throws if there is none, or if one is invalid. */
export function readEvaluationPages(directory: string): EvaluationPage[] {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(".json"));
  if (fileNames.length === 0) throw new Error(`Directory ${directory} contains no .json file.`);
  return fileNames.sort().map((fileName) => readEvaluationPage(path.join(directory, fileName)));
}

function readEvaluationPage(filePath: string): EvaluationPage {
  try {
    return evaluationPageSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`File ${filePath} is not an evaluation page:\n${reason}`);
  }
}
