import type { ShareSheet } from "@/services/types";

import { downloadFile, downloadText } from "./download";

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await downloadText("shared.txt", text);
  },
  async shareImage(temporaryUri) {
    await downloadFile("shared.png", temporaryUri);
  },
};
