import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { computeBounds } from '../../utils/mapGeometry.js';
import MapErrorBoundary from './MapErrorBoundary.jsx';
import SchematicMap from './SchematicMap.jsx';

/** Shows the street map once it has loaded. Until then, and without one, shows the schematic. */
export default function RouteMap({ stops, markers, isEnlarged }) {
  const { streetMap } = useAdapters();
  const { isDark } = useAppearance();
  const [isInitialized, setIsInitialized] = useState(false);
  const [hasLoaded, setHasLoaded] = useState(false);

  useEffect(() => {
    streetMap?.initialize().then(
      () => setIsInitialized(true),
      () => setIsInitialized(false),
    );
  }, [streetMap]);

  return (
    <>
      {isInitialized && (
        <MapErrorBoundary onError={() => setHasLoaded(false)}>
          <streetMap.MapView
            // While the monitor can pan the map, a moving vehicle must not reset the camera.
            bounds={computeBounds(isEnlarged ? stops : markers)}
            markers={markers}
            isDark={isDark}
            isInteractive={isEnlarged}
            onLoad={() => setHasLoaded(true)}
          />
        </MapErrorBoundary>
      )}
      {!hasLoaded && (
        <MapErrorBoundary>
          <SchematicMap stops={stops} markers={markers} />
        </MapErrorBoundary>
      )}
    </>
  );
}
