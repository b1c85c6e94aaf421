import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Home } from "@packages/domain/profile/profile";

import type { ScreenProps } from "../../navigation/routes";
import { changeProfile, useProfile } from "../../repositories/profileStore";
import { BackHeader } from "../common/BackHeader";
import { PageFrame } from "../common/PageFrame";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { HomeFields, HomeSubmit } from "../place/HomeFields";
import { useHomeDraft } from "../place/useHomeDraft";

export function HomeLocationPage({ route }: ScreenProps<"HomeLocation">): ReactElement {
  const { t } = useTranslation(["settings", "shell"]);
  const draft = useHomeDraft(useProfile());
  const guard = useLeaveGuard(draft.changed);

  async function save(home: Home): Promise<void> {
    if (await changeProfile(home)) guard.leave();
  }

  return (
    <PageFrame
      header={<BackHeader title={t("home.location")} />}
      footer={<HomeSubmit draft={draft} label={t("shell:save")} onSubmit={save} />}
    >
      <HomeFields draft={draft} startWithRegions={route.params?.start === "regions"} />
      {guard.question}
    </PageFrame>
  );
}
