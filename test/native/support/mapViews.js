import { MapView } from '@rnmapbox/maps';
import { screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-svg';
import { STRINGS } from '../../../constants/strings.js';
import { launchToActiveService } from './appSteps.js';
import { route } from './fixtures.js';
import { dispatchEvent, listNativeViews } from './phoneEvents.js';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 168 } } };

export function getMap() {
  return screen.getByLabelText(STRINGS.map.description(route.stops.length, 1));
}

/** Starts the service and reports the map's size, without which neither kind of map draws. */
export async function launchToMap() {
  await launchToActiveService();
  const views = getMap().findAll(({ type, props }) => type === 'View' && props.onLayout);
  await dispatchEvent(() => views.forEach((view) => view.props.onLayout(LAYOUT_EVENT)));
}

export function findMapboxView() {
  return listNativeViews(/^RNMBXMapView$/)[0];
}

export function isMapboxMounted() {
  return screen.root.findAllByType(MapView).length > 0;
}

export function isSchematicShown() {
  return screen.root.findAllByType(Polyline).length > 0;
}

/** @param type A key of the native module's `EventTypes`. */
export function emitMapboxEvent(type) {
  return dispatchEvent(() =>
    findMapboxView().props.onMapChange({ nativeEvent: { type, payload: '{}' } }),
  );
}
