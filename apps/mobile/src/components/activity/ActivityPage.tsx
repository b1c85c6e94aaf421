import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Activity } from "@packages/domain/activity/activity";

import { PageFrame } from "../common/PageFrame";
import { TabHeader } from "../common/TabHeader";

export function ActivityPage({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame>
      <TabHeader title={t(`activity.${activity}`)} />
    </PageFrame>
  );
}
