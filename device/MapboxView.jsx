import { Camera, MapView, MarkerView, StyleURL } from '@rnmapbox/maps';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

const PADDING = { paddingTop: 32, paddingRight: 32, paddingBottom: 40, paddingLeft: 32 };

/**
 * Fills its parent with a street map of `bounds` and `markers` (`{ id, lat, lng, element }`).
 * It is blank until it calls `onLoad`. Loading errors are not reported: Mapbox emits one for every
 * missing tile, while the rest of the map and the markers stay usable.
 */
export default function MapboxView({ bounds, markers, isDark, isInteractive, onLoad }) {
  const { north, east, south, west } = bounds;
  // Mapbox positions are [lng, lat]. A new object would reset the monitor's pan and zoom.
  const cameraBounds = useMemo(
    () => ({ ne: [east, north], sw: [west, south] }),
    [north, east, south, west],
  );

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android draws a SurfaceView outside the view hierarchy, which suits no scrolling card.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      onDidFinishLoadingStyle={onLoad}
    >
      {/* The key refits the bounds when the map is enlarged or reduced. */}
      <Camera
        key={String(isInteractive)}
        bounds={cameraBounds}
        padding={PADDING}
        animationDuration={0}
      />
      {markers.map(({ id, lat, lng, element }) => (
        <MarkerView key={id} coordinate={[lng, lat]} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
