import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactElement, ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
// On Android, a sheet's pan gesture blocks React Native's own horizontal ScrollView.
import { ScrollView } from "react-native-gesture-handler";
import { Chip } from "../../components/ui/Chip";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { formatDay } from "../../i18n/dates";
import { GUTTER } from "../../styles/theme";
import { parseDueInput } from "./dueInput";
import { listDuePresets } from "./duePresets";
import type { FollowUpFields } from "./followUpMutations";
import {
  formatDueInput,
  type DueInput,
  type FollowUpInput
} from "./followUpSchema";

const DAY_OPTION_COUNT = 14;
const TIME_OPTIONS = [
  "08:00",
  "09:00",
  "10:00",
  "11:00",
  "14:00",
  "15:00",
  "16:00",
  "17:00",
  "18:00"
];
const FIELD_NAMES = ["date", "time"] as const;

interface Props {
  form: UseFormReturn<FollowUpInput, unknown, FollowUpFields>;
  now: Date;
}

/** The date and time picker: presets, then each typed field beside its usual values. */
export function DueFields({ form, now }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [date, time] = useWatch({ control, name: FIELD_NAMES });
  const input = { date, time };
  const datePattern = t("followUps.dateInputPattern");
  const dueAt = parseDueInput(input, datePattern, now);
  const days = Array.from({ length: DAY_OPTION_COUNT }, (_item, index) =>
    addDays(now, index)
  );
  const options = {
    date: days.map(day => ({
      label: formatDay(t, day, now),
      value: lightFormat(day, datePattern)
    })),
    time: TIME_OPTIONS.map(value => ({ label: value, value }))
  };

  function setField(name: keyof DueInput, value: string): void {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <View>
        <Text variant="notice" color="textSecondary">
          {t("followUps.when")}
        </Text>
        <ChipScroller>
          {listDuePresets(now).map(preset => {
            const values = formatDueInput(t, preset.dueAt);
            return (
              <Chip
                key={preset.name}
                label={t(`followUps.presets.${preset.name}`)}
                isSelected={values.date === date && values.time === time}
                onPress={() =>
                  FIELD_NAMES.forEach(name => setField(name, values[name]))
                }
              />
            );
          })}
        </ChipScroller>
      </View>
      {FIELD_NAMES.map(name => (
        <View key={name}>
          <TextField
            control={control}
            name={name}
            label={t(`followUps.${name}`)}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
          />
          <ChipScroller>
            {options[name].map(({ label, value }) => (
              <Chip
                key={value}
                label={label}
                isSelected={value === input[name]}
                onPress={() => setField(name, value)}
              />
            ))}
          </ChipScroller>
        </View>
      ))}
      {dueAt && dueAt < now && (
        <Text variant="notice" color="warning">
          {t("followUps.pastDue")}
        </Text>
      )}
    </>
  );
}

function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.options}
      contentContainerStyle={styles.optionsContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -GUTTER, marginBottom: -4 },
  optionsContent: { gap: 8, paddingHorizontal: GUTTER }
});
