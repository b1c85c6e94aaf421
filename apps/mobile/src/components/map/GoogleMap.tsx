import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import MapView, { type LatLng, Marker, Polygon, PROVIDER_GOOGLE } from "react-native-maps";

import { MAP_TEST_IDS } from "../../testing/mapTestIds";
import { usePalette } from "../../theme/usePalette";
import { openingBounds } from "./mapView";
import type { PinMapProps } from "./pinMapProps";

export function GoogleMap({ region, pin, onPin, start }: PinMapProps): ReactElement {
  const { t } = useTranslation("place");
  const palette = usePalette();
  const map = useRef<MapView>(null);
  const [south, west, north, east] = openingBounds(region, pin ?? start);
  const [boxSouth, boxWest, boxNorth, boxEast] = region.bbox;
  const { lat, lon } = pin ?? {};

  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    map.current?.animateCamera({ center: { latitude: lat, longitude: lon } });
  }, [lat, lon]);

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPin({ lat: nativeEvent.coordinate.latitude, lon: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView
      ref={map}
      testID={MAP_TEST_IDS.google}
      aria-label={t("map", { region: region.name })}
      provider={PROVIDER_GOOGLE}
      style={{ flex: 1 }}
      initialRegion={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={movePin}
      onPoiClick={movePin}
    >
      <Polygon
        coordinates={[
          { latitude: boxSouth, longitude: boxWest },
          { latitude: boxNorth, longitude: boxWest },
          { latitude: boxNorth, longitude: boxEast },
          { latitude: boxSouth, longitude: boxEast },
        ]}
        strokeColor={palette.edge}
        fillColor="transparent"
      />
      {pin && (
        <Marker
          testID={MAP_TEST_IDS.pin}
          coordinate={{ latitude: pin.lat, longitude: pin.lon }}
          draggable
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
}
