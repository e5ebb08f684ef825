import { getStringAsync, setImageAsync, setStringAsync } from "expo-clipboard";

import type { Clipboard } from "@/services/types";

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),

  async writeText(text) {
    const isWritten = await setStringAsync(text);
    if (!isWritten) throw new Error(`The clipboard refused the text: length=${text.length}`);
  },

  writeImage: (pngBase64) => setImageAsync(pngBase64),
};
