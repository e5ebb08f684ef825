import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactElement } from "react";

import { ColorSchemeContext } from "@/theme";

import { Screen } from "./Screen";

/** A screen that is dark in both appearances, for the camera and the image viewer. */
export function DarkScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Screen>{children}</Screen>
    </ColorSchemeContext>
  );
}
