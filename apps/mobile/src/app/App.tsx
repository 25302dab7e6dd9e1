import type { ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  SafeAreaProvider,
  initialWindowMetrics
} from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ConfirmProvider } from "../components/ui/ConfirmProvider";
import { ServicesContext } from "../hooks/useServices";
import type { PlatformAdapters } from "../platform/adapters";
import { getAppServices } from "../services/appServices";
import { ErrorBoundary } from "./ErrorBoundary";
import { SessionGate } from "./SessionGate";
import { ThemeProvider } from "./ThemeProvider";

export function App({
  platformAdapters
}: {
  platformAdapters: PlatformAdapters;
}): ReactElement {
  const services = getAppServices(platformAdapters);
  const i18n = useStore(services.i18n);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <ConfirmProvider>
                  <ErrorBoundary
                    onReload={() => services.session.rebuildCache()}
                  >
                    <SessionGate />
                  </ErrorBoundary>
                </ConfirmProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
