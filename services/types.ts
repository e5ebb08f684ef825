import type { ComponentType, Ref } from "react";
import type { StyleProp, TextStyle, View, ViewStyle } from "react-native";

import type { BookHit } from "@/domain/book/types";
import type { OcrPage } from "@/domain/ocr/types";
import type { Appearance } from "@/domain/settings/types";
import type { TextRange } from "@/domain/text/types";

export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface TextRecognizer {
  /** `imageUri` is an existing, upright JPEG from `ImageStore.getUri`. */
  recognizeText(imageUri: string): Promise<OcrPage>;
}

export interface BookSearch {
  /** Searches by ISBN when `query` is one, otherwise by title. Rejects with `BookSearchError`. */
  search(query: string): Promise<BookHit[]>;
}

/** The private image directory. Each write is atomic and replaces a file of the same name. */
export interface ImageStore {
  getUri(fileName: string): string;
  /** The `source` for expo-image. It changes when the file is replaced. */
  getDisplaySource(fileName: string): { uri: string; cacheKey: string };
  hasFile(fileName: string): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  getTotalByteCount(): Promise<number>;
  readBytes(fileName: string): Promise<Uint8Array>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  renameFile(fileName: string, newFileName: string): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(fileName: string): Promise<void>;
  /** Moves the cache file at `temporaryUri` into the directory. */
  importTemporaryFile(temporaryUri: string, fileName: string): Promise<void>;
  /** Downloads `url` to the cache and returns the temporary URI. Rejects after a timeout. */
  downloadTemporaryFile(url: string): Promise<string>;
  /** Deletes a camera, picker, processor or view-capture output from the cache. Never rejects. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
}

/** Each method writes a JPEG at quality 0.8 to the cache and returns its temporary URI. */
export interface ImageProcessor {
  /** Applies the orientation, drops metadata and scales down to `maxLongEdge` pixels. */
  prepareImage(imageUri: string, maxLongEdge: number): Promise<string>;
  /** Rotates by 90 degrees clockwise. */
  rotateImage(imageUri: string): Promise<string>;
}

type PhotoPickResult =
  { status: "picked"; uri: string } | { status: "cancelled" } | { status: "denied" };

export interface PhotoPicker {
  pickPhoto(): Promise<PhotoPickResult>;
  /** The photo that was picked while Android had destroyed the activity, if any. */
  getPendingPhotoUri(): Promise<string | null>;
}

export interface CameraPermission {
  isGranted(): Promise<boolean>;
  /** Prompts if the system still allows it, and returns whether access is granted. */
  requestAccess(): Promise<boolean>;
}

export interface CameraHandle {
  /** Returns the photo's temporary URI. Valid after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isFlashOn?: boolean;
  onReady?: () => void;
  onError: () => void;
  /** Setting it turns on EAN-13 scanning. It fires repeatedly while a barcode is in view. */
  onBarcode?: (digits: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Read-only text with native range selection. It grows to its content; the parent scrolls. */
export interface RangeSelectionViewProps {
  text: string;
  highlightRanges: readonly TextRange[];
  /** Receives null when the selection collapses. */
  onSelectionChange: (range: TextRange | null) => void;
  accessibilityLabel: string;
  textStyle: TextStyle;
  highlightColor: string;
  /** An opaque colour for the handles; the selection background is a tint of it. */
  selectionColor: string;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
  writeImage(pngBase64: string): Promise<void>;
}

export interface ConnectivityMonitor {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Haptics {
  /** Never throws: a phone without a vibration motor stays silent. */
  playFeedback(kind: "impact" | "selection" | "success"): void;
}

/** Single use: `readBytes` or `BackupStore.openCopy` releases the picker's copy on iOS. */
export interface PickedFile {
  uri: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/**
 * A directory that the user picked. Both methods keep existing files, remove a partial file on
 * failure, and return the name used, which has a suffix when `fileName` was taken.
 */
export interface OutputDirectory {
  writeText(fileName: string, text: string): Promise<string>;
  copyFile(fileName: string, temporaryUri: string): Promise<string>;
}

/** Each method returns null when the user cancels. */
export interface FilePicker {
  pickFile(): Promise<PickedFile | null>;
  pickDirectory(): Promise<OutputDirectory | null>;
}

/** A temporary SQLite file, separate from the library's database. */
export interface BackupFile {
  connection: SqlConnection;
  /** Closes `connection`, copies the file to `directory` and returns the name used. */
  saveCopy(directory: OutputDirectory, fileName: string): Promise<string>;
  /** Closes `connection` if it is open and deletes the temporary file. Never rejects. */
  dispose(): Promise<void>;
}

export interface BackupStore {
  createFile(): Promise<BackupFile>;
  /** Opens a private copy, so that `pickedFile` is never modified. */
  openCopy(pickedFile: PickedFile): Promise<BackupFile>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Null on Android, where `Share` sends only text. */
  shareImage: ((temporaryUri: string) => Promise<void>) | null;
}

export interface ViewCapture {
  /** Renders `view` to a PNG in the cache and returns its temporary URI. */
  captureFile(view: View): Promise<string>;
  captureBase64(view: View): Promise<string>;
}

/** Every capability of the device. The entry point passes them to `<App>`. */
export interface Services {
  openConnection(): Promise<SqlConnection>;
  generateId(): string;
  /** BCP 47 tags in the user's order of preference. */
  getSystemLanguageTags(): string[];
  hideSplashScreen(): void;
  /** Makes the keyboard, system pickers and selection menus follow the app's appearance. */
  setNativeAppearance(appearance: Appearance): void;
  openSystemSettings(): Promise<void>;
  backupStore: BackupStore;
  bookSearch: BookSearch;
  cameraPermission: CameraPermission;
  clipboard: Clipboard;
  connectivityMonitor: ConnectivityMonitor;
  filePicker: FilePicker;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  imageStore: ImageStore;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  textRecognizer: TextRecognizer;
  viewCapture: ViewCapture;
  CameraPreview: ComponentType<CameraPreviewProps>;
  RangeSelectionView: ComponentType<RangeSelectionViewProps>;
}
