import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./ui/EmptyState";

/** Shown in place of a feature that the plan lacks. The app never offers a purchase. */
export function UpgradeNotice(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="lock" text={t("errors.plan_feature_required")} />;
}
