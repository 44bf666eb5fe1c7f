import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme.js';
import Typography from './Typography.jsx';

/** An overline above the screen's title, between optional `leading` and `trailing` controls. */
export default function PageHeader({
  overline,
  title,
  leading,
  trailing,
  variant = leading ? 'title' : 'headline',
}) {
  return (
    <View style={styles.header}>
      <View style={styles.main}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <View style={styles.text}>
          <Typography variant="overline" color="primary">
            {overline}
          </Typography>
          <Typography role="heading" variant={variant}>
            {title}
          </Typography>
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  main: { flexGrow: 1, flexBasis: '55%', flexDirection: 'row', alignItems: 'center' },
  leading: { marginLeft: -SPACE.md },
  text: { flex: 1 },
});
