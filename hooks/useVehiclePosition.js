import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext.js';

/** Watches the position while the screen has focus. Returns `{ lat, lng }` or null. */
export function useVehiclePosition() {
  const { location } = useAdapters();
  const [position, setPosition] = useState(null);
  useFocusEffect(useCallback(() => location.watchPosition(setPosition), [location]));
  return position;
}
