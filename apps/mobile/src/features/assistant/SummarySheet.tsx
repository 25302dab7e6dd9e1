import type { Records, Schemas } from "@trato/shared/api";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { ErrorState } from "../../components/ui/ErrorState";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { useToast } from "../../components/ui/ToastProvider";
import { useWorkspace } from "../../hooks/useWorkspace";
import { getErrorCode } from "../../services/api/errors";
import { buildRequest } from "../../services/api/requests";
import { GUTTER } from "../../styles/theme";
import { sendMessage } from "../conversation/messageMutations";
import { AnswerText } from "./AnswerText";
import { describeAssistantError } from "./describeAssistantError";
import { ProgressLabel } from "./ProgressLabel";
import { useLanguage } from "./useLanguage";

interface Props {
  conversation: Records["conversation"];
  onClose: () => void;
}

type SummaryState =
  | { status: "loading" }
  | { status: "failed"; errorCode: string }
  | { status: "loaded"; summary: Schemas["SummaryOut"] };

export function SummarySheet(props: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet title={t("assistant.summary.title")} onClose={props.onClose}>
      <Summary {...props} />
    </Sheet>
  );
}

function Summary({ conversation, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const language = useLanguage();
  const showToast = useToast();
  const [state, setState] = useState<SummaryState>({ status: "loading" });

  useEffect(() => {
    if (state.status !== "loading") return;
    const body = { conversation_id: conversation.id, language };
    workspace.api
      .sendRequest(buildRequest("post", "/assistant/summarize", { body }))
      .then(
        ({ data }) => setState({ status: "loaded", summary: data }),
        (error: unknown) =>
          setState({ status: "failed", errorCode: getErrorCode(error) })
      );
  }, [state.status, workspace, conversation.id, language]);

  if (state.status === "loading") {
    return (
      <View style={styles.progress}>
        <ProgressLabel text={t("assistant.summary.loading")} />
      </View>
    );
  }
  if (state.status === "failed") {
    return (
      <ErrorState
        text={describeAssistantError(t, state.errorCode)}
        onRetry={() => setState({ status: "loading" })}
      />
    );
  }

  const { text, message_count, skipped_audio_count } = state.summary;
  const audioNotice =
    skipped_audio_count > 0 &&
    t("assistant.summary.skippedAudio", { count: skipped_audio_count });

  function saveNote(): void {
    const paragraphs = [t("assistant.summary.title"), text, audioNotice];
    const body = paragraphs.filter(Boolean).join("\n\n");
    sendMessage(workspace, conversation, { body, isNote: true });
    showToast({ text: t("assistant.summary.saved") });
    onClose();
  }

  if (message_count === 0) return <EmptyState icon="sparkles" text={text} />;
  return (
    <View style={styles.summary}>
      {audioNotice && (
        <Banner icon="mic-off" tone="warning" text={audioNotice} />
      )}
      <AnswerText text={text} />
      <Text variant="caption" color="textSecondary">
        {t("assistant.summary.messageCount", { count: message_count })}
      </Text>
      <Button label={t("assistant.summary.saveAsNote")} onPress={saveNote} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: "center", paddingVertical: 64 },
  summary: { gap: 12, paddingHorizontal: GUTTER }
});
