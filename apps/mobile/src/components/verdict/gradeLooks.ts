import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Minus from "lucide-react-native/icons/minus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";

import type { Rating, Verdict } from "@packages/domain/verdict/grade";

import type { ColourName } from "../../theme/look";

export type GradeLook = {
  icon: LucideIcon;
  /** Null for no data, which is only outlined. */
  fill: ColourName | null;
  onFill: ColourName;
  bar: ColourName;
  /** A bar's share of full height, so that a strip reads without its colours. */
  height: number;
};

export const GRADE_LOOKS: Record<Verdict | "unsafe", GradeLook> = {
  good: { icon: Check, fill: "good", onFill: "onGood", bar: "goodBar", height: 1 },
  marginal: {
    icon: Minus,
    fill: "marginal",
    onFill: "onMarginal",
    bar: "marginalBar",
    height: 0.68,
  },
  poor: { icon: X, fill: "poor", onFill: "onPoor", bar: "poorBar", height: 0.36 },
  unsafe: {
    icon: TriangleAlert,
    fill: "unsafe",
    onFill: "onUnsafe",
    bar: "unsafeBar",
    height: 0.36,
  },
  unknown: { icon: CircleQuestionMark, fill: null, onFill: "quiet", bar: "edge", height: 0.36 },
};

export function lookOf({ verdict, unsafe }: Pick<Rating, "verdict" | "unsafe">): GradeLook {
  return GRADE_LOOKS[unsafe ? "unsafe" : verdict];
}
