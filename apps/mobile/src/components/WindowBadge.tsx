import type { Records } from "@trato/shared/api";
import { getWindowStatus } from "@trato/shared/serviceWindow";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "./ui/Badge";

interface Props {
  conversation: Records["conversation"];
  now: Date;
}

/** The state of WhatsApp's 24-hour window. Other channels have no badge. */
export function WindowBadge({ conversation, now }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (conversation.channel_type !== "whatsapp") return null;
  const status = getWindowStatus(conversation.last_inbound_at, now);
  if (status.state === "closed") {
    return (
      <Badge
        tone="neutral"
        text={t("conversation.window.closed")}
        label={t("conversation.window.closedLabel")}
      />
    );
  }
  const time =
    status.hoursLeft === 0
      ? t("conversation.window.lastHour")
      : t("conversation.window.hoursLeft", { count: status.hoursLeft });
  return (
    <Badge
      icon="timer"
      tone={status.state === "expiring" ? "warning" : "success"}
      text={time}
      label={t("conversation.window.openLabel", { time })}
    />
  );
}
