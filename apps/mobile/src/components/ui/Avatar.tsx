import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AVATAR_COLORS } from "../../styles/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const INITIAL_PATTERN = /^[A-ZÀ-Ý]/;

interface Props {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 48 }: Props): ReactElement {
  const initials = getInitials(name);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      aria-hidden
      style={[styles.circle, shape, { backgroundColor: getAvatarColor(name) }]}
    >
      {initials ? (
        <Text
          variant="title"
          color="onAvatar"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} color="onAvatar" />
      )}
    </View>
  );
}

/** Returns the first letters of the first and last words; none for a phone number or emoji. */
export function getInitials(name: string): string {
  const letters = name
    .toUpperCase()
    .split(/[\s@]+/)
    .flatMap(word => INITIAL_PATTERN.exec(word) ?? []);
  return [letters.shift(), letters.pop()].join("");
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0
  );
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" }
});
