import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles } from "../../../styles/useTheme";
import {
  FailureActions,
  type RecoveryAction
} from "../../outbox/FailureActions";
import { useThreadScope } from "../threadContext";
import type { MessageFailure } from "./useMessageFailure";

const RECIPIENT_ERRORS = [
  "recipient_unavailable",
  "recipient_opted_out",
  "marketing_limit"
];

/** Why a message failed, with the action that can still reach the customer. */
export function MessageFailureCard({
  failure
}: {
  failure: MessageFailure;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { contactId, channelType, restriction, onOpenTemplates } =
    useThreadScope();
  const { errorCode } = failure;
  const isStillClosed = errorCode === "window_closed" && restriction !== null;

  function getRecoveryAction(): RecoveryAction | undefined {
    if (errorCode.startsWith("template_"))
      return { label: t("templates.chooseAnother"), onPress: onOpenTemplates };
    // WhatsApp can report a closed window that the app still computes as open.
    if (errorCode === "window_closed" && channelType === "whatsapp")
      return { label: t("templates.send"), onPress: onOpenTemplates };
    if (!RECIPIENT_ERRORS.includes(errorCode)) return undefined;
    return {
      label: t("conversation.menu.openContact"),
      onPress: () => navigation.navigate("Contact", { contactId })
    };
  }

  return (
    <View style={styles.card}>
      <FailureActions
        errorCode={errorCode}
        recoveryAction={getRecoveryAction()}
        onRetry={isStillClosed ? undefined : failure.onRetry}
        onDiscard={failure.onDiscard}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    maxWidth: 290,
    marginTop: 3,
    padding: 10,
    borderRadius: 8,
    backgroundColor: colors.surface
  }
}));
