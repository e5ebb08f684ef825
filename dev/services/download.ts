/** Starts a browser download of `uri` and returns `fileName`. */
export async function downloadFile(fileName: string, uri: string): Promise<string> {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
  return fileName;
}

export function downloadText(fileName: string, text: string): Promise<string> {
  return downloadFile(fileName, URL.createObjectURL(new Blob([text])));
}
