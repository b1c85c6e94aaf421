import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import type { ForecastNotice, ForecastStatus } from "../../forecast/forecastStatus";
import { useRefresh } from "../../forecast/useRefresh";
import { usePalette } from "../../theme/usePalette";
import { Notice } from "../common/Notice";
import { PageFrame } from "../common/PageFrame";
import { StaleContext } from "./staleContext";

const ICONS: Record<ForecastNotice["kind"], LucideIcon> = {
  unreachable: WifiOff,
  refused: TriangleAlert,
  stale: ClockAlert,
  old: WifiOff,
  preparing: Hourglass,
  sample: FlaskConical,
};

type ForecastFrameProps = { status: ForecastStatus; header?: ReactNode; children: ReactNode };

/** The frame of every page with a forecast on it. Its notices never scroll out of sight. */
export function ForecastFrame({ status, header, children }: ForecastFrameProps): ReactElement {
  const { t } = useTranslation("today");
  const palette = usePalette();
  const { refreshing, isUpToDate, onRefresh } = useRefresh();
  const retry = { label: t("status.retry"), onPress: onRefresh };
  const isStale = status.notices.some(({ kind }) => kind === "stale");
  const notices = status.notices.map(({ kind, message }) => (
    <Notice
      key={kind}
      message={message}
      icon={ICONS[kind]}
      action={kind === "unreachable" || kind === "refused" ? retry : undefined}
    />
  ));
  if (isUpToDate && !isStale && !status.notices.some(({ kind }) => kind === "old")) {
    notices.push(
      <Notice
        key="upToDate"
        icon={Check}
        message={`${t("status.upToDate")} · ${status.updated}`}
      />,
    );
  }
  return (
    <PageFrame refresh={{ refreshing, onRefresh }} header={header} notices={notices}>
      <StaleContext value={isStale}>{children}</StaleContext>
      {status.isLoading && (
        <ActivityIndicator
          aria-label={t("status.loading")}
          color={palette.quiet}
          className="py-8"
        />
      )}
    </PageFrame>
  );
}
