import { createHash } from "node:crypto";
import { cpSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { BackupFile, BackupStore, OutputDirectory, SqlConnection } from "@/services/types";
import {
  createLibraryServices,
  createTestLibrary,
  type TestLibrary,
} from "@/tests/support/createTestLibrary";
import { createNodeBackupStore, createOutputDirectory } from "@/tests/support/nodeFiles";
import { openNodeConnection } from "@/tests/support/openNodeConnection";
import { createTemporaryDirectory } from "@/tests/support/temporaryFiles";

import { interceptCalls, type CallListener } from "./interceptCalls";

/** What outlives the app's process: a SQLite file, the image directory and the latest backup. */
export class Device {
  backupPath: string | null = null;

  private readonly databaseDirectory = createTemporaryDirectory();
  private readonly services = createLibraryServices();
  private connection: SqlConnection | null = null;
  private onCall: CallListener | null = null;

  /** Copies the files as they are now, which mid-transaction is what a killed process leaves. */
  clone(): Device {
    const clone = new Device();
    clone.backupPath = this.backupPath;
    cpSync(this.databaseDirectory, clone.databaseDirectory, { recursive: true });
    for (const [uri, bytes] of this.services.imageStore.files) {
      clone.services.imageStore.files.set(uri, bytes);
    }
    return clone;
  }

  /** Opens the library on a new connection. Two starts at one mocked time generate the same ids. */
  async startApp(): Promise<TestLibrary> {
    await this.stopApp();
    let idCount = 0;
    const services = {
      ...this.services,
      generateId: () => `${Date.now()}-${(idCount += 1)}`,
      imageProcessor: this.interceptService(this.services.imageProcessor),
      imageStore: this.interceptService(this.services.imageStore),
      openConnection: () => this.openConnection(),
    };
    return createTestLibrary(services);
  }

  async stopApp(): Promise<void> {
    await this.connection?.close();
    this.connection = null;
  }

  /** Lists the calls of `action`, and each distinct set of files that a crash in it can leave. */
  async recordCalls<Result>(action: () => Promise<Result>) {
    const callNames: string[] = [];
    const crashesByHash = new Map<string, { callName: string; device: Device }>();
    this.onCall = (callName) => {
      callNames.push(callName);
      const hash = this.hashFiles();
      if (!crashesByHash.has(hash)) crashesByHash.set(hash, { callName, device: this.clone() });
    };
    const result = await action();
    this.onCall = null;
    return { result, callNames, crashes: [...crashesByHash.values()] };
  }

  /** Runs `action` while its call with `callIndex`, and no other, rejects. */
  async injectFailure<Result>(callIndex: number, action: () => Promise<Result>) {
    let callCount = 0;
    this.onCall = () => {
      callCount += 1;
      if (callCount === callIndex + 1) throw new Error("Injected failure");
    };
    const [result] = await Promise.allSettled([action()]);
    this.onCall = null;
    if (callIndex < 0 || callIndex >= callCount) {
      throw new Error(`callIndex=${callIndex} is out of range for callCount=${callCount}`);
    }
    return result;
  }

  createBackupStore(): BackupStore {
    const store = this.interceptService(createNodeBackupStore(createTemporaryDirectory()));
    const interceptFile = (file: BackupFile) =>
      this.interceptService({ ...file, connection: this.interceptService(file.connection) });
    return {
      createFile: () => store.createFile().then(interceptFile),
      openCopy: (pickedFile) => store.openCopy(pickedFile).then(interceptFile),
    };
  }

  /** A file that is copied to this directory becomes `backupPath`. */
  createBackupDirectory(): OutputDirectory {
    const directoryPath = createTemporaryDirectory();
    const directory = createOutputDirectory(directoryPath);
    return {
      ...directory,
      copyFile: async (fileName, temporaryUri) => {
        this.backupPath = path.join(directoryPath, fileName);
        return directory.copyFile(fileName, temporaryUri);
      },
    };
  }

  private hashFiles(): string {
    const hash = createHash("sha1").update(String(this.backupPath));
    for (const fileName of readdirSync(this.databaseDirectory)) {
      hash.update(readFileSync(path.join(this.databaseDirectory, fileName)));
    }
    for (const [uri, bytes] of this.services.imageStore.files) hash.update(uri).update(bytes);
    return hash.digest("hex");
  }

  private async openConnection(): Promise<SqlConnection> {
    this.onCall?.("openConnection()");
    this.connection = openNodeConnection(path.join(this.databaseDirectory, "library.db"));
    // These tests simulate a killed process, not a power cut, so fsync would only cost time.
    await this.connection.executeScript("PRAGMA synchronous = OFF");
    return this.interceptService(this.connection);
  }

  private interceptService<Service extends object>(service: Service): Service {
    return interceptCalls(service, (callName) => this.onCall?.(callName));
  }
}
