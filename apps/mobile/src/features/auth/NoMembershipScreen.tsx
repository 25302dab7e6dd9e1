import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/ui/Button";
import { useServices } from "../../hooks/useServices";
import { WelcomeLayout } from "./WelcomeLayout";

export function NoMembershipScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <WelcomeLayout
      headline={t("auth.noMembership")}
      description={t("auth.noMembershipHint", { email })}
    >
      <Button
        label={t("auth.signOut")}
        onPress={() => void session.signOut()}
      />
    </WelcomeLayout>
  );
}
