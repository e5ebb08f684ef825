import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useState, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { createQueryClient } from "@/features/library/createQueryClient";
import { LibraryProvider } from "@/features/library/LibraryProvider";
import { RenderErrorBoundary } from "@/features/shell/RenderErrorBoundary";
import { RootNavigator } from "@/navigation/RootNavigator";
import { ServicesContext } from "@/provider/ServicesContext";
import type { Services } from "@/services/types";
import { FONT_FILES } from "@/theme/tokens/fonts";

export function App({ services }: { services: Services }): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });

  // After a font error the app still runs, in the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <LibraryProvider>
                <RenderErrorBoundary>
                  <RootNavigator />
                </RenderErrorBoundary>
              </LibraryProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
