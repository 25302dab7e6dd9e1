import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface Props {
  text: string;
  onRetry: () => void;
}

export function ErrorState({ text, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="circle-alert" text={text}>
      <Button
        isCompact
        variant="secondary"
        label={t("common.retry")}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
