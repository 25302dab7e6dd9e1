import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction
} from "@react-navigation/native";
import type { StackParams } from "./routes";

const LINK_PREFIX = "trato://";
const UUID_PATTERN = "[0-9a-f-]{36}";

const LINK_CONFIG: LinkingOptions<StackParams>["config"] = {
  screens: {
    Tabs: {
      screens: { MyDay: "my-day", Inbox: "inbox", Pipeline: "pipeline" }
    },
    Conversation: `conversations/:conversationId(${UUID_PATTERN})`,
    Record: `records/:subjectType(lead|company)/:subjectId(${UUID_PATTERN})`,
    Contact: `contacts/:contactId(${UUID_PATTERN})`,
    Settings: "settings"
  }
};

/** Returns the action that opens `url`. Any other URL, such as the sign-in redirect, has none. */
export function getLinkAction(url: string): NavigationAction | undefined {
  if (!url.startsWith(LINK_PREFIX)) return undefined;
  // A query would set route parameters that nothing validates.
  const path = url.slice(LINK_PREFIX.length).replace(/[?#].*/, "");
  const state = getStateFromPath(path.toLowerCase(), LINK_CONFIG);
  return state && getActionFromState(state, LINK_CONFIG);
}
