import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PageFrame } from "../common/PageFrame";
import { TabHeader } from "../common/TabHeader";

export function TodayPage(): ReactElement {
  const { t } = useTranslation("shell");
  return (
    <PageFrame>
      <TabHeader title={t("screen.today")} />
    </PageFrame>
  );
}
