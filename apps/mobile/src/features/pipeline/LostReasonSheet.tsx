import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/ui/Chip";
import { FormSheet } from "../../components/ui/FormSheet";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";

const MAX_REASON_LENGTH = 200;

interface Props {
  message: string;
  onConfirm: (lostReason: string | null) => void;
  onClose: () => void;
}

/** Confirms a move to a lost stage, and asks for its optional reason. */
export function LostReasonSheet({
  message,
  onConfirm,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useForm({ defaultValues: { reason: "" } });
  const reason = useWatch({ control, name: "reason" }).trim();
  const presets = t("pipeline.lostReasons", { returnObjects: true });

  return (
    <FormSheet
      title={t("pipeline.lostTitle")}
      submitLabel={t("pipeline.lostConfirm")}
      hasUnsavedInput={reason !== "" && !presets.includes(reason)}
      onSubmit={() => onConfirm(reason || null)}
      onClose={onClose}
    >
      <Text color="textSecondary">{message}</Text>
      <View>
        <TextField
          control={control}
          name="reason"
          label={t("pipeline.lostReason")}
          maxLength={MAX_REASON_LENGTH}
        />
        <View style={styles.presets}>
          {presets.map(preset => (
            <Chip
              key={preset}
              label={preset}
              isSelected={preset === reason}
              onPress={() => setValue("reason", preset)}
            />
          ))}
        </View>
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 8,
    marginTop: 4
  }
});
