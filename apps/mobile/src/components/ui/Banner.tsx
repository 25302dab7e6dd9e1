import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../styles/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  text: string;
  tone: "danger" | "warning";
  onPress?: () => void;
}

export function Banner({ icon, text, tone, onPress }: Props): ReactElement {
  const style = [
    styles.banner,
    { backgroundColor: useTheme().colors[`${tone}Tint`] }
  ];
  const content = (
    <>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="notice" color={tone} style={styles.text}>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="alert" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 12
  },
  text: { flex: 1 }
});
