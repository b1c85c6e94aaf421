import type { LucideIcon } from "lucide-react-native";
import Cloud from "lucide-react-native/icons/cloud";
import CloudDrizzle from "lucide-react-native/icons/cloud-drizzle";
import CloudFog from "lucide-react-native/icons/cloud-fog";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import CloudMoon from "lucide-react-native/icons/cloud-moon";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSnow from "lucide-react-native/icons/cloud-snow";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";

import type { TimelineHour } from "@packages/domain/outlook/timeline";
import { type Sky, skyOf } from "@packages/domain/weather/weatherCode";

import { Glyph } from "../common/Glyph";

const BY_DAY: Record<Sky, LucideIcon> = {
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

export function SkyGlyph({ hour }: { hour: TimelineHour }): ReactElement | null {
  const { weatherCode } = hour.readings;
  if (weatherCode === null) return null;
  const sky = skyOf(weatherCode);
  const icon = (hour.isLight ? BY_DAY : BY_NIGHT)[sky];
  return <Glyph icon={icon} size={16} tone={sky === "thunder" ? "danger" : "ink"} />;
}
