import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../device/network.js';

test('NetInfo is configured once, before the first listener, because configuring drops listeners', () => {
  const callNames = [];
  jest.spyOn(NetInfo, 'configure').mockImplementation(() => callNames.push('configure'));
  jest.spyOn(NetInfo, 'addEventListener').mockImplementation(() => callNames.push('listen'));

  const network = createNetwork();
  network.subscribeToReconnect(() => {});
  network.subscribeToReconnect(() => {});

  expect(callNames).toEqual(['configure', 'listen', 'listen']);
});
