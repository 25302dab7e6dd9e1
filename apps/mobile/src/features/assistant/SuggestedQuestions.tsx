import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { createThemedStyles } from "../../styles/useTheme";

interface Props {
  questions: string[];
  onAsk: (question: string) => void;
}

export function SuggestedQuestions({ questions, onAsk }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {questions.map(question => (
        <Touchable
          key={question}
          onPress={() => onAsk(question)}
          style={styles.row}
        >
          <Text color="accent" style={styles.text}>
            {question}
          </Text>
          <Icon name="arrow-up-right" size={16} color="accent" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { marginTop: 6 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider
  },
  text: { flex: 1, fontWeight: "600" }
}));
