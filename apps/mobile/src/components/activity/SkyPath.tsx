import type { LucideIconData } from "lucide-react-native";
import { __iconData as Cloud } from "lucide-react-native/icons/cloud";
import { __iconData as CloudDrizzle } from "lucide-react-native/icons/cloud-drizzle";
import { __iconData as CloudFog } from "lucide-react-native/icons/cloud-fog";
import { __iconData as CloudLightning } from "lucide-react-native/icons/cloud-lightning";
import { __iconData as CloudMoon } from "lucide-react-native/icons/cloud-moon";
import { __iconData as CloudRain } from "lucide-react-native/icons/cloud-rain";
import { __iconData as CloudSnow } from "lucide-react-native/icons/cloud-snow";
import { __iconData as CloudSun } from "lucide-react-native/icons/cloud-sun";
import { __iconData as Moon } from "lucide-react-native/icons/moon";
import { __iconData as Sun } from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { TimelineHour } from "@packages/domain/outlook/timeline";
import { type Sky, skyOf } from "@packages/domain/weather/weatherCode";

import { usePalette } from "../../theme/usePalette";

export const SKY_SIZE = 16;
const LUCIDE_SIZE = 24;

/** Lucide draws each of a sun's nine strokes as an element, and a day has up to 25 skies. */
function asOnePath({ node }: LucideIconData): string {
  return node
    .map(([tag, { d, cx, cy, r }]) => {
      const halfTurnTo = (x: number): string => `A${r} ${r} 0 0 0 ${x} ${cy}`;
      const [left, right] = [Number(cx) - Number(r), Number(cx) + Number(r)];
      // A stroke may begin with a move that is relative to the origin.
      return tag === "circle"
        ? `M${left} ${cy}${halfTurnTo(right)}${halfTurnTo(left)}`
        : `M0 0${d}`;
    })
    .join("");
}

const BY_DAY: Record<Sky, LucideIconData> = {
  clear: Sun,
  mostlyClear: CloudSun,
  partlyCloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  lightRain: CloudDrizzle,
  rain: CloudRain,
  snow: CloudSnow,
  thunder: CloudLightning,
};

const BY_NIGHT = { ...BY_DAY, clear: Moon, mostlyClear: CloudMoon, partlyCloudy: CloudMoon };

type SkyPathProps = { hour: TimelineHour; left?: number; top?: number };

/** An hour's weather icon, for use inside an `Svg`. */
export function SkyPath({ hour, left = 0, top = 0 }: SkyPathProps): ReactElement | null {
  const palette = usePalette();
  const { weatherCode } = hour.readings;
  if (weatherCode === null) return null;
  const sky = skyOf(weatherCode);
  return (
    <Path
      d={asOnePath((hour.isLight ? BY_DAY : BY_NIGHT)[sky])}
      transform={`translate(${left} ${top}) scale(${SKY_SIZE / LUCIDE_SIZE})`}
      fill="none"
      stroke={sky === "thunder" ? palette.danger : palette.ink}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
