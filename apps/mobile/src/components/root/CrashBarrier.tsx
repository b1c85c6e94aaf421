import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { recordCrash } from "../../reporting/eventLog";
import { watchUncaught } from "../../reporting/watchUncaught";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { PageFrame } from "../common/PageFrame";

function CrashPage({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation("shell");
  return (
    <PageFrame>
      <AppText role="heading" variant="title">
        {t("crash.title")}
      </AppText>
      <AppText>{t("crash.message")}</AppText>
      <Button label={t("tryAgain")} onPress={onRetry} />
    </PageFrame>
  );
}

type CrashState = { crashed: boolean };

/** Logs crashes, and offers a way back in when a screen fails to draw. */
export class CrashBarrier extends Component<{ children: ReactNode }, CrashState> {
  state: CrashState = { crashed: false };
  private stopWatching?: () => void;

  static getDerivedStateFromError(): CrashState {
    return { crashed: true };
  }

  componentDidMount(): void {
    this.stopWatching = watchUncaught(recordCrash);
  }

  componentWillUnmount(): void {
    this.stopWatching?.();
  }

  componentDidCatch(error: unknown): void {
    recordCrash(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashPage onRetry={() => this.setState({ crashed: false })} />;
  }
}
