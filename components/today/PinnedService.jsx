import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { useActiveService } from '../../hooks/useAccountState.js';
import { formatShortDay } from '../../utils/dateText.js';
import { formatStopPosition, joinDetails } from '../../utils/displayText.js';
import ServiceChips from '../service/ServiceChips.jsx';
import PillButton from '../ui/PillButton.jsx';
import SurfaceCard from '../ui/SurfaceCard.jsx';
import TitleRow from '../ui/TitleRow.jsx';

/** The service in progress, whatever its date. */
export default function PinnedService() {
  const { colors } = useAppearance();
  const service = useActiveService();
  if (!service) return null;

  return (
    <SurfaceCard style={[styles.card, { borderColor: colors.primary }]}>
      <TitleRow
        icon="directions-bus"
        title={service.route.name}
        subtitle={joinDetails(formatShortDay(service.date), formatStopPosition(service))}
      />
      <ServiceChips routeType={service.route.type} status={service.status} />
      <PillButton
        variant="large"
        icon="arrow-forward"
        label={STRINGS.service.continue}
        onPress={() => router.navigate(PATHS.activeService(service.id))}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 2 } });
