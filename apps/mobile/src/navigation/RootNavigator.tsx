import {
  NavigationContainer,
  useNavigationContainerRef
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { ToastProvider } from "../components/ui/ToastProvider";
import { ContactScreen } from "../features/contacts/ContactScreen";
import { ConversationScreen } from "../features/conversation/ConversationScreen";
import { DocumentsScreen } from "../features/documents/DocumentsScreen";
import { MediaViewerScreen } from "../features/media/MediaViewerScreen";
import { IndicatorScreen } from "../features/myDay/IndicatorScreen";
import { FailedWritesScreen } from "../features/outbox/FailedWritesScreen";
import { RecordScreen } from "../features/records/RecordScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { useServices } from "../hooks/useServices";
import { buildNavigationTheme } from "../styles/libraryThemes";
import { useTheme } from "../styles/useTheme";
import type { StackParams } from "./routes";
import { TabNavigator } from "./TabNavigator";
import type { PendingLink } from "./usePendingLink";

const Stack = createNativeStackNavigator<StackParams>();

interface Props {
  pendingLink: PendingLink;
  /** Rendered beside the screens, with access to navigation. */
  children: ReactNode;
}

export function RootNavigator({ pendingLink, children }: Props): ReactElement {
  const { action: linkAction, clearAction } = pendingLink;
  const { notifications } = useServices();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);

  function reportOpenConversation(): void {
    const route = navigationRef.getCurrentRoute();
    notifications.setOpenConversation(
      route?.name === "Conversation"
        ? (route.params as StackParams["Conversation"]).conversationId
        : null
    );
  }

  function handleReady(): void {
    setIsReady(true);
    reportOpenConversation();
  }

  useEffect(() => {
    if (!isReady || !linkAction) return;
    navigationRef.dispatch(linkAction);
    clearAction();
  }, [navigationRef, isReady, linkAction, clearAction]);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={handleReady}
      onStateChange={reportOpenConversation}
      theme={buildNavigationTheme(useTheme())}
    >
      {/* Toasts and sheets render here, where they can use the workspace and navigation. */}
      <ToastProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="Conversation"
            component={ConversationScreen}
            getId={({ params }) => params.conversationId}
          />
          <Stack.Screen
            name="Record"
            component={RecordScreen}
            getId={({ params }) => params.subjectId}
          />
          <Stack.Screen
            name="Contact"
            component={ContactScreen}
            getId={({ params }) => params.contactId}
          />
          <Stack.Screen name="Indicator" component={IndicatorScreen} />
          <Stack.Screen name="Documents" component={DocumentsScreen} />
          <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="FailedWrites" component={FailedWritesScreen} />
        </Stack.Navigator>
        {children}
      </ToastProvider>
    </NavigationContainer>
  );
}
