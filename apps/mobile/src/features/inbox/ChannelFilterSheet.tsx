import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChannelIcon } from "../../components/ChannelIcon";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
import { useRecords } from "../../hooks/useRecords";

interface Props {
  selectedId: string | null;
  onSelect: (channelId: string | null) => void;
  onClose: () => void;
}

export function ChannelFilterSheet({
  selectedId,
  onSelect,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const channels = useRecords({
    recordType: "channel",
    orderBy: "payload ->> 'display_name'"
  });

  function selectChannel(channelId: string | null): void {
    onSelect(channelId);
    onClose();
  }

  return (
    <Sheet title={t("inbox.channelFilter")} onClose={onClose}>
      <OptionRow
        icon="inbox"
        label={t("inbox.allChannels")}
        isSelected={selectedId === null}
        onPress={() => selectChannel(null)}
      />
      {channels.map(channel => (
        <OptionRow
          key={channel.id}
          leading={<ChannelIcon channelType={channel.type} size={20} />}
          label={channel.display_name}
          isSelected={channel.id === selectedId}
          onPress={() => selectChannel(channel.id)}
        />
      ))}
    </Sheet>
  );
}
