import { Platform, StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { CORNER, SIZE, SPACE } from '../../theme.js';
import Icon from '../ui/Icon.jsx';
import TouchTarget from '../ui/TouchTarget.jsx';
import Typography from '../ui/Typography.jsx';

// iOS has no trait for a tab, so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** One tab. With `alertLabel`, it shows a dot and uses that text as its accessible name. */
export default function TabBarItem({ icon, label, alertLabel, isSelected, onPress }) {
  const { colors } = useAppearance();
  const color = isSelected ? 'onSecondaryContainer' : 'onSurfaceVariant';
  const pillColor = isSelected ? colors.secondaryContainer : colors.surfaceContainer;

  return (
    <TouchTarget
      role={TAB_ROLE}
      aria-label={alertLabel ?? label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.pill, { backgroundColor: pillColor }]}>
        <Icon name={icon} color={color} />
        {alertLabel && <View style={[styles.dot, { backgroundColor: colors.error }]} />}
      </View>
      <Typography variant="labelSmall" color={color} maxFontSizeMultiplier={1.6}>
        {label}
      </Typography>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    maxWidth: SIZE.maxContentWidth / 4,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  pill: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.card,
  },
  dot: {
    position: 'absolute',
    top: 2,
    right: 14,
    width: 10,
    height: 10,
    borderRadius: CORNER.pill,
  },
});
