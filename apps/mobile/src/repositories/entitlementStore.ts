import { daysInPlan, type Entitlement, entitlementSchema } from "@packages/domain/plan/entitlement";

import { useNow } from "../hooks/useNow";
import { createDeviceStore } from "./deviceStore";
import { useObserved } from "./observable";

/** Null until a first purchase. A lapsed plan stays, so ask `isEntitled`. */
export const entitlementStore = createDeviceStore({
  key: "entitlement",
  version: 1,
  schema: entitlementSchema.nullable(),
  empty: null,
});

export function useEntitlement(): Entitlement | null {
  return useObserved(entitlementStore);
}

/** How many days the user may see. It drops within a minute of a lapse. */
export function usePlanDays(): number {
  return daysInPlan(useEntitlement(), useNow());
}
