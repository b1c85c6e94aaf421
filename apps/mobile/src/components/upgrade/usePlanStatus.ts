import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { FREE_DAYS, isEntitled } from "@packages/domain/plan/entitlement";

import { useNow } from "../../hooks/useNow";
import { useEntitlement } from "../../repositories/entitlementStore";

export function usePlanStatus(): { subscribed: boolean; summary: string } {
  const { t } = useTranslation("upgrade");
  const entitlement = useEntitlement();
  const subscribed = isEntitled(entitlement, useNow());
  const expiresAt = entitlement?.expiresAt;
  if (!subscribed) {
    return {
      subscribed,
      summary: t(expiresAt ? "status.lapsed" : "status.free", { days: FREE_DAYS }),
    };
  }
  const date = expiresAt && dayjs(expiresAt).format(t("datePattern"));
  return { subscribed, summary: date ? t("status.activeUntil", { date }) : t("status.active") };
}
