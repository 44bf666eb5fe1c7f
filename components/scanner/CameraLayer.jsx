import { useIsFocused } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { SPACE } from '../../theme.js';
import IconButton from '../ui/IconButton.jsx';
import ScanReticle from './ScanReticle.jsx';
import StopProgress from './StopProgress.jsx';

/** The viewfinder, which fills its parent, and a toolbar with the stop's progress and the torch. */
function CameraLayer({ serviceId, hasCamera, onCode, onError }) {
  const { Viewfinder } = useAdapters().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  // Only one camera preview may be active, and a covered one must not record anybody.
  const isFocused = useIsFocused();

  return (
    <>
      {hasCamera && isFocused && (
        <Viewfinder isTorchOn={isTorchOn} onCode={onCode} onError={onError} />
      )}
      <ScanReticle />
      <View style={styles.toolbar}>
        <StopProgress serviceId={serviceId} />
        <IconButton
          icon="flashlight-on"
          label={isTorchOn ? STRINGS.scanner.torchOff : STRINGS.scanner.torchOn}
          tone={isTorchOn ? 'amber' : 'secondary'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

export default memo(CameraLayer);

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
