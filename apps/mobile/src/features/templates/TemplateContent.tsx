import type { ReactElement } from "react";
import { Text } from "../../components/ui/Text";
import { createThemedStyles } from "../../styles/useTheme";
import { FormattedText } from "../conversation/bubble/FormattedText";

interface TextProps {
  header: string | null;
  body: string;
  footer: string | null;
}

export function TemplateText({
  header,
  body,
  footer
}: TextProps): ReactElement {
  return (
    <>
      {!!header && <Text variant="title">{header}</Text>}
      <FormattedText text={body} />
      {!!footer && (
        <Text variant="caption" color="outgoingDetail">
          {footer}
        </Text>
      )}
    </>
  );
}

/** The buttons that the customer sees. They do nothing in the app. */
export function TemplateButtons({
  labels
}: {
  labels: string[];
}): ReactElement[] {
  const styles = useStyles();
  return labels.map((label, index) => (
    <Text
      key={index}
      variant="notice"
      color="outgoingDetail"
      style={styles.button}
    >
      {label}
    </Text>
  ));
}

const useStyles = createThemedStyles(colors => ({
  button: {
    paddingTop: 8,
    paddingBottom: 4,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    textAlign: "center"
  }
}));
