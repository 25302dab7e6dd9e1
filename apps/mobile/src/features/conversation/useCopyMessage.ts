import { useTranslation } from "react-i18next";
import { useToast } from "../../components/ui/ToastProvider";
import { useServices } from "../../hooks/useServices";

/** Returns the function that copies a message's text and confirms it with a toast. */
export function useCopyMessage(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices().platform;
  const showToast = useToast();
  return text => {
    clipboard.copyText(text);
    showToast({ text: t("conversation.copied") });
  };
}
