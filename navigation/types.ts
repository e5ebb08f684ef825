import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { BookHit } from "@/domain/book/types";
import type { CopyrightNotice } from "@/domain/source/types";

/** A further photo for the open draft. */
export interface DraftPhoto {
  purpose: "retake" | "nextPage";
  uri: string;
}

/** The screens that have a book selector, and so can wait for a new book. */
export type BookSelectorRoute = "SourceEditor" | "EditSource";

export type TabParamList = {
  Phrases: undefined;
  Books: undefined;
  Tags: undefined;
};

/** `newBookId`, `capturedPhoto`, `coverPhotoUri` and `scannedIsbn` return a result to a screen. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Capture: { purpose: "newSource"; bookId?: string } | { purpose: DraftPhoto["purpose"] | "cover" };
  PhotoAccess: undefined;
  SourceEditor: { newBookId?: string; capturedPhoto?: DraftPhoto };
  EditSource: {
    sourceId: string;
    returnRoute: "SourceDetail" | "SelectPhrases";
    newBookId?: string;
  };
  SourceDetail: { sourceId: string; copyrightNotice?: CopyrightNotice | null };
  UnlinkedSources: undefined;
  ImageViewer: { imagePaths: string[]; initialIndex?: number };
  SelectPhrases: {
    sourceId: string;
    reselectedPhraseId?: string;
    copyrightNotice?: CopyrightNotice | null;
  };
  PhraseDetail: { phraseId: string };
  QuoteImage: { phraseId: string };
  Review: undefined;
  BookSearch: { returnRoute?: BookSelectorRoute; scannedIsbn?: string };
  BarcodeScanner: undefined;
  BookForm: {
    bookId?: string;
    hit?: BookHit;
    returnRoute?: BookSelectorRoute;
    coverPhotoUri?: string;
  };
  BookDetail: { bookId: string };
  Settings: undefined;
  DataUse: undefined;
  Backup: undefined;
  Restore: undefined;
  Import: undefined;
  Export: { bookId?: string };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
