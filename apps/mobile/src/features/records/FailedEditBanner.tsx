import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../components/ui/Banner";
import { describeError } from "../../i18n/describeError";
import { GUTTER } from "../../styles/theme";
import { useFailedWrites } from "./useEditSession";

interface Props {
  recordId: string;
  /** Opens the record's form, which starts with the values of the failed edit. */
  onReview: () => void;
}

export function FailedEditBanner({
  recordId,
  onReview
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const errorCode = useFailedWrites(recordId)[0]?.errorCode;
  if (!errorCode) return null;
  return (
    <View style={styles.container}>
      <Banner
        icon="circle-alert"
        tone="danger"
        text={`${describeError(t, errorCode)} ${t("records.reviewFailedEdit")}`}
        onPress={onReview}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: GUTTER } });
