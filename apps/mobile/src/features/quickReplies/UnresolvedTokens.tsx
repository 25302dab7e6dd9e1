import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Badge } from "../../components/ui/Badge";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";

interface Props {
  tokens: string[];
  onPress: (token: string) => void;
}

/** The variables that the user must replace before sending. */
export function UnresolvedTokens({
  tokens,
  onPress
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (tokens.length === 0) return null;
  return (
    <View style={styles.notice}>
      <Text role="alert" aria-live="polite" variant="notice" color="warning">
        {t("quickReplies.unresolved")}
      </Text>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tokens}
      >
        {tokens.map(token => (
          <Touchable
            key={token}
            aria-label={t("quickReplies.fillToken", { token })}
            onPress={() => onPress(token)}
            style={styles.token}
          >
            <Badge tone="warning" icon="pencil" text={token} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: -10, paddingTop: 12, paddingHorizontal: 14 },
  tokens: { gap: 6 },
  token: { justifyContent: "center" }
});
