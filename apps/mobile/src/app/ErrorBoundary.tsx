import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../components/ui/Button";
import { EmptyState } from "../components/ui/EmptyState";
import { Screen } from "../components/ui/Screen";

interface Props {
  onReload: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  private readonly handleReload = (): void => {
    this.props.onReload();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onReload={this.handleReload} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onReload }: Pick<Props, "onReload">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="circle-alert" text={t("common.crash")}>
        <Button label={t("common.reloadApp")} onPress={onReload} />
      </EmptyState>
    </Screen>
  );
}
