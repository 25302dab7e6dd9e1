import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useIsOffline, useWorkspace } from "../hooks/useWorkspace";
import { GUTTER } from "../styles/theme";
import { Banner } from "./ui/Banner";

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View style={styles.inset}>
      <Banner tone="danger" icon="wifi-off" text={t("common.offlineBanner")} />
    </View>
  );
}

export function FailedWritesBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useStore(
    useWorkspace().outbox.entries,
    entries => entries.filter(entry => entry.errorCode).length
  );
  if (count === 0) return null;
  return (
    <View style={styles.inset}>
      <Banner
        tone="warning"
        icon="circle-alert"
        text={t("outbox.banner", { count })}
        onPress={() => navigation.navigate("FailedWrites")}
      />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: GUTTER } });
