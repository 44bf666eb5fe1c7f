import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../theme.js';
import IconTile from './IconTile.jsx';
import Typography from './Typography.jsx';

const TILE_SIZE = 64;

/** An empty or failed state: an icon, a title, a sentence, and the next actions as children. */
export default function MessagePanel({ icon, title, detail, children }) {
  return (
    <View style={styles.panel}>
      <IconTile icon={icon} size={TILE_SIZE} corner={CORNER.pill} />
      <Typography variant="title" style={styles.text}>
        {title}
      </Typography>
      <Typography color="onSurfaceVariant" style={styles.text}>
        {detail}
      </Typography>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xl,
  },
  text: { maxWidth: 288, textAlign: 'center' },
  actions: { minWidth: '70%', maxWidth: '100%', gap: SPACE.sm, marginTop: SPACE.sm },
});
