import type { ImageStore } from "@/services/types";

const DIRECTORY_URI = "file:///images/";

/** An in-memory image directory and cache. A test image is any short text. */
export class FakeImageStore implements ImageStore {
  /** Every file by URI, in the image directory or the cache. */
  readonly files = new Map<string, Uint8Array>();
  private temporaryFileCount = 0;

  createTemporaryFile(content: string): string {
    this.temporaryFileCount += 1;
    const temporaryUri = `file:///cache/${this.temporaryFileCount}.jpg`;
    this.files.set(temporaryUri, Uint8Array.from(Buffer.from(content)));
    return temporaryUri;
  }

  readContent(uri: string): string {
    return Buffer.from(this.getBytes(uri)).toString();
  }

  getUri(fileName: string): string {
    return DIRECTORY_URI + fileName;
  }

  getDisplaySource(fileName: string): { uri: string; cacheKey: string } {
    return { uri: this.getUri(fileName), cacheKey: fileName };
  }

  async hasFile(fileName: string): Promise<boolean> {
    return this.files.has(this.getUri(fileName));
  }

  async listFileNames(): Promise<string[]> {
    return this.listStoredUris().map((uri) => uri.slice(DIRECTORY_URI.length));
  }

  async getTotalByteCount(): Promise<number> {
    return this.listStoredUris().reduce((sum, uri) => sum + this.getBytes(uri).length, 0);
  }

  async readBytes(fileName: string): Promise<Uint8Array> {
    return this.getBytes(this.getUri(fileName));
  }

  async writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
    this.files.set(this.getUri(fileName), Uint8Array.from(bytes));
  }

  async renameFile(fileName: string, newFileName: string): Promise<void> {
    this.moveFile(this.getUri(fileName), newFileName);
  }

  async deleteFile(fileName: string): Promise<void> {
    this.files.delete(this.getUri(fileName));
  }

  async importTemporaryFile(temporaryUri: string, fileName: string): Promise<void> {
    this.moveFile(temporaryUri, fileName);
  }

  async downloadTemporaryFile(url: string): Promise<string> {
    return this.createTemporaryFile(url);
  }

  async deleteTemporaryFile(temporaryUri: string): Promise<void> {
    this.files.delete(temporaryUri);
  }

  private listStoredUris(): string[] {
    return [...this.files.keys()].filter((uri) => uri.startsWith(DIRECTORY_URI)).sort();
  }

  private getBytes(uri: string): Uint8Array {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`No file at uri=${uri}`);
    return bytes;
  }

  private moveFile(uri: string, fileName: string): void {
    this.files.set(this.getUri(fileName), this.getBytes(uri));
    this.files.delete(uri);
  }
}
