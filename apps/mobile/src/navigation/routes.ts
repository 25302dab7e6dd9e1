import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Schemas } from "@trato/shared/api";
import type { MediaReference } from "../services/media/mediaReference";

export type TabParams = {
  MyDay: undefined;
  Inbox: { filter?: Schemas["InboxFilter"] } | undefined;
  Pipeline: { pipelineId?: string; stageId?: string } | undefined;
  Search: undefined;
  Assistant: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Conversation: { conversationId: string; messageId?: string };
  Record: { subjectType: Schemas["SubjectType"]; subjectId: string };
  Contact: { contactId: string };
  Indicator: {
    indicator: keyof Schemas["IndicatorsOut"];
    scope: "mine" | "team";
  };
  Documents: undefined;
  MediaViewer: { media: MediaReference };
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
