import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ChannelIcon } from "../../components/ChannelIcon";
import type { IconName } from "../../components/ui/Icon";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { useRecords } from "../../hooks/useRecords";
import { GUTTER } from "../../styles/theme";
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
      <Text
        role="heading"
        variant="notice"
        color="textSecondary"
        style={styles.heading}
      >
        {t("inbox.status")}
      </Text>
      {STATUS_OPTIONS.map(({ status, icon }) => (
        <OptionRow
          key={icon}
          icon={icon}
          label={t(`inbox.statuses.${status ?? "unresolved"}`)}
          isSelected={status === scope.status}
          onPress={() => updateScope({ status })}
        />
      ))}
      <Text
        role="heading"
        variant="notice"
        color="textSecondary"
        style={styles.heading}
      >
        {t("inbox.channel")}
      </Text>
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

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 2 }
});
