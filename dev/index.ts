import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";

import { createPreviewServices } from "./createPreviewServices";

async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  registerRootComponent(() => createElement(App, { services }));
}

void startPreview();
