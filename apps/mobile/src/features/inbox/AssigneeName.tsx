import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { useRecord } from "../../hooks/useRecords";

interface Props {
  assigneeId: string | null;
}

export function AssigneeName({ assigneeId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const assignee = useRecord("user", assigneeId);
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
        style={styles.name}
      >
        {firstName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  assignee: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    maxWidth: "30%"
  },
  name: { flexShrink: 1 }
});
