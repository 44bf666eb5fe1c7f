import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import PillButton from '../../components/ui/PillButton.jsx';
import Typography from '../../components/ui/Typography.jsx';
import { useAccountState } from '../../hooks/useAccountState.js';
import { SPACE } from '../../theme.js';

const UNKNOWN_CARD = { fullName: 'A stranger’s card', qrToken: 'not-a-tallybus-token' };

/** Stands in for the viewfinder: each button reports one read of a student's card. */
function CardPicker({ onCode }) {
  const studentsById = useAccountState((state) => state.studentsById);
  const cards = [...studentsById.values(), UNKNOWN_CARD].filter((card) => card.qrToken);

  return (
    <View style={[StyleSheet.absoluteFill, styles.picker]}>
      <ScrollView style={styles.list} contentContainerStyle={styles.buttons}>
        <Typography variant="label" color="onViewfinder" style={styles.hint}>
          No webcam: pick a card
        </Typography>
        {cards.map(({ fullName, qrToken }) => (
          <PillButton
            key={qrToken}
            tone="inverse"
            label={fullName}
            onPress={() => onCode(qrToken)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export default memo(CardPicker);

const styles = StyleSheet.create({
  // Containment keeps these buttons, which a phone lacks, out of the layout that follows a scan.
  picker: {
    contain: 'strict',
    willChange: 'transform',
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: { flexShrink: 0, textAlign: 'center' },
  list: { flexGrow: 0, width: '56%', height: '32%' },
  buttons: { gap: SPACE.sm },
});
