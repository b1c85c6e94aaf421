import { type ReactElement, useCallback, useEffect, useState } from "react";

import { Screens } from "../../navigation/Screens";
import { loadDeviceStores, type UnreadableStore } from "../../repositories/deviceStore";
import { useObserved } from "../../repositories/observable";
import { profileStore } from "../../repositories/profileStore";
import { useTypeface } from "../../theme/useTypeface";
import { OnboardingPage } from "../onboarding/OnboardingPage";
import { UnreadableDataPage } from "./UnreadableDataPage";

/** Reads what is on the phone, then opens onboarding or the app. */
export function Launch(): ReactElement | null {
  const typefaceReady = useTypeface();
  const profile = useObserved(profileStore);
  const [unreadable, setUnreadable] = useState<UnreadableStore[]>();
  const load = useCallback(() => void loadDeviceStores().then(setUnreadable), []);
  useEffect(load, [load]);

  if (!typefaceReady || !unreadable) return null;
  if (unreadable[0]) return <UnreadableDataPage store={unreadable[0]} onRetry={load} />;
  return profile?.onboarded ? <Screens /> : <OnboardingPage />;
}
