import type { LucideIcon } from "lucide-react-native";
import Fish from "lucide-react-native/icons/fish";
import Glasses from "lucide-react-native/icons/glasses";
import Umbrella from "lucide-react-native/icons/umbrella";
import Waves from "lucide-react-native/icons/waves-horizontal";

import type { Activity } from "@packages/domain/activity/activity";

/** Each activity's icon, for `Glyph` and for any part that takes an `icon`. */
export const ACTIVITY_GLYPHS: Record<Activity, LucideIcon> = {
  surf: Waves,
  beach: Umbrella,
  dive: Glasses,
  fish: Fish,
};
