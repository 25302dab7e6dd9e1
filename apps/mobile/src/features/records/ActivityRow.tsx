import { useNavigation } from "@react-navigation/native";
import type { Records } from "@trato/shared/api";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile } from "../../components/ui/Group";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useRecord } from "../../hooks/useRecords";
import { formatTime } from "../../i18n/dates";
import { GUTTER } from "../../styles/theme";
import { describeActivity } from "./describeActivity";
import { joinDetails } from "./formatFields";

export const ActivityRow = memo(function ActivityRow({
  activity
}: {
  activity: Records["activity"];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, text, context, userId, thread } = describeActivity(t, activity);
  const user = useRecord("user", userId);
  const content = (
    <>
      <IconTile icon={icon} isTinted={activity.kind !== "message"} />
      <View style={styles.texts}>
        <Text numberOfLines={4}>{text}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([user?.name, context])}
        </Text>
      </View>
      <Text variant="caption" color="textTertiary" style={styles.time}>
        {formatTime(activity.at)}
      </Text>
    </>
  );
  return thread ? (
    <Touchable
      feedback="fill"
      style={styles.row}
      onPress={() => navigation.navigate("Conversation", thread)}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8
  },
  texts: { flex: 1, gap: 2 },
  time: { paddingTop: 3 }
});
