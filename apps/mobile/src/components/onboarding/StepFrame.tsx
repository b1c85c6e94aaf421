import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Image, Platform, View } from "react-native";

import appIcon from "../../../assets/icon.png";
import { AppText } from "../common/AppText";
import { BackHeader } from "../common/BackHeader";
import { PageFrame } from "../common/PageFrame";

const STEPS = ["welcome", "home", "favourites", "units"] as const;

export type Step = (typeof STEPS)[number];

const ICON_STYLE = { width: 88, height: 88, borderRadius: 20, marginTop: 40, marginLeft: 4 };

type StepFrameProps = {
  step: Step;
  onStep(step: Step): void;
  footer: ReactNode;
  children?: ReactNode;
};

export function StepFrame({ step, onStep, footer, children }: StepFrameProps): ReactElement {
  const { t } = useTranslation("onboarding");
  const index = STEPS.indexOf(step);
  const previous = STEPS[index - 1];

  useEffect(() => {
    if (Platform.OS !== "android" || !previous) return;
    const backButton = BackHandler.addEventListener("hardwareBackPress", () => {
      onStep(previous);
      return true;
    });
    return () => backButton.remove();
  }, [previous, onStep]);

  return (
    <PageFrame
      key={step}
      header={
        previous && (
          <BackHeader
            title={t("step", { step: index + 1, steps: STEPS.length })}
            onBack={() => onStep(previous)}
          />
        )
      }
      footer={footer}
    >
      {!previous && <Image aria-hidden alt="" source={appIcon} style={ICON_STYLE} />}
      <View className="gap-1 px-1">
        <AppText role="heading" variant="title">
          {t(`${step}.title`)}
        </AppText>
        <AppText tone="quiet">{t(`${step}.lead`)}</AppText>
      </View>
      {children}
    </PageFrame>
  );
}
