import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { GroupRow, type GroupRowProps } from "../../components/ui/Group";
import { Icon } from "../../components/ui/Icon";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";

type RowProps = Pick<GroupRowProps, "icon" | "title">;

/** A row whose texts are never truncated. It ends in a chevron unless it has `trailing`. */
export function SettingsRow(props: GroupRowProps): ReactElement {
  return (
    <GroupRow
      maxLineCount={0}
      trailing={<Icon name="chevron-right" size={18} color="textTertiary" />}
      {...props}
    />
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
  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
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
        detail={optionLabels[value]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={rowProps.title} onClose={() => setIsOpen(false)}>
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

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
