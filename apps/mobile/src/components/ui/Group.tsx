import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { Text } from "./Text";

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="notice"
      color="textSecondary"
      style={useStyles().heading}
    >
      {title}
    </Text>
  );
}

/** A bordered card of rows with hairlines between them. */
export function Group({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider leftInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: { paddingHorizontal: GUTTER, paddingTop: 18, paddingBottom: 8 },
  card: {
    overflow: "hidden",
    marginHorizontal: GUTTER,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface
  }
}));
