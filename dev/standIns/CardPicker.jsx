import { useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import PillButton from '../../components/ui/PillButton.jsx';
import Typography from '../../components/ui/Typography.jsx';
import { useAccountState } from '../../hooks/useAccountState.js';
import { SPACE } from '../../theme.js';

const UNKNOWN_CARD = { fullName: 'A stranger’s card', qrToken: 'not-a-tallybus-token' };

/** Stands in for the viewfinder: each button reports one read of a student's card. */
export default function CardPicker({ onCode }) {
  const studentsById = useAccountState((state) => state.studentsById);
  const onCodeRef = useRef(onCode);
  useEffect(() => {
    onCodeRef.current = onCode;
  });

  // Memoised, so that a scan does not redraw hundreds of buttons that a phone does not have.
  const buttons = useMemo(() => {
    const cards = [...studentsById.values(), UNKNOWN_CARD].filter((card) => card.qrToken);
    return cards.map(({ fullName, qrToken }) => (
      <PillButton
        key={qrToken}
        tone="inverse"
        icon="qr-code-2"
        label={fullName}
        onPress={() => onCodeRef.current(qrToken)}
      />
    ));
  }, [studentsById]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.picker]}>
      <Typography variant="label" color="onViewfinder" style={styles.hint}>
        No webcam: pick a card
      </Typography>
      <ScrollView style={styles.list} contentContainerStyle={styles.buttons}>
        {buttons}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  hint: { flexShrink: 0, textAlign: 'center' },
  list: { flexGrow: 0, width: '56%', height: '32%' },
  buttons: { gap: SPACE.sm },
});
