/** Prefixes the message of a rejection with `label`, because Jest's `expect` takes no message. */
export async function labelFailure<Result>(label: string, check: Promise<Result>) {
  try {
    return await check;
  } catch (error) {
    throw new Error(`${label}\n${(error as Error).stack}`);
  }
}
