import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { CORNER, SIZE, SPACE } from '../../theme.js';
import Icon from './Icon.jsx';
import Typography from './Typography.jsx';

const VARIANTS = {
  regular: { iconSize: SIZE.icon, titleVariant: 'titleSmall', detailVariant: 'bodySmall' },
  large: { iconSize: SIZE.iconLarge, titleVariant: 'title', detailVariant: 'titleSmall' },
};

/** A coloured banner. With `isAlert`, screen readers announce it once for each `eventId`. */
export default function Notice({
  icon,
  title,
  detail,
  tone = 'warning',
  variant = 'regular',
  isAlert = false,
  eventId,
  children,
}) {
  const { tones } = useAppearance();
  const { iconSize, titleVariant, detailVariant } = VARIANTS[variant];
  useAnnouncement(isAlert ? [title, detail].filter(Boolean).join('. ') : null, eventId);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} tone={tone} size={iconSize} />
      <View style={styles.text}>
        <Typography variant={titleVariant} tone={tone}>
          {title}
        </Typography>
        {Boolean(detail) && (
          <Typography variant={detailVariant} tone={tone}>
            {detail}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: CORNER.row,
  },
  text: { flex: 1 },
});
