import { useMutation, useQuery } from "@tanstack/react-query";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Sunrise from "lucide-react-native/icons/sunrise";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SUBSCRIBER_DAYS } from "@packages/domain/plan/entitlement";

import { localBilling as billing } from "../../billing/localBilling";
import type { ScreenProps } from "../../navigation/routes";
import { AppText } from "../common/AppText";
import { ACTIVITY_GLYPHS } from "../common/activityGlyphs";
import { BackHeader } from "../common/BackHeader";
import { Button } from "../common/Button";
import { InfoRow } from "../common/InfoRow";
import { Notice } from "../common/Notice";
import { PageFrame } from "../common/PageFrame";
import { RowGroup } from "../common/RowGroup";
import { usePlanStatus } from "./usePlanStatus";

const FEATURES = [
  ["days", CalendarDays],
  ["swell", ACTIVITY_GLYPHS.surf],
  ["visibility", ACTIVITY_GLYPHS.dive],
  ["beach", ACTIVITY_GLYPHS.beach],
  ["digest", Sunrise],
] as const;

export function UpgradePage({ navigation }: ScreenProps<"Upgrade">): ReactElement {
  const { t } = useTranslation("upgrade");
  const { subscribed, summary } = usePlanStatus();
  const { data: plan } = useQuery({ queryKey: ["annualPlan"], queryFn: billing.getPlan });
  const purchase = useMutation({ mutationFn: (action: "buy" | "restore") => billing[action]() });

  function button(action: "buy" | "restore"): ReactElement {
    return (
      <Button
        label={t(action)}
        variant={action === "buy" ? "primary" : "secondary"}
        disabled={purchase.isPending}
        busy={purchase.isPending && purchase.variables === action}
        onPress={() =>
          purchase.mutate(action, { onSuccess: (granted) => granted && navigation.goBack() })
        }
      />
    );
  }

  return (
    <PageFrame
      header={<BackHeader title={t(subscribed ? "yourPlan" : "title")} />}
      footer={
        <>
          {purchase.isError && <Notice kind="error" message={t("failed")} />}
          {purchase.data === null && <Notice message={t("nothingToRestore")} />}
          {!subscribed && button("buy")}
          {button("restore")}
        </>
      }
    >
      <View className="px-1">
        <AppText role="heading" aria-level={2} variant="title">
          {t("plan")}
        </AppText>
        {plan?.price && <AppText variant="heading">{t("price", { price: plan.price })}</AppText>}
        <AppText tone="quiet">{summary}</AppText>
      </View>
      {plan?.price === null && <Notice message={t("sandbox")} />}
      <RowGroup>
        {FEATURES.map(([feature, icon]) => (
          <InfoRow
            key={feature}
            icon={icon}
            label={t(`feature.${feature}`, { days: SUBSCRIBER_DAYS })}
          />
        ))}
      </RowGroup>
    </PageFrame>
  );
}
