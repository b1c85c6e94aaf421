import type { Coast } from "@packages/domain/forecast/forecast";

import { useProfile } from "../repositories/profileStore";
import { type KeptState, useKept } from "./keptReply";
import { coastReply } from "./replies";

export function useHomeCoastState(): KeptState<Coast> {
  return useKept([coastReply(useProfile())])[0] ?? { kept: undefined, trouble: null };
}

/** Null until the server has been asked once for this home. */
export function useHomeCoast(): Coast | null {
  return useHomeCoastState().kept?.value ?? null;
}
