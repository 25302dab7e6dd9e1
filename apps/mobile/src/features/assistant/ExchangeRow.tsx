import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatDayAndTime } from "../../i18n/dates";
import { useBubbleStyles } from "../conversation/bubble/bubbleStyles";
import { AnswerText } from "./AnswerText";
import { CitationChip } from "./CitationChip";
import { describeAssistantError } from "./describeAssistantError";
import { ProgressLabel } from "./ProgressLabel";
import { SuggestedQuestions } from "./SuggestedQuestions";
import type { AssistantChat } from "./useAssistantChat";

/** A question with its answer, with its error, or with neither while it is in progress. */
export interface Exchange {
  id: string;
  text: string;
  answer?: Records["assistant_message"];
  errorCode?: string | null;
}

interface Props {
  exchange: Exchange;
  onAsk: AssistantChat["askQuestion"];
}

export function ExchangeRow(props: Props): ReactElement {
  const { bubble, outgoing } = useBubbleStyles();
  return (
    <View style={styles.exchange}>
      <View style={[bubble, outgoing, styles.question]}>
        <Text selectable>{props.exchange.text}</Text>
      </View>
      <View aria-live="polite" style={[bubble, styles.answer]}>
        <AnswerContent {...props} />
      </View>
    </View>
  );
}

function AnswerContent({ exchange, onAsk }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, text, answer, errorCode } = exchange;
  if (errorCode) {
    return (
      <View style={styles.failure}>
        <Text color="danger">{describeAssistantError(t, errorCode)}</Text>
        <Button
          isCompact
          variant="secondary"
          label={t("common.retry")}
          onPress={() => onAsk(text, id)}
        />
      </View>
    );
  }
  if (!answer) return <ProgressLabel text={t("assistant.answering")} />;
  if (answer.is_redacted) {
    return (
      <>
        <Text color="textSecondary">{t("assistant.redacted")}</Text>
        <SuggestedQuestions questions={[text]} onAsk={onAsk} />
      </>
    );
  }
  return (
    <>
      <AnswerText text={answer.text} />
      {answer.citations.length > 0 && (
        <View style={styles.citations}>
          {answer.citations.map(citation => (
            <CitationChip key={citation.id} citation={citation} />
          ))}
        </View>
      )}
      {answer.suggested_questions.length > 0 && (
        <SuggestedQuestions
          questions={answer.suggested_questions}
          onAsk={onAsk}
        />
      )}
      <AnswerTime time={answer.created_at} />
    </>
  );
}

function AnswerTime({ time }: { time: string }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  return (
    <Text variant="micro" color="textTertiary" style={styles.time}>
      {formatDayAndTime(t, time, now)}
    </Text>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: 6, paddingHorizontal: 14, paddingVertical: 6 },
  question: { alignSelf: "flex-end" },
  answer: {
    alignSelf: "flex-start",
    maxWidth: "94%",
    paddingHorizontal: 12,
    paddingVertical: 8
  },
  time: { alignSelf: "flex-end" },
  failure: { gap: 8 },
  citations: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 }
});
