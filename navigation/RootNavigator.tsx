import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { use, useMemo, type ReactElement } from "react";

import { OverlayProvider } from "@/provider/OverlayProvider";
import { BackupScreen } from "@/screens/BackupScreen";
import { BarcodeScannerScreen } from "@/screens/BarcodeScannerScreen";
import { BookDetailScreen } from "@/screens/BookDetailScreen";
import { BookFormScreen } from "@/screens/BookFormScreen";
import { BookSearchScreen } from "@/screens/BookSearchScreen";
import { CaptureScreen } from "@/screens/CaptureScreen";
import { DataUseScreen } from "@/screens/DataUseScreen";
import { EditSourceScreen } from "@/screens/EditSourceScreen";
import { ExportScreen } from "@/screens/ExportScreen";
import { ImageViewerScreen } from "@/screens/ImageViewerScreen";
import { ImportScreen } from "@/screens/ImportScreen";
import { PhotoAccessScreen } from "@/screens/PhotoAccessScreen";
import { PhraseDetailScreen } from "@/screens/PhraseDetailScreen";
import { QuoteImageScreen } from "@/screens/QuoteImageScreen";
import { RestoreScreen } from "@/screens/RestoreScreen";
import { ReviewScreen } from "@/screens/ReviewScreen";
import { SelectPhrasesScreen } from "@/screens/SelectPhrasesScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { SourceDetailScreen } from "@/screens/SourceDetailScreen";
import { SourceEditorScreen } from "@/screens/SourceEditorScreen";
import { UnlinkedSourcesScreen } from "@/screens/UnlinkedSourcesScreen";
import { ColorSchemeContext } from "@/theme";
import { createNavigationTheme } from "@/theme/libraryThemes";
import { useTransitionDuration } from "@/theme/motion";

import { TabNavigator } from "./TabNavigator";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const scheme = use(ColorSchemeContext);
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const isMotionReduced = useTransitionDuration() === 0;

  return (
    <NavigationContainer theme={theme}>
      <OverlayProvider>
        {/* Back is an edge swipe only, so that it cannot take a drag that selects text or pans. */}
        <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="PhraseDetail" component={PhraseDetailScreen} />
          <Stack.Screen name="SelectPhrases" component={SelectPhrasesScreen} />
          <Stack.Screen name="SourceDetail" component={SourceDetailScreen} />
          <Stack.Screen name="UnlinkedSources" component={UnlinkedSourcesScreen} />
          <Stack.Screen name="BookDetail" component={BookDetailScreen} />
          <Stack.Screen name="BookForm" component={BookFormScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="DataUse" component={DataUseScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          {/* These are not native modals, which on iOS would cover sheets, dialogs and toasts. */}
          <Stack.Group
            screenOptions={{ animation: isMotionReduced ? "fade" : "slide_from_bottom" }}
          >
            <Stack.Screen name="Capture" component={CaptureScreen} />
            <Stack.Screen name="PhotoAccess" component={PhotoAccessScreen} />
            <Stack.Screen name="SourceEditor" component={SourceEditorScreen} />
            <Stack.Screen name="EditSource" component={EditSourceScreen} />
            <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
            <Stack.Screen name="QuoteImage" component={QuoteImageScreen} />
            <Stack.Screen name="BookSearch" component={BookSearchScreen} />
            <Stack.Screen name="BarcodeScanner" component={BarcodeScannerScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
