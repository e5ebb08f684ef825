import { injectFault } from "@/dev/injectFault";
import type { FilePicker, PickedFile } from "@/services/types";

import { downloadFile, downloadText } from "./download";

async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  return {
    uri: URL.createObjectURL(file),
    byteCount: file.size,
    readBytes: injectFault("files", async () => new Uint8Array(await file.arrayBuffer())),
  };
}

export const filePicker: FilePicker = {
  pickFile,
  pickDirectory: async () => ({
    writeText: injectFault("files", downloadText),
    copyFile: injectFault("files", downloadFile),
  }),
};
