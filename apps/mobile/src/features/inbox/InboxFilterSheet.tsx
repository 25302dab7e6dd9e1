import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChannelIcon } from "../../components/ChannelIcon";
import { SectionHeading } from "../../components/ui/Group";
import type { IconName } from "../../components/ui/Icon";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
import { useRecords } from "../../hooks/useRecords";
import { STATUS_ICONS } from "../conversation/useConversationActions";
import type { InboxScope } from "./inboxQuery";

const STATUS_OPTIONS: { status: InboxScope["status"]; icon: IconName }[] = [
  { status: null, icon: "messages-square" },
  { status: "open", icon: "message-circle" },
  { status: "pending", icon: STATUS_ICONS.pending },
  { status: "closed", icon: STATUS_ICONS.closed }
];

interface Props {
  scope: InboxScope;
  onChange: (scope: InboxScope) => void;
  onClose: () => void;
}

export function InboxFilterSheet({
  scope,
  onChange,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const channels = useRecords({
    recordType: "channel",
    orderBy: "payload ->> 'display_name'"
  });

  function updateScope(fields: Partial<InboxScope>): void {
    onChange({ ...scope, ...fields });
    onClose();
  }

  return (
    <Sheet title={t("inbox.filter")} onClose={onClose}>
      <SectionHeading title={t("inbox.status")} />
      {STATUS_OPTIONS.map(({ status, icon }) => (
        <OptionRow
          key={icon}
          icon={icon}
          label={t(`inbox.statuses.${status ?? "unresolved"}`)}
          isSelected={status === scope.status}
          onPress={() => updateScope({ status })}
        />
      ))}
      <SectionHeading title={t("inbox.channel")} />
      <OptionRow
        icon="inbox"
        label={t("inbox.allChannels")}
        isSelected={scope.channelId === null}
        onPress={() => updateScope({ channelId: null })}
      />
      {channels.map(channel => (
        <OptionRow
          key={channel.id}
          leading={<ChannelIcon channelType={channel.type} size={20} />}
          label={channel.display_name}
          isSelected={channel.id === scope.channelId}
          onPress={() => updateScope({ channelId: channel.id })}
        />
      ))}
    </Sheet>
  );
}
