import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme.js';
import Icon from './Icon.jsx';
import IconTile from './IconTile.jsx';
import Typography from './Typography.jsx';

/** The first line of a card: an icon tile, a title over a subtitle, and an optional chevron. */
export default function TitleRow({ icon, title, subtitle, hasChevron = false }) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Typography variant="strong">{title}</Typography>
        {Boolean(subtitle) && (
          <Typography variant="bodySmall" color="onSurfaceVariant">
            {subtitle}
          </Typography>
        )}
      </View>
      {hasChevron && <Icon name="chevron-right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
