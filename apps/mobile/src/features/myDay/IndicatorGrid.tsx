import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Banner } from "../../components/ui/Banner";
import { Icon, type IconName } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useIsOffline } from "../../hooks/useWorkspace";
import type { Language } from "../../i18n/defineStrings";
import { GUTTER, type ColorName } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import type { Indicator, Indicators } from "./useIndicators";
import type { Scope } from "./useScopeOwnerId";

interface Tile {
  indicator: Indicator;
  icon: IconName;
  /** The color of a count above zero. */
  color: ColorName;
}

const TILES: Tile[] = [
  { indicator: "open_conversations", icon: "message-circle", color: "text" },
  { indicator: "unread_conversations", icon: "mail", color: "accent" },
  {
    indicator: "unanswered_conversations",
    icon: "hourglass",
    color: "warning"
  },
  { indicator: "overdue_follow_ups", icon: "alarm-clock", color: "danger" },
  { indicator: "won_this_month", icon: "trophy", color: "success" }
];
// Each fits the longest word of an indicator's name at a font scale of 1.
const MIN_TILE_WIDTHS: Record<Language, number> = { "pt-BR": 88, en: 106 };
const MAX_SHORT_COUNT = 999;
// Fits a five-digit count beside the icon.
const LONG_COUNT_TILE_WIDTH = 136;

interface Props {
  indicators: Indicators;
  scope: Scope;
}

export function IndicatorGrid({ indicators, scope }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { width, fontScale } = useWindowDimensions();
  const hasLongCount = Object.values(indicators.counts ?? {}).some(
    count => count > MAX_SHORT_COUNT
  );
  // With the gutters, a quarter of the window gives three tiles a row. Large text gives fewer.
  const flexBasis = Math.max(
    hasLongCount ? LONG_COUNT_TILE_WIDTH : width / 4,
    MIN_TILE_WIDTHS[i18n.language as Language] * fontScale
  );

  function renderTile({ indicator, icon, color }: Tile): ReactElement {
    const count = indicators.counts?.[indicator];
    const countText = count?.toLocaleString(i18n.language);
    // i18next's plural rule for Portuguese would also select the singular for zero.
    const name =
      count === 1
        ? t(`myDay.singularIndicators.${indicator}`)
        : t(`myDay.indicators.${indicator}`);
    const countColor = count ? color : "textTertiary";
    return (
      <Touchable
        key={indicator}
        feedback="fill"
        aria-label={countText ? `${countText}, ${name}` : name}
        onPress={() => navigation.navigate("Indicator", { indicator, scope })}
        style={[styles.tile, { flexBasis }]}
      >
        <View style={styles.countLine}>
          <Text variant="display" color={countColor} allowFontScaling={false}>
            {countText ?? "–"}
          </Text>
          <Icon name={icon} size={18} color={countColor} />
        </View>
        <Text variant="caption" color="textSecondary">
          {name}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.tiles}>{TILES.map(renderTile)}</View>
      {indicators.errorCode !== null && !isOffline && (
        <Banner
          tone="warning"
          icon="circle-alert"
          text={t("myDay.indicatorsFailed")}
          onPress={() => void indicators.reload()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingTop: 8,
    paddingBottom: 12,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface
  },
  countLine: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 40
  }
}));
