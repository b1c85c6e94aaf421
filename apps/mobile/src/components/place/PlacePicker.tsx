import MapIcon from "lucide-react-native/icons/map";
import { type ReactElement, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInput, View } from "react-native";

import {
  type Axis,
  parsePosition,
  splitPair,
  type TypedPosition,
  typedPosition,
} from "@packages/domain/geo/parseCoordinates";
import type { Position } from "@packages/domain/geo/position";
import { type Region, regionNear } from "@packages/domain/region/region";

import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { FieldNote } from "../common/FieldNote";
import { LinkRow } from "../common/LinkRow";
import { TextField } from "../common/TextField";
import { PinMap } from "../map/PinMap";
import { RegionSheet } from "./RegionSheet";

const AXES = ["lat", "lon"] as const;

/** Android's number pad would drop the letter from "33.9 S", and the comma from a pasted pair. */
const COORDINATE_KEYPAD = Platform.OS === "ios" ? "numbers-and-punctuation" : "default";

type PlacePickerProps = {
  value: TypedPosition;
  onChange(value: TypedPosition): void;
  errors: Partial<Record<Axis, string>>;
  inputRefs?: Record<Axis, Ref<TextInput>>;
  /** Where the map opens while there is no pin. */
  start?: Position;
  startWithRegions?: boolean;
  facingDeg?: number | null;
};

/** A region, a pin on its map and typed coordinates, all kept in step. */
export function PlacePicker({
  value,
  onChange,
  errors,
  inputRefs,
  start,
  startWithRegions = false,
  facingDeg,
}: PlacePickerProps): ReactElement {
  const { t } = useTranslation("place");
  const parsed = parsePosition(value);
  const pin = parsed.ok ? parsed.position : null;
  const pinRegion = pin && regionNear(pin);
  const startRegion = start ? regionNear(start) : null;
  const [choosing, setChoosing] = useState(startWithRegions);
  const [region, setRegion] = useState(pinRegion ?? startRegion);
  if (pinRegion && pinRegion !== region) setRegion(pinRegion);

  function choose(chosen: Region): void {
    if (chosen !== pinRegion) onChange({ lat: "", lon: "" });
    setRegion(chosen);
    setChoosing(false);
  }

  function spreadPair(text: string): void {
    const pair = splitPair(text);
    if (pair && pair !== "ambiguous") onChange(pin ? typedPosition(pin) : pair);
  }

  return (
    <View className="gap-3">
      <Card flush>
        <LinkRow
          label={t("region")}
          detail={region?.name ?? t("noRegion")}
          onPress={() => setChoosing(true)}
        />
        <View className="h-[300px] border-divider border-t">
          {region ? (
            <PinMap
              key={region.id}
              region={region}
              pin={pin}
              onPin={(position) => onChange(typedPosition(position, 4))}
              start={region === startRegion ? start : undefined}
              facingDeg={facingDeg}
            />
          ) : (
            <View className="flex-1 items-center justify-center gap-3 bg-sea p-6">
              <AppText className="text-center">{t("mapAwaitsRegion")}</AppText>
              <Button
                label={t("chooseRegion")}
                variant="secondary"
                icon={MapIcon}
                onPress={() => setChoosing(true)}
              />
            </View>
          )}
        </View>
      </Card>
      <View className="gap-1">
        <View className="flex-row gap-3">
          {AXES.map((axis) => (
            <TextField
              key={axis}
              ref={inputRefs?.[axis]}
              label={t(`axis.${axis}`)}
              value={value[axis]}
              error={errors[axis]}
              keyboardType={COORDINATE_KEYPAD}
              onChangeText={(text) => onChange({ ...value, [axis]: text })}
              onBlur={() => spreadPair(value[axis])}
              className="flex-1"
            />
          ))}
        </View>
        <FieldNote hint={t("mapHint")} />
      </View>
      {choosing && <RegionSheet onChoose={choose} onClose={() => setChoosing(false)} />}
    </View>
  );
}
