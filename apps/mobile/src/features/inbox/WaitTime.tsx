import { minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../components/ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../styles/theme";

interface Props {
  since: string;
  now: Date;
}

/** How long a customer has waited for a reply. It turns red after an hour. */
export function WaitTime({ since, now }: Props): ReactElement {
  const { t } = useTranslation();
  const minutes = Math.max(differenceInMinutes(now, since), 1);

  function formatWait(): string {
    if (minutes < minutesInHour)
      return t("inbox.wait.minutes", { count: minutes });
    if (minutes < minutesInDay)
      return t("inbox.wait.hours", {
        count: Math.floor(minutes / minutesInHour)
      });
    return t("inbox.wait.days", {
      count: Math.floor(minutes / minutesInDay)
    });
  }

  return (
    <Text
      variant="notice"
      color={minutes < minutesInHour ? "textSecondary" : "danger"}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {formatWait()}
    </Text>
  );
}
