import { parseMessageText } from "@trato/shared/messageText";
import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";
import { Text } from "../../../components/ui/Text";
import { useOpenUrl } from "../../../components/useOpenUrl";
import { createThemedStyles } from "../../../styles/useTheme";

/** A message's text, with WhatsApp's formatting and tappable links. */
export function FormattedText({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  return (
    <Text>
      {parseMessageText(text).map(({ url, ...span }, index) => (
        <NativeText
          key={index}
          role={url ? "link" : undefined}
          onPress={url ? () => openUrl(url) : undefined}
          style={[span.styles.map(name => styles[name]), !!url && styles.link]}
        >
          {span.text}
        </NativeText>
      ))}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  bold: { fontWeight: "700" },
  italic: { fontStyle: "italic" },
  strike: { textDecorationLine: "line-through" },
  link: { color: colors.readReceipt, textDecorationLine: "underline" }
}));
