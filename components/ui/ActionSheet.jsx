import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { STRINGS } from '../../constants/strings.js';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { CORNER, SIZE, SPACE } from '../../theme.js';

const ANIMATION = { duration: 160 };

function renderScrim(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={STRINGS.common.close}
    />
  );
}

// The library's own background and handle are announced as sliders, which they are not.
function renderBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

function renderHandle({ indicatorStyle }) {
  return <View style={[styles.handle, indicatorStyle]} />;
}

/** A bottom sheet over its screen, shown while mounted. */
export default function ActionSheet({ label, onClose, children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);

  return (
    <BottomSheet
      enablePanDownToClose
      enableOverDrag={false}
      overDragResistanceFactor={0}
      // If the sheet were one accessible element, VoiceOver could not reach its buttons.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + SIZE.target}
      animationConfigs={ANIMATION}
      backdropComponent={renderScrim}
      backgroundComponent={renderBackground}
      backgroundStyle={{ backgroundColor: colors.surfaceContainer }}
      handleComponent={renderHandle}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          collapsable={false}
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: SPACE.xs,
    marginVertical: SPACE.md,
    borderRadius: CORNER.pill,
  },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
});
