import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getInitials } from "../../components/ui/Avatar";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { useRecord } from "../../hooks/useRecords";
import { MAX_COMPACT_FONT_SCALE } from "../../styles/theme";

// Below this window width, times the font scale, initials leave room for the customer's name.
const MIN_WIDTH_FOR_FIRST_NAME = 360;

interface Props {
  assigneeId: string | null;
}

export function AssigneeName({ assigneeId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const assignee = useRecord("user", assigneeId);
  const { width, fontScale } = useWindowDimensions();
  if (!assignee) return null;
  const [firstName] = assignee.name.split(" ");
  return (
    <View
      role="img"
      aria-label={t("pipeline.ownerLabel", { name: assignee.name })}
      style={styles.assignee}
    >
      <Icon name="user" size={12} color="textTertiary" />
      <Text
        variant="caption"
        color="textTertiary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {width < MIN_WIDTH_FOR_FIRST_NAME * fontScale
          ? getInitials(assignee.name)
          : firstName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  assignee: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    maxWidth: "25%"
  },
  name: { flexShrink: 1 }
});
