import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Group, SectionHeading } from "../../components/ui/Group";
import { useServices } from "../../hooks/useServices";
import { SelectRow } from "./SettingsRow";

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { language, theme } = useStore(preferences);
  return (
    <>
      <SectionHeading title={t("settings.appearance")} />
      <Group>
        <SelectRow
          icon="languages"
          title={t("settings.language")}
          value={language}
          options={[
            { value: "system", label: t("settings.followDevice") },
            { value: "pt-BR", label: "Português (Brasil)" },
            { value: "en", label: "English" }
          ]}
          onChange={value => preferences.setState({ language: value })}
        />
        <SelectRow
          icon="sun-moon"
          title={t("settings.theme")}
          value={theme}
          options={[
            { value: "system", label: t("settings.followDevice") },
            { value: "light", label: t("settings.lightTheme") },
            { value: "dark", label: t("settings.darkTheme") }
          ]}
          onChange={value => preferences.setState({ theme: value })}
        />
      </Group>
    </>
  );
}
