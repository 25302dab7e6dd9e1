import type { AccessibilityProps } from "react-native";
import type { IconName } from "../../components/ui/Icon";

/** An action that a swipe or a long press on a row offers. */
export interface RowAction {
  name: string;
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Returns the props that offer `actions` to a screen reader, which intercepts gestures. */
export function buildAccessibilityProps(
  actions: RowAction[]
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(action => action.name === nativeEvent.actionName)?.onPress()
  };
}
