import { useEffect, useState } from "react";

import { useAskForWhatIsDue } from "./useForecastUpkeep";

const UP_TO_DATE_SHOWN_MS = 4000;

export type Refresh = {
  refreshing: boolean;
  /** For a moment after a refresh that had nothing to ask for. */
  isUpToDate: boolean;
  onRefresh(): void;
};

/** Pull to refresh. It keeps to the same half-hourly limit as everything else. */
export function useRefresh(): Refresh {
  const askForWhatIsDue = useAskForWhatIsDue();
  const [phase, setPhase] = useState<"idle" | "asking" | "upToDate">("idle");

  useEffect(() => {
    if (phase !== "upToDate") return;
    const timer = setTimeout(() => setPhase("idle"), UP_TO_DATE_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return {
    refreshing: phase === "asking",
    isUpToDate: phase === "upToDate",
    async onRefresh() {
      setPhase("asking");
      setPhase((await askForWhatIsDue()) ? "idle" : "upToDate");
    },
  };
}
