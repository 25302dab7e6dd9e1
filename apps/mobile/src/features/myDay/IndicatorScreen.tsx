import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StackScreen } from "../../components/StackScreen";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import type { StackRouteProps } from "../../navigation/routes";
import {
  IndicatorConversationList,
  OverdueFollowUpList,
  WonCardList
} from "./IndicatorLists";

/** The records that one of My Day's indicators counts. */
export function IndicatorScreen({
  route
}: StackRouteProps<"Indicator">): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { indicator, scope } = route.params;

  function renderList(): ReactElement {
    if (indicator === "overdue_follow_ups")
      return <OverdueFollowUpList scope={scope} now={now} />;
    if (indicator === "won_this_month")
      return <WonCardList scope={scope} now={now} />;
    return (
      <IndicatorConversationList
        indicator={indicator}
        scope={scope}
        now={now}
      />
    );
  }

  return (
    <StackScreen title={t(`myDay.indicators.${indicator}`)}>
      {renderList()}
    </StackScreen>
  );
}
