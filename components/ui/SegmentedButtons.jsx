import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { CORNER, SIZE, SPACE } from '../../theme.js';
import Icon from './Icon.jsx';
import TouchTarget from './TouchTarget.jsx';
import Typography from './Typography.jsx';

/** A single choice among `options` (`{ value, label }`). */
export default function SegmentedButtons({ label, options, value, onChange, style }) {
  const { colors } = useAppearance();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outline }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.secondaryContainer }]}
          >
            {isSelected && <Icon name="check" size={SIZE.iconSmall} tone="secondary" />}
            <Typography variant="label" tone={isSelected ? 'secondary' : undefined}>
              {option.label}
            </Typography>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: CORNER.sheet,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    minWidth: '49%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
});
