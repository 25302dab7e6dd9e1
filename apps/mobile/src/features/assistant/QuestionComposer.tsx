import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { IconButton } from "../../components/ui/IconButton";
import { TextInput } from "../../components/ui/TextInput";
import { GUTTER } from "../../styles/theme";
import { useComposerStyles } from "../conversation/composer/composerStyles";
import { LengthNotice } from "../conversation/composer/LengthNotice";

const MAX_QUESTION_LENGTH = 500;

interface Props {
  isDisabled: boolean;
  onAsk: (question: string) => void;
}

export function QuestionComposer({ isDisabled, onAsk }: Props): ReactElement {
  const { t } = useTranslation();
  const composerStyles = useComposerStyles();
  const [text, setText] = useState("");
  const question = text.trim();
  const canAsk =
    !isDisabled && question !== "" && question.length <= MAX_QUESTION_LENGTH;

  function submitQuestion(): void {
    if (!canAsk) return;
    onAsk(question);
    setText("");
    Keyboard.dismiss();
  }

  return (
    <View style={composerStyles.composer}>
      <View style={composerStyles.pill}>
        <LengthNotice
          length={question.length}
          maxLength={MAX_QUESTION_LENGTH}
        />
        <TextInput
          aria-label={t("assistant.questionField")}
          placeholder={t("assistant.questionField")}
          enterKeyHint="send"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitQuestion}
          style={styles.input}
        />
      </View>
      <IconButton
        variant="filled"
        icon="send-horizontal"
        label={t("assistant.ask")}
        isDisabled={!canAsk}
        onPress={submitQuestion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: GUTTER, borderRadius: 24 }
});
