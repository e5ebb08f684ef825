import { getPreviewOption } from "./previewOptions";

const SLOW_DELAY_MS = 150;

/**
 * Wraps `operation` with the fault that the option `name` selects. The URL is read at each call,
 * so `history.replaceState` starts or ends a fault in a running preview.
 */
export function injectFault<Arguments extends unknown[], Result>(
  name: "database" | "files" | "images",
  operation: (...operationArguments: Arguments) => Promise<Result>,
): (...operationArguments: Arguments) => Promise<Result> {
  return async (...operationArguments) => {
    const fault = getPreviewOption(name);
    if (fault === "failed") throw new Error(`Simulated failure: ${name}=failed`);
    if (fault === "storageFull") throw new Error(`Simulated ENOSPC: ${name}=storageFull`);
    if (fault === "stalled") await new Promise(() => undefined);
    if (fault === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return operation(...operationArguments);
  };
}
