import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { CoastDrawing } from "./CoastDrawing";
import { planeOf, type Size, scaleBarKm } from "./mapView";
import type { PinMapProps } from "./pinMapProps";
import { useMapGestures } from "./useMapGestures";

const USUAL_SIZE: Size = { width: 340, height: 300 };
const ZOOM_STEP = 2.5;
const LONGEST_SCALE_BAR = 70;

/** The region's coastline, drawn from the app's own data, so it needs no key and no network. */
export function CoastMap(props: PinMapProps): ReactElement {
  const { region, facingDeg = null } = props;
  const { t } = useTranslation("place");
  const [size, setSize] = useState(USUAL_SIZE);
  const plane = useMemo(() => planeOf(region), [region]);
  const { view, pinAt, gesture, zoom } = useMapGestures(props, plane, size);
  const barKm = scaleBarKm(view, LONGEST_SCALE_BAR);

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t("map", { region: region.name })}
          collapsable={false}
        >
          <CoastDrawing regionId={region.id} {...{ plane, view, size, pinAt, facingDeg }} />
        </View>
      </GestureDetector>
      <View className="absolute top-2 right-2 rounded-xl border border-divider bg-card">
        <IconButton label={t("zoomIn")} icon={Plus} onPress={() => zoom(ZOOM_STEP)} />
        <IconButton label={t("zoomOut")} icon={Minus} onPress={() => zoom(1 / ZOOM_STEP)} />
      </View>
      <View className="pointer-events-none absolute inset-x-0 bottom-0 flex-row items-end justify-between gap-2 pl-3">
        <View className="mb-2 border-quiet border-b-2" style={{ width: barKm * view.scale }}>
          <AppText variant="caption" tone="quiet" allowFontScaling={false} className="w-16">
            {t("scale", { km: barKm })}
          </AppText>
        </View>
        <AppText
          variant="caption"
          tone="quiet"
          allowFontScaling={false}
          className="rounded-tl-lg bg-card px-2"
        >
          {t("mapCredit")}
        </AppText>
      </View>
    </View>
  );
}
