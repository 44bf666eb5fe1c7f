import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { useExternalLinks } from '../../hooks/useExternalLinks.js';
import { useVehiclePosition } from '../../hooks/useVehiclePosition.js';
import { CORNER, SIZE, SPACE } from '../../theme.js';
import IconButton from '../ui/IconButton.jsx';
import IconTile from '../ui/IconTile.jsx';
import PillButton from '../ui/PillButton.jsx';
import RouteMap from './RouteMap.jsx';
import StopMarker from './StopMarker.jsx';

// Later markers are drawn on top: other stops, then the current stop, then the vehicle.
function buildMarkers(stops, currentStop, vehiclePosition) {
  const buildStopMarker = ({ id, lat, lng, order }) => ({
    id,
    lat,
    lng,
    element: <StopMarker order={order} isCurrent={id === currentStop.id} />,
  });
  const vehicleMarker = vehiclePosition && {
    id: 'vehicle',
    ...vehiclePosition,
    element: (
      <View accessible role="img" aria-label={STRINGS.map.vehicle}>
        <IconTile icon="directions-bus" tone="amber" size={SIZE.marker} corner={CORNER.pill} />
      </View>
    ),
  };
  const otherStops = stops.filter((stop) => stop.id !== currentStop.id);
  return [...otherStops.map(buildStopMarker), buildStopMarker(currentStop), vehicleMarker].filter(
    Boolean,
  );
}

/** The map and Navigate. It is mounted only during a service, which limits the use of location. */
function RouteMapCard({ stops, currentStop, nextStop }) {
  const vehiclePosition = useVehiclePosition();
  const { openDirections } = useExternalLinks();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const destination = nextStop ?? currentStop;

  return (
    <>
      <View
        role="group"
        aria-label={STRINGS.map.description(stops.length, currentStop.order)}
        style={[styles.map, isEnlarged && styles.enlargedMap]}
      >
        <RouteMap
          stops={stops}
          markers={buildMarkers(stops, currentStop, vehiclePosition)}
          isEnlarged={isEnlarged}
        />
        <IconButton
          icon={isEnlarged ? 'close-fullscreen' : 'open-in-full'}
          label={isEnlarged ? STRINGS.map.reduce : STRINGS.map.enlarge}
          tone="secondary"
          style={styles.resizeButton}
          onPress={() => setIsEnlarged(!isEnlarged)}
        />
      </View>
      <PillButton
        tone="secondary"
        icon="navigation"
        label={STRINGS.map.navigateTo(destination.name)}
        onPress={() => openDirections(destination)}
      />
    </>
  );
}

export default memo(RouteMapCard);

const styles = StyleSheet.create({
  map: { height: 168, borderRadius: CORNER.card, overflow: 'hidden' },
  enlargedMap: { height: 380 },
  resizeButton: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
