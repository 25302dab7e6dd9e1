import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { Records } from "@trato/shared/api";
import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { TabScreen } from "../../components/TabScreen";
import { Chip, ChipRow } from "../../components/ui/Chip";
import { SectionHeading } from "../../components/ui/Group";
import { IconButton } from "../../components/ui/IconButton";
import { ListFooterButton } from "../../components/ui/ListFooterButton";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useCurrentUser } from "../../hooks/useWorkspace";
import { FollowUpDivider, FollowUpRow } from "../followUps/FollowUpRow";
import { useBoardPrefetch } from "../pipeline/useBoardPrefetch";
import { LoadFailureNotice } from "../records/LoadFailureNotice";
import { useSubjectPrefetch } from "../records/useSubjectPrefetch";
import { IndicatorGrid } from "./IndicatorGrid";
import { useIndicators } from "./useIndicators";
import { useOpenFollowUps } from "./useOpenFollowUps";
import type { Scope } from "./useScopeOwnerId";

const SCOPES: Scope[] = ["mine", "team"];
const UPCOMING_DAY_COUNT = 7;
// A long backlog would push Upcoming out of reach, so the rest is in the indicator's list.
const MAX_OVERDUE_ROWS = 10;

type FollowUp = Records["follow_up"];
/** A follow-up, a section's heading, or the button after a truncated section. */
type Row = FollowUp | "overdue" | "upcoming" | "showAllOverdue";

export function MyDayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isManager = useCurrentUser().role === "manager";
  const [selectedScope, setSelectedScope] = useState<Scope>("mine");
  const scope = isManager ? selectedScope : "mine";
  const overdue = useOpenFollowUps(scope, { dueBefore: now });
  const upcoming = useOpenFollowUps(scope, {
    dueFrom: now,
    dueBefore: endOfDay(addDays(now, UPCOMING_DAY_COUNT))
  });
  const indicators = useIndicators(scope, now, overdue.items.length);
  const rows = buildRows(overdue.items, upcoming.items);
  const followUpSource = {
    isLoading: overdue.isLoading || upcoming.isLoading,
    errorCode: overdue.errorCode ?? upcoming.errorCode,
    reload: reloadScreen
  };
  const refreshProps = usePullToRefresh(reloadScreen);
  useSubjectPrefetch(overdue.items);
  useSubjectPrefetch(upcoming.items);
  // This is the first screen after sign-in; the Pipeline tab mounts only when it is opened.
  useBoardPrefetch();

  async function reloadScreen(): Promise<void> {
    await Promise.all([
      indicators.reload(),
      overdue.reload(),
      upcoming.reload()
    ]);
  }

  function renderRow({ item }: { item: Row }): ReactElement {
    if (typeof item === "object")
      return <FollowUpRow hasSubjectLink followUp={item} now={now} />;
    if (item !== "showAllOverdue")
      return <SectionHeading title={t(`myDay.${item}`)} />;
    return (
      <ListFooterButton
        label={t("myDay.showAllOverdue")}
        onPress={() =>
          navigation.navigate("Indicator", {
            indicator: "overdue_follow_ups",
            scope
          })
        }
      />
    );
  }

  return (
    <TabScreen
      title={t("myDay.title")}
      actions={
        <IconButton
          icon="folder"
          variant="outlined"
          label={t("documents.title")}
          onPress={() => navigation.navigate("Documents")}
        />
      }
    >
      {isManager && (
        <ChipRow>
          {SCOPES.map(item => (
            <Chip
              key={item}
              label={t(`myDay.scopes.${item}`)}
              isSelected={item === scope}
              onPress={() => setSelectedScope(item)}
            />
          ))}
        </ChipRow>
      )}
      <FlashList
        data={rows}
        keyExtractor={row => (typeof row === "object" ? row.id : row)}
        getItemType={row => typeof row}
        renderItem={renderRow}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <IndicatorGrid indicators={indicators} scope={scope} />
        }
        ListEmptyComponent={
          <LoadPlaceholder
            source={followUpSource}
            emptyIcon="calendar-check"
            emptyText={t("myDay.empty")}
          />
        }
        ListFooterComponent={
          rows.length > 0 ? <LoadFailureNotice source={followUpSource} /> : null
        }
        // Anchoring would scroll the indicators away when a row is added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={upcoming.showMore}
        {...refreshProps}
      />
    </TabScreen>
  );
}

function buildRows(overdue: FollowUp[], upcoming: FollowUp[]): Row[] {
  const rows: Row[] = [];
  if (overdue.length > 0)
    rows.push("overdue", ...overdue.slice(0, MAX_OVERDUE_ROWS));
  if (overdue.length > MAX_OVERDUE_ROWS) rows.push("showAllOverdue");
  if (upcoming.length > 0) rows.push("upcoming", ...upcoming);
  return rows;
}

function RowSeparator({
  leadingItem,
  trailingItem
}: {
  leadingItem: Row;
  trailingItem: Row;
}): ReactElement | null {
  const isBetweenFollowUps =
    typeof leadingItem === "object" && typeof trailingItem === "object";
  return isBetweenFollowUps ? <FollowUpDivider /> : null;
}
