import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { useScanner } from '../../hooks/useScanner.js';
import { CORNER, SPACE } from '../../theme.js';
import CameraLayer from './CameraLayer.jsx';
import LastScanRow from './LastScanRow.jsx';
import ScanBanner from './ScanBanner.jsx';

/** The camera with the result banners over it, and the last scan below. */
export default function ScanArea({ serviceId, hasCamera, onCameraError }) {
  const { colors } = useAppearance();
  const { banners, lastRecord, handleCode, clearBanners } = useScanner(serviceId);

  return (
    <>
      <View style={[styles.panel, { backgroundColor: colors.viewfinder }]}>
        <View style={styles.banners}>
          {/* Keyed by index, because updating a banner costs less than mounting a new one. */}
          {banners.map((banner, index) => (
            <ScanBanner key={index} banner={banner} />
          ))}
        </View>
        <CameraLayer
          serviceId={serviceId}
          hasCamera={hasCamera}
          onCode={handleCode}
          onError={onCameraError}
        />
      </View>
      <LastScanRow serviceId={serviceId} record={lastRecord} onUndo={clearBanners} />
    </>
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
  banners: { zIndex: 1, gap: SPACE.sm, pointerEvents: 'none' },
});
