import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { TextInput } from "../../components/ui/TextInput";
import { useWorkspace } from "../../hooks/useWorkspace";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { sendTextMessage } from "./messageMutations";

const MAX_BODY_LENGTH = 4096;

interface Props {
  conversationId: string;
  isWindowClosed: boolean;
}

export function Composer({
  conversationId,
  isWindowClosed
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const workspace = useWorkspace();
  const [text, setText] = useState("");

  function sendText(): void {
    sendTextMessage(workspace, conversationId, text.trim());
    setText("");
  }

  if (isWindowClosed) {
    return (
      <Text variant="detail" color="textSecondary" style={styles.notice}>
        {t("conversation.window.closedNotice")}
      </Text>
    );
  }
  return (
    <View style={styles.composer}>
      <TextInput
        multiline
        aria-label={t("conversation.messageField")}
        placeholder={t("conversation.messageField")}
        maxLength={MAX_BODY_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <IconButton
        variant="filled"
        icon="send-horizontal"
        label={t("conversation.send")}
        isDisabled={text.trim() === ""}
        onPress={sendText}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  composer: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 8,
    padding: 8
  },
  input: {
    flex: 1,
    maxHeight: 132,
    paddingHorizontal: GUTTER,
    paddingVertical: 11,
    borderRadius: 24,
    backgroundColor: colors.surface
  },
  notice: {
    padding: GUTTER,
    textAlign: "center",
    backgroundColor: colors.background
  }
}));
