import { isSameDay } from "date-fns/isSameDay";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { SectionHeading } from "../../components/ui/Group";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatDay } from "../../i18n/dates";
import { ActivityRow } from "./ActivityRow";
import { LoadFailureNotice } from "./LoadFailureNotice";
import { ShowMoreButton } from "./ShowMoreButton";
import type { Subject } from "./subject";
import { useHistory } from "./useHistory";

export function HistoryTab({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const history = useHistory(subject);
  if (history.items.length === 0) {
    return (
      <LoadPlaceholder
        source={history}
        emptyIcon="history"
        emptyText={t("records.history.empty")}
      />
    );
  }
  return (
    <>
      {history.items.map((activity, index) => {
        const previous = history.items[index - 1];
        const startsDay = !previous || !isSameDay(previous.at, activity.at);
        return (
          <Fragment key={activity.id}>
            {startsDay && (
              <SectionHeading title={formatDay(t, activity.at, now)} />
            )}
            <ActivityRow activity={activity} />
          </Fragment>
        );
      })}
      <LoadFailureNotice source={history} />
      <ShowMoreButton list={history} />
    </>
  );
}
