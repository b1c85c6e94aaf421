import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../navigation/routes";
import { BackHeader } from "../common/BackHeader";
import { PageFrame } from "../common/PageFrame";

export function SpotDetailPage({ route }: ScreenProps<"SpotDetail">): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame header={<BackHeader title={t(`activity.${route.params.activity}`)} />}>
      {null}
    </PageFrame>
  );
}
