import { useNavigation } from "@react-navigation/native";
import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { createThemedStyles } from "../../styles/useTheme";
import { RECORD_ICONS } from "../records/recordIcons";
import { useOpenProfile } from "../records/useOpenProfile";

const ICONS: Record<Schemas["CitationType"], IconName> = {
  ...RECORD_ICONS,
  conversation: "message-circle"
};

export function CitationChip({
  citation
}: {
  citation: Schemas["Citation"];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openProfile = useOpenProfile();
  const { record_type: recordType, id, label } = citation;

  function openRecord(): void {
    if (recordType === "conversation")
      navigation.navigate("Conversation", { conversationId: id });
    else openProfile({ type: recordType, id });
  }

  return (
    <Touchable
      aria-label={t(`assistant.openCitation.${recordType}`, { name: label })}
      onPress={openRecord}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name={ICONS[recordType]} size={14} color="accent" />
        <Text
          variant="label"
          color="accent"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { justifyContent: "center", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 999,
    backgroundColor: colors.accentTint
  },
  label: { flexShrink: 1 }
}));
