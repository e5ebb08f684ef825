import { createContext, use } from "react";

import type { Settings } from "@/database/types";

import type { Library } from "./types";

interface LibraryContextValue {
  library: Library;
  settings: Settings;
}

export const LibraryContext = createContext<LibraryContextValue | null>(null);

function useLibraryContext(): LibraryContextValue {
  const value = use(LibraryContext);
  if (!value) throw new Error("LibraryContext was read outside LibraryProvider");
  return value;
}

export function useLibrary(): Library {
  return useLibraryContext().library;
}

export function useSettings(): Settings {
  return useLibraryContext().settings;
}
