import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components/ui/Text";
import { useComposerStyles } from "./composerStyles";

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
  const styles = useComposerStyles();
  if (length < maxLength * VISIBLE_FROM_FRACTION) return null;
  const counter = `${length}/${maxLength}`;
  const isTooLong = length > maxLength;
  return (
    <Text
      role={isTooLong ? "alert" : undefined}
      variant="notice"
      color={isTooLong ? "danger" : "textSecondary"}
      style={styles.accessory}
    >
      {isTooLong ? t("conversation.tooLong", { counter }) : counter}
    </Text>
  );
}
