import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { SIZE, SPACE } from '../../theme.js';
import { computeBounds, createMapProjection } from '../../utils/mapGeometry.js';

function getMarkerOffset({ x, y }) {
  return { left: x - SIZE.marker / 2, top: y - SIZE.marker / 2 };
}

/** Draws the stops and the vehicle to scale, north up, with no network. */
export default function SchematicMap({ stops, markers }) {
  const { colors } = useAppearance();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const toPoint = createMapProjection(computeBounds(markers), { width, height, padding: SPACE.lg });
  const points = stops.map(toPoint).map(({ x, y }) => `${x},${y}`);

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: colors.surfaceContainer }]}
    >
      <View style={styles.canvas} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
        {width > 0 && (
          <>
            <Svg aria-hidden width={width} height={height}>
              <Polyline
                points={points.join(' ')}
                fill="none"
                stroke={colors.outline}
                strokeWidth={3}
                strokeLinejoin="round"
              />
            </Svg>
            {markers.map((marker) => (
              <View key={marker.id} style={[styles.marker, getMarkerOffset(toPoint(marker))]}>
                {marker.element}
              </View>
            ))}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps markers from under the resize button.
  frame: { paddingLeft: SPACE.lg, paddingRight: SIZE.primaryTarget },
  canvas: { flex: 1 },
  marker: { position: 'absolute' },
});
