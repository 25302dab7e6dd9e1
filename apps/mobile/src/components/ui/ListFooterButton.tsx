import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../styles/theme";
import { Button } from "./Button";

interface Props {
  label: string;
  onPress: () => void;
}

/** Follows a truncated list, and leads to its remaining rows. */
export function ListFooterButton(props: Props): ReactElement {
  return (
    <View style={styles.footer}>
      <Button isCompact variant="neutral" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingTop: 8 }
});
