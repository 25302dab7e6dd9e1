import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { GroupRow, type GroupRowProps } from "../../components/ui/Group";
import { Icon } from "../../components/ui/Icon";
import {
  SelectSheet,
  type SelectSheetProps
} from "../../components/ui/SelectSheet";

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

export function SelectRow<Value extends string>({
  icon,
  ...sheetProps
}: RowProps & Omit<SelectSheetProps<Value>, "onClose">): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        detail={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
