import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme.js';
import Typography from './Typography.jsx';

export default function SectionHeading({ children }) {
  return (
    <Typography
      role="heading"
      aria-level={2}
      variant="overline"
      color="onSurfaceVariant"
      style={styles.heading}
    >
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.sm } });
