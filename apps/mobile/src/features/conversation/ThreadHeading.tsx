import type { ReactElement } from "react";
import { Text } from "../../components/ui/Text";
import type { ColorName } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";

interface Props {
  text: string;
  color: ColorName;
}

/** A label between bubbles: the start of a day, or of the unread messages. */
export function ThreadHeading({ text, color }: Props): ReactElement {
  return (
    <Text
      role="heading"
      variant="label"
      color={color}
      style={useStyles().heading}
    >
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {
    alignSelf: "center",
    overflow: "hidden",
    marginTop: 10,
    marginBottom: 2,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.surface
  }
}));
