import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "../../components/ui/ToastProvider";
import type { ProfileReference } from "../../data/recentRecordRepository";
import { useOpenProfile } from "./useOpenProfile";

/** Returns the function that shows `text` in a toast whose action opens the screen of `reference`. */
export function useProfileToast(): (
  text: string,
  reference: ProfileReference
) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const openProfile = useOpenProfile();
  return useCallback(
    (text, reference) =>
      showToast({
        text,
        action: {
          label: t("common.open"),
          onPress: () => openProfile(reference)
        }
      }),
    [t, showToast, openProfile]
  );
}
