import type { Records } from "@trato/shared/api";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { createThemedStyles } from "../../styles/useTheme";
import { getSubject } from "../records/subject";
import { useOpenProfile } from "../records/useOpenProfile";
import { FollowUpMark } from "./FollowUpMark";
import { formatCardValue } from "./formatCardValue";
import { OwnerAvatar } from "./OwnerAvatar";

interface Props {
  card: Records["card"];
  /** False in a won or lost stage, where a card needs no follow-up. */
  isOpen: boolean;
  now: Date;
  onMove: (card: Records["card"]) => void;
}

export const PipelineCard = memo(function PipelineCard({
  card,
  isOpen,
  now,
  onMove
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openProfile = useOpenProfile();
  const dayCount = Math.max(
    0,
    differenceInCalendarDays(now, card.stage_entered_at)
  );

  // The two buttons are siblings, because a screen reader cannot reach a nested one.
  return (
    <View style={styles.card}>
      <Touchable
        onPress={() => openProfile(getSubject(card))}
        onLongPress={() => onMove(card)}
        style={styles.content}
      >
        <View style={styles.nameLine}>
          {card.subject_type === "company" && (
            <Icon name="building-2" size={16} />
          )}
          <Text variant="title" numberOfLines={2} style={styles.name}>
            {card.subject_name}
          </Text>
        </View>
        <View style={styles.valueLine}>
          <Text
            variant="detail"
            color={card.value_cents > 0 ? "text" : "textTertiary"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatCardValue(t, card)}
          </Text>
          <View
            aria-label={t("pipeline.daysInStageLabel", { count: dayCount })}
            style={styles.days}
          >
            <Icon name="hourglass" size={12} color="textTertiary" />
            <Text variant="caption" color="textTertiary">
              {t("pipeline.daysInStage", { count: dayCount })}
            </Text>
          </View>
        </View>
        {isOpen && <FollowUpMark card={card} now={now} />}
        {!!card.lost_reason && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {t("pipeline.lostReasonLabel", { reason: card.lost_reason })}
          </Text>
        )}
      </Touchable>
      <View style={styles.side}>
        <View style={styles.owner}>
          <OwnerAvatar ownerId={card.owner_id} />
        </View>
        <Touchable
          aria-label={t("pipeline.moveLabel", { name: card.subject_name })}
          onPress={() => onMove(card)}
          style={styles.moveButton}
        >
          <Text variant="notice" color="accent">
            {t("pipeline.move")}
          </Text>
        </Touchable>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: "row",
    marginHorizontal: 8,
    marginBottom: 8,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  content: {
    flex: 1,
    alignItems: "flex-start",
    gap: 6,
    paddingVertical: 12,
    paddingLeft: 12
  },
  nameLine: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 6
  },
  name: { flex: 1 },
  valueLine: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10
  },
  days: { flexDirection: "row", alignItems: "center", gap: 3 },
  side: { alignItems: "flex-end", justifyContent: "space-between" },
  owner: { paddingTop: 10, paddingRight: 12 },
  moveButton: { justifyContent: "center", paddingHorizontal: 12 }
}));
