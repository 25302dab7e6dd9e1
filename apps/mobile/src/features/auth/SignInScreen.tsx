import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../hooks/useServices";
import { describeError } from "../../i18n/describeError";
import { getErrorCode } from "../../services/api/errors";
import { WelcomeLayout } from "./WelcomeLayout";

export function SignInScreen({
  hasSessionExpired
}: {
  hasSessionExpired: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  async function startSignIn(): Promise<void> {
    setIsSigningIn(true);
    setErrorCode(await session.signIn().then(() => null, getErrorCode));
    setIsSigningIn(false);
  }

  return (
    <WelcomeLayout
      headline={t("auth.headline")}
      description={t("auth.description")}
    >
      {hasSessionExpired && (
        <Banner tone="warning" icon="clock" text={t("auth.sessionExpired")} />
      )}
      {errorCode !== null && (
        <Banner
          tone="danger"
          icon="circle-alert"
          text={describeError(t, errorCode)}
        />
      )}
      <Button
        label={t("auth.signIn")}
        isLoading={isSigningIn}
        onPress={() => void startSignIn()}
      />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t("auth.accountHint")}
      </Text>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: "center" } });
