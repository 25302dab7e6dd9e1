import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { ContactScreen } from "../features/contacts/ContactScreen";
import { ConversationScreen } from "../features/conversation/ConversationScreen";
import { DocumentsScreen } from "../features/documents/DocumentsScreen";
import { MediaViewerScreen } from "../features/media/MediaViewerScreen";
import { IndicatorScreen } from "../features/myDay/IndicatorScreen";
import { FailedWritesScreen } from "../features/outbox/FailedWritesScreen";
import { RecordScreen } from "../features/records/RecordScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { buildNavigationTheme } from "../styles/libraryThemes";
import { useTheme } from "../styles/useTheme";
import type { StackParams } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParams>();

/** `children` render beside the screens, with access to navigation. */
export function RootNavigator({
  children
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <NavigationContainer theme={buildNavigationTheme(useTheme())}>
      <BottomSheetModalProvider>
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
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
