import { APIProvider, Circle, Map as GoogleMap, Marker, useMap } from '@vis.gl/react-google-maps';
import { useEffect, useState, type ReactElement } from 'react';
import { useTheme } from '../../theme/useTheme';
import { CIRCLE_OPACITY, viewOf, type Fence, type FenceMapProps } from './fenceView';

function FollowFence(fence: Fence): null {
  const map = useMap();
  const {
    centre: { lat, lng },
    zoom,
  } = viewOf(fence);
  useEffect(() => map?.moveCamera({ center: { lat, lng }, zoom }), [map, lat, lng, zoom]);
  return null;
}

export function BrowserMap({
  apiKey,
  onPin,
  onTilesLoaded,
  ...fence
}: FenceMapProps & { apiKey: string }): ReactElement | null {
  const { colors, isDark } = useTheme();
  const [isUnreachable, setUnreachable] = useState(false);
  const { centre, zoom } = viewOf(fence);
  if (isUnreachable) return null;
  return (
    <APIProvider
      apiKey={apiKey}
      solutionChannel=""
      disableUsageAttribution
      onError={() => setUnreachable(true)}
    >
      <GoogleMap
        defaultCenter={centre}
        defaultZoom={zoom}
        colorScheme={isDark ? 'DARK' : 'LIGHT'}
        disableDefaultUI
        zoomControl
        clickableIcons={false}
        onTilesLoaded={onTilesLoaded}
        onClick={({ detail: { latLng } }) => latLng && onPin(latLng)}
      >
        <FollowFence {...fence} />
        {fence.point && (
          <Circle
            center={centre}
            radius={fence.radiusM}
            strokeColor={colors.accent}
            strokeWeight={2}
            fillColor={colors.accent}
            fillOpacity={CIRCLE_OPACITY}
          />
        )}
        {fence.point && (
          <Marker position={centre} draggable onDragEnd={({ latLng }) => latLng && onPin(latLng.toJSON())} />
        )}
      </GoogleMap>
    </APIProvider>
  );
}
