import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "../../../components/ui/Icon";
import type { ColorName } from "../../../styles/theme";

type MessageStatus = Schemas["MessageStatus"];

const ICONS: Record<MessageStatus, { name: IconName; color: ColorName }> = {
  queued: { name: "clock", color: "outgoingDetail" },
  sent: { name: "check", color: "outgoingDetail" },
  delivered: { name: "check-check", color: "outgoingDetail" },
  read: { name: "check-check", color: "readReceipt" },
  failed: { name: "circle-alert", color: "danger" }
};

export function DeliveryTicks({
  status
}: {
  status: MessageStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`conversation.statuses.${status}`)}
    >
      <Icon size={14} {...ICONS[status]} />
    </View>
  );
}
