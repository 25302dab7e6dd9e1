import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import type { Reloadable } from "../../hooks/useSyncedList";
import { useIsOffline } from "../../hooks/useWorkspace";
import { GUTTER } from "../../styles/theme";

interface Props {
  source: Reloadable;
  /** Default: the list above has only its cached rows. */
  text?: string;
}

/** Says what is missing after `source` failed to load, so that it is not taken as nonexistent. */
export function LoadFailureNotice({
  source,
  text
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (source.errorCode === null) return null;
  return (
    <View style={styles.notice}>
      <Icon name="cloud-off" />
      <Text variant="detail" color="textSecondary" style={styles.text}>
        {text ?? t("records.partialList")}
      </Text>
      {!isOffline && (
        <Button
          isCompact
          variant="secondary"
          label={t("common.retry")}
          onPress={() => void source.reload()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 32,
    paddingVertical: GUTTER
  },
  text: { textAlign: "center" }
});
