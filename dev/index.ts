import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";

import { createPreviewServices } from "./createPreviewServices";
import { getPreviewOption } from "./previewOptions";
import { loadSampleLibrary } from "./sample/loadSampleLibrary";

async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  const libraryName = getPreviewOption("library");
  if (libraryName) await loadSampleLibrary(services, libraryName);
  registerRootComponent(() => createElement(App, { services }));
}

void startPreview();
