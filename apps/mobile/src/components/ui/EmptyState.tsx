import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  text: string;
  /** The action that the user can take next. */
  children?: ReactNode;
}

export function EmptyState({ icon, text, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={32} />
      <Text variant="detail" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 32,
    paddingVertical: 44
  },
  text: { textAlign: "center" }
});
