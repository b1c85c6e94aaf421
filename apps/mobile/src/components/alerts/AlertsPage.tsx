import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "../common/BackHeader";
import { PageFrame } from "../common/PageFrame";

export function AlertsPage(): ReactElement {
  const { t } = useTranslation("shell");
  return <PageFrame header={<BackHeader title={t("screen.Alerts")} />}>{null}</PageFrame>;
}
