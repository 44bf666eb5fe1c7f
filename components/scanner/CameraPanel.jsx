import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { CORNER, SPACE } from '../../theme.js';
import IconButton from '../ui/IconButton.jsx';
import StatusChip from '../ui/StatusChip.jsx';
import ScanReticle from './ScanReticle.jsx';

/** The viewfinder with children on top, and the stop's progress and the torch under the thumb. */
export default function CameraPanel({ hasCamera, progressLabel, onCode, onError, children }) {
  const { Viewfinder } = useAdapters().camera;
  const { colors } = useAppearance();
  const [isTorchOn, setIsTorchOn] = useState(false);
  // Only one camera preview may be active, and a covered one must not record anybody.
  const isFocused = useIsFocused();

  return (
    <View style={[styles.panel, { backgroundColor: colors.viewfinder }]}>
      {hasCamera && isFocused && (
        <Viewfinder isTorchOn={isTorchOn} onCode={onCode} onError={onError} />
      )}
      <ScanReticle />
      <View style={styles.banners}>{children}</View>
      <View style={styles.toolbar}>
        <StatusChip
          icon="groups"
          tone="secondary"
          variant="strong"
          label={progressLabel}
          style={styles.progress}
        />
        <IconButton
          icon={isTorchOn ? 'flashlight-on' : 'flashlight-off'}
          label={isTorchOn ? STRINGS.scanner.torchOff : STRINGS.scanner.torchOn}
          tone={isTorchOn ? 'amber' : 'secondary'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 240,
    justifyContent: 'space-between',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: CORNER.sheet,
    overflow: 'hidden',
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  progress: {
    flexShrink: 1,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.sheet,
  },
  banners: { gap: SPACE.sm, pointerEvents: 'none' },
});
