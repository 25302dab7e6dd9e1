import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Group, SectionHeading } from "../../components/ui/Group";
import { useServices } from "../../hooks/useServices";
import { ChoiceRow } from "./SettingsRow";

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { language, theme } = useStore(preferences);
  return (
    <>
      <SectionHeading title={t("settings.appearance")} />
      <Group>
        <ChoiceRow
          icon="languages"
          title={t("settings.language")}
          value={language}
          optionLabels={{
            system: t("settings.followDevice"),
            "pt-BR": "Português (Brasil)",
            en: "English"
          }}
          onChange={value => preferences.setState({ language: value })}
        />
        <ChoiceRow
          icon="sun-moon"
          title={t("settings.theme")}
          value={theme}
          optionLabels={{
            system: t("settings.followDevice"),
            light: t("settings.lightTheme"),
            dark: t("settings.darkTheme")
          }}
          onChange={value => preferences.setState({ theme: value })}
        />
      </Group>
    </>
  );
}
