import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { useTheme } from '../../theme/useTheme';
import { CIRCLE_OPACITY, viewOf, type FenceMapProps } from './fenceView';

const CIRCLE_ALPHA = Math.round(CIRCLE_OPACITY * 255).toString(16);

/** Google's native view crashes in a build with no key, so without one this draws nothing. */
export function FenceMap(props: FenceMapProps): ReactElement | null {
  const key: unknown = Constants.expoConfig?.extra?.googleMapsApiKey;
  return typeof key === 'string' && key ? <NativeMap {...props} /> : null;
}

function NativeMap({ onPin, onTilesLoaded, ...fence }: FenceMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const {
    centre: { lat: latitude, lng: longitude },
    zoom,
  } = viewOf(fence);
  const center = { latitude, longitude };
  const pin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPin({ lat: coordinate.latitude, lng: coordinate.longitude });

  useEffect(() => {
    if (isReady) map.current?.animateCamera({ center: { latitude, longitude }, zoom });
  }, [isReady, latitude, longitude, zoom]);

  return (
    <MapView
      ref={map}
      aria-label={t('branches.map')}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={{ center, zoom, heading: 0, pitch: 0 }}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={onTilesLoaded}
      onPress={pin}
      onPoiClick={pin}
    >
      {fence.point && (
        <Circle
          center={center}
          radius={fence.radiusM}
          strokeColor={colors.accent}
          strokeWidth={2}
          fillColor={colors.accent + CIRCLE_ALPHA}
        />
      )}
      {fence.point && <Marker coordinate={center} pinColor={colors.accent} draggable onDragEnd={pin} />}
    </MapView>
  );
}
