import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Switch } from "react-native-paper";
import { Icon, type IconName } from "../../components/ui/Icon";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";

interface RowProps {
  /** A glyph's name, or an element for the tile. */
  icon: IconName | ReactElement;
  label: string;
  description?: string;
}

interface SettingsRowProps extends RowProps {
  onPress: () => void;
  trailing?: ReactNode;
  role?: "button" | "radio" | "switch";
  isChecked?: boolean;
}

export function SettingsRow({
  icon,
  label,
  description,
  onPress,
  trailing = <Icon name="chevron-right" size={18} color="textTertiary" />,
  role = "button",
  isChecked
}: SettingsRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      feedback="fill"
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.tile}>
        {typeof icon === "string" ? <Icon name={icon} size={18} /> : icon}
      </View>
      <View style={styles.texts}>
        <Text style={styles.label}>{label}</Text>
        {!!description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the switch itself only shows the value. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.inert}>
          <Switch value={isOn} />
        </View>
      }
    />
  );
}

interface ChoiceRowProps<Value extends string> extends RowProps {
  value: Value;
  /** The text of each value, in the order of the sheet. */
  optionLabels: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  value,
  optionLabels,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <SettingsRow
        {...rowProps}
        description={optionLabels[value]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={rowProps.label} onClose={() => setIsOpen(false)}>
          {(Object.keys(optionLabels) as Value[]).map(option => (
            <OptionRow
              key={option}
              label={optionLabels[option]}
              isSelected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 62,
    paddingHorizontal: GUTTER,
    paddingVertical: 10
  },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    width: 36,
    height: 36,
    borderRadius: 12,
    backgroundColor: colors.muted
  },
  texts: { flex: 1, gap: 1 },
  label: { fontWeight: "600" },
  inert: { pointerEvents: "none" }
}));
