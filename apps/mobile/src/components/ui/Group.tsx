import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View, type AccessibilityProps } from "react-native";
import { Divider } from "react-native-paper";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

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

export function IconTile({
  icon,
  isTinted
}: {
  /** A glyph's name, or the element to show. */
  icon: IconName | ReactElement;
  isTinted?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isTinted && styles.tintedTile]}>
      {typeof icon === "string" ? (
        <Icon
          name={icon}
          size={18}
          color={isTinted ? "accent" : "textSecondary"}
        />
      ) : (
        icon
      )}
    </View>
  );
}

export interface GroupRowProps extends AccessibilityProps {
  title: string;
  onPress: () => void;
  detail?: ReactNode;
  icon?: IconName;
  /** Shown instead of `icon`, such as an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** True for a row that adds or starts something; it takes the accent color. */
  isAction?: boolean;
  /** The line limit of `title` and of `detail`; 0 for none. */
  maxLineCount?: number;
  /** When true, `title` shrinks to fit one line instead of wrapping between digits. */
  isTitleNumeric?: boolean;
}

/** A row of a Group, or of a plain section. */
export function GroupRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  isAction,
  maxLineCount = 2,
  isTitleNumeric,
  ...touchableProps
}: GroupRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable feedback="fill" style={styles.row} {...touchableProps}>
      {icon ? <IconTile icon={icon} isTinted={isAction} /> : leading}
      <View style={styles.texts}>
        <Text
          variant="title"
          color={isAction ? "accent" : "text"}
          numberOfLines={isTitleNumeric ? 1 : maxLineCount}
          adjustsFontSizeToFit={isTitleNumeric}
        >
          {title}
        </Text>
        {!!detail && (
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={maxLineCount}
          >
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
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
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 62,
    paddingHorizontal: GUTTER,
    paddingVertical: 10
  },
  texts: { flex: 1 },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    width: 40,
    height: 40,
    borderRadius: 12,
    backgroundColor: colors.muted
  },
  tintedTile: { backgroundColor: colors.accentTint }
}));
