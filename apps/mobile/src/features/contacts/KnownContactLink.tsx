import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "../../components/ui/Avatar";
import { OptionRow } from "../../components/ui/OptionRow";
import { createThemedStyles } from "../../styles/useTheme";

interface Props {
  contact: Records["contact"];
  description: string;
  onPress: () => void;
}

/** Shown under a phone field when a contact already has that number. */
export function KnownContactLink({
  contact,
  ...rowProps
}: Props): ReactElement {
  return (
    <View aria-live="polite" style={useStyles().frame}>
      <OptionRow
        leading={<Avatar name={contact.name} size={36} />}
        label={contact.name}
        {...rowProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    overflow: "hidden",
    borderRadius: 14,
    backgroundColor: colors.accentTint
  }
}));
