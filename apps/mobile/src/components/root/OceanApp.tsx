import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { translator } from "@packages/i18n/translator";

import { queryCache } from "../../api/queryCache";
import { usePalette } from "../../theme/usePalette";
import { CrashBarrier } from "./CrashBarrier";
import { Launch } from "./Launch";

export function OceanApp(): ReactElement {
  const palette = usePalette();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider>
        <I18nextProvider i18n={translator}>
          <QueryClientProvider client={queryCache}>
            <StatusBar style="auto" />
            <CrashBarrier>
              <Launch />
            </CrashBarrier>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
