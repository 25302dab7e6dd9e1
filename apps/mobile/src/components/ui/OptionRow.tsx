import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../styles/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  /** Shown instead of `icon`, such as an avatar. */
  leading?: ReactNode;
  isSelected?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

/** An action or a choice in a sheet. */
export function OptionRow({
  label,
  onPress,
  description,
  icon,
  leading,
  isSelected,
  isDisabled,
  isDestructive
}: Props): ReactElement {
  const labelColor = isDestructive ? "danger" : "text";
  return (
    <Touchable
      feedback="fill"
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, !!description && styles.opaque]}
    >
      {icon ? (
        <Icon name={icon} color={isDestructive ? "danger" : "textSecondary"} />
      ) : (
        leading
      )}
      <View style={styles.texts}>
        <Text
          variant="title"
          color={isDisabled ? "textTertiary" : labelColor}
          numberOfLines={3}
        >
          {label}
        </Text>
        {!!description && (
          <Text variant="detail" color="textSecondary" numberOfLines={3}>
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 10
  },
  // The description of a disabled row gives the reason, so it must not fade.
  opaque: { opacity: 1 },
  texts: { flex: 1 }
});
