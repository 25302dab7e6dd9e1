import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/ui/IconButton";
import { Spinner } from "../../components/ui/Spinner";
import { useToast } from "../../components/ui/ToastProvider";
import { useWorkspace } from "../../hooks/useWorkspace";
import { getErrorCode } from "../../services/api/errors";
import { buildRequest } from "../../services/api/requests";
import { MIN_TARGET_SIZE } from "../../styles/theme";
import { describeAssistantError } from "./describeAssistantError";
import { useLanguage } from "./useLanguage";

interface Props {
  conversationId: string;
  /** The callback at the time of the press. It also runs after the button has unmounted. */
  onDraft: (text: string) => void;
}

/** Requests a reply draft. It never sends a message. */
export function SuggestButton({
  conversationId,
  onDraft
}: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const language = useLanguage();

  const showToast = useToast();
  const [isLoading, setIsLoading] = useState(false);

  async function requestDraft(): Promise<void> {
    setIsLoading(true);
    try {
      const { data } = await api.sendRequest(
        buildRequest("post", "/assistant/suggest", {
          body: { conversation_id: conversationId, language }
        })
      );
      if (data.text === null) showToast({ text: t("assistant.suggest.none") });
      else onDraft(data.text);
    } catch (error) {
      showToast({ text: describeAssistantError(t, getErrorCode(error)) });
    }
    setIsLoading(false);
  }

  return isLoading ? (
    <Spinner
      aria-label={t("assistant.suggest.loading")}
      style={styles.progress}
    />
  ) : (
    <IconButton
      icon="sparkles"
      label={t("assistant.suggest.label")}
      onPress={() => void requestDraft()}
    />
  );
}

const styles = StyleSheet.create({
  progress: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE }
});
