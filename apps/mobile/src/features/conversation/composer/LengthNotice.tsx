import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "../../../components/ui/Text";

const VISIBLE_FROM_FRACTION = 0.9;

interface Props {
  length: number;
  maxLength: number;
}

/** A counter near the limit, and the reason why Send is disabled beyond it. */
export function LengthNotice({
  length,
  maxLength
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (length < maxLength * VISIBLE_FROM_FRACTION) return null;
  const counter = `${length}/${maxLength}`;
  const isTooLong = length > maxLength;
  return (
    <Text
      role={isTooLong ? "alert" : undefined}
      variant="notice"
      color={isTooLong ? "danger" : "textSecondary"}
      style={styles.notice}
    >
      {isTooLong ? t("conversation.tooLong", { counter }) : counter}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: 10, paddingBottom: 4, paddingHorizontal: 14 }
});
