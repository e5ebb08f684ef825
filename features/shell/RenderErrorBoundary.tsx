import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { Screen } from "@/components/shared/Screen";
import { StatusView } from "@/components/shared/StatusView";

function RecoveryView({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusView
        graphic="bandage-outline"
        title={t("common.renderError.title")}
        message={t("common.renderError.message")}
      >
        <Button label={t("common.renderError.action")} onPress={onReset} />
      </StatusView>
    </Screen>
  );
}

interface RenderErrorState {
  hasError: boolean;
}

/** Recovery remounts the children, which returns navigation to the first screen. */
export class RenderErrorBoundary extends Component<PropsWithChildren, RenderErrorState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): RenderErrorState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryView onReset={() => this.setState({ hasError: false })} />;
  }
}
