import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../components/ui/Text";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

interface Props {
  since: string;
  now: Date;
}

/** How long a customer has waited for a reply. It turns red after an hour. */
export function WaitTime({ since, now }: Props): ReactElement {
  const { t } = useTranslation();
  const minutes = Math.max(differenceInMinutes(now, since), 1);

  function formatWait(): string {
    if (minutes < MINUTES_PER_HOUR)
      return t("inbox.wait.minutes", { count: minutes });
    if (minutes < MINUTES_PER_DAY)
      return t("inbox.wait.hours", {
        count: Math.floor(minutes / MINUTES_PER_HOUR)
      });
    return t("inbox.wait.days", {
      count: Math.floor(minutes / MINUTES_PER_DAY)
    });
  }

  return (
    <Text
      variant="notice"
      color={minutes < MINUTES_PER_HOUR ? "textSecondary" : "danger"}
    >
      {formatWait()}
    </Text>
  );
}
