import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';

export default function Hairline() {
  const { colors } = useAppearance();
  return (
    <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.outlineVariant }} />
  );
}
