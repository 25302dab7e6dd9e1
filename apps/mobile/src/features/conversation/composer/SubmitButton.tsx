import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/ui/IconButton";
import { useHasPlanFeature, useWorkspace } from "../../../hooks/useWorkspace";
import { createThemedStyles } from "../../../styles/useTheme";
import { SuggestButton } from "../../assistant/SuggestButton";

interface Props {
  conversationId: string;
  hasContent: boolean;
  isValid: boolean;
  onSend: () => void;
}

/** The round button: Suggest while the composer is empty, and Send otherwise. */
export function SubmitButton({
  conversationId,
  hasContent,
  isValid,
  onSend
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { drafts } = useWorkspace();
  const hasAssistant = useHasPlanFeature("ai");

  if (hasAssistant && !hasContent) {
    return (
      <View style={styles.circle}>
        <SuggestButton
          conversationId={conversationId}
          onDraft={text => drafts.appendText(conversationId, text)}
        />
      </View>
    );
  }
  return (
    <IconButton
      variant="filled"
      icon="send-horizontal"
      label={t("conversation.send")}
      isDisabled={!hasContent || !isValid}
      onPress={onSend}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: { borderRadius: 999, backgroundColor: colors.surface }
}));
