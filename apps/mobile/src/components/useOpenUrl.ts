import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useToast } from "./ui/ToastProvider";

/** Returns the function that opens a URL in another app, with a toast if none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return url => {
    Linking.openURL(url).catch(() =>
      showToast({ text: t("errors.no_app_for_url") })
    );
  };
}
