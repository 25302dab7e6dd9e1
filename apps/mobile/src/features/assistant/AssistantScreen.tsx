import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { TabScreen } from "../../components/TabScreen";
import { UpgradeNotice } from "../../components/UpgradeNotice";
import { Chip, ChipRow } from "../../components/ui/Chip";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { useHasPlanFeature } from "../../hooks/useWorkspace";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { ChatList } from "./ChatList";
import { QuestionComposer } from "./QuestionComposer";
import { SuggestedQuestions } from "./SuggestedQuestions";
import { useAssistantChat } from "./useAssistantChat";

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation();
  const hasAssistant = useHasPlanFeature("ai");
  return (
    <TabScreen title={t("assistant.title")}>
      {hasAssistant ? <Chat /> : <UpgradeNotice />}
    </TabScreen>
  );
}

function Chat(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const chat = useAssistantChat();
  const prompts = t("assistant.prompts", { returnObjects: true });
  const isEmpty = chat.history.items.length === 0 && !chat.pendingQuestion;

  if (chat.history.errorCode === "plan_feature_required")
    return <UpgradeNotice />;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.chat}>
      {isEmpty ? (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.welcome}
        >
          <View style={styles.card}>
            <Icon name="sparkles" size={28} color="accent" />
            <Text role="heading" variant="heading">
              {t("assistant.welcomeTitle")}
            </Text>
            <Text variant="detail" color="textSecondary">
              {t("assistant.welcomeText")}
            </Text>
            <SuggestedQuestions questions={prompts} onAsk={chat.askQuestion} />
          </View>
        </ScrollView>
      ) : (
        <>
          <ChatList chat={chat} />
          <ChipRow>
            {prompts.map(prompt => (
              <Chip
                key={prompt}
                label={prompt}
                onPress={() => chat.askQuestion(prompt)}
              />
            ))}
          </ChipRow>
        </>
      )}
      <QuestionComposer
        isDisabled={chat.isAnswering}
        onAsk={chat.askQuestion}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  chat: { flex: 1, marginTop: 4, backgroundColor: colors.wallpaper },
  welcome: { flexGrow: 1, justifyContent: "center", padding: GUTTER },
  card: {
    gap: 8,
    paddingHorizontal: 20,
    paddingTop: 20,
    paddingBottom: 6,
    borderRadius: 24,
    backgroundColor: colors.surface
  }
}));
