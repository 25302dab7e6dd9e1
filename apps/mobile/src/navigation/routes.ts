import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { Schemas } from "@trato/shared/api";

export type TabParams = {
  Inbox: { filter?: Schemas["InboxFilter"] } | undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Conversation: { conversationId: string };
  Settings: undefined;
  FailedWrites: undefined;
};

export type TabRouteProps<Name extends keyof TabParams> = BottomTabScreenProps<
  TabParams,
  Name
>;
export type StackRouteProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackParams {}
  }
}
