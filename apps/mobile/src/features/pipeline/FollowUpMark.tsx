import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/ui/Badge";
import { formatDayAndTime } from "../../i18n/dates";
import { useNextFollowUpTime } from "./useNextFollowUpTime";

interface Props {
  card: Records["card"];
  now: Date;
}

export function FollowUpMark({ card, now }: Props): ReactElement {
  const { t } = useTranslation();
  const dueAt = useNextFollowUpTime(card);
  if (dueAt === null)
    return (
      <Badge
        tone="warning"
        icon="calendar-off"
        text={t("pipeline.noFollowUp")}
      />
    );
  if (dueAt < now)
    return (
      <Badge
        tone="danger"
        icon="alarm-clock"
        text={t("pipeline.overdueFollowUp")}
      />
    );
  const time = formatDayAndTime(t, dueAt, now);
  return (
    <Badge
      tone="neutral"
      icon="calendar-check"
      text={time}
      label={t("followUps.scheduled", { time })}
    />
  );
}
