import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GUTTER, MAX_COMPACT_FONT_SCALE } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

const MAX_QUERY_LENGTH = 100;

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEmpty = inputProps.value === "";
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        style={[styles.input, isEmpty && styles.emptyInput]}
        {...inputProps}
      />
      {!isEmpty && (
        <IconButton
          icon="x"
          label={t("common.clearSearch")}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginHorizontal: GUTTER,
    marginVertical: 4,
    paddingLeft: 14,
    borderRadius: 18,
    backgroundColor: colors.muted
  },
  input: { flex: 1, minWidth: 0, fontSize: 15 },
  emptyInput: { marginRight: 14 }
}));
