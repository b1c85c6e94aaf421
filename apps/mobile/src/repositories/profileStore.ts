import { type Profile, profileSchema } from "@packages/domain/profile/profile";

import { createDeviceStore } from "./deviceStore";
import { useObserved } from "./observable";

/** Null until onboarding ends. */
export const profileStore = createDeviceStore({
  key: "profile",
  version: 1,
  schema: profileSchema.nullable(),
  empty: null,
});

/** For everything behind onboarding, where there is always a profile. */
export function useProfile(): Profile {
  const profile = useObserved(profileStore);
  if (!profile) throw new Error("The profile was read before onboarding ended.");
  return profile;
}

export function changeProfile(changes: Partial<Profile>): Promise<boolean> {
  return profileStore.update((profile) => profile && { ...profile, ...changes });
}
