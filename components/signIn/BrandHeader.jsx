import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { CORNER, SPACE } from '../../theme.js';
import IconTile from '../ui/IconTile.jsx';
import Typography from '../ui/Typography.jsx';

const MARK_SIZE = 88;

export default function BrandHeader() {
  return (
    <View style={styles.header}>
      <IconTile icon="directions-bus" tone="amber" size={MARK_SIZE} corner={CORNER.sheet} />
      <Typography role="heading" variant="headline">
        {STRINGS.common.appName}
      </Typography>
      <Typography color="onSurfaceVariant" style={styles.tagline}>
        {STRINGS.signIn.tagline}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  tagline: { textAlign: 'center' },
});
