import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { useServiceActions } from '../../hooks/useServiceActions.js';
import { SIZE, SPACE } from '../../theme.js';
import { formatStopPosition, joinDetails } from '../../utils/displayText.js';
import BackButton from '../shell/BackButton.jsx';
import SyncBadge from '../sync/SyncBadge.jsx';
import LinearProgress from '../ui/LinearProgress.jsx';
import PageHeader from '../ui/PageHeader.jsx';
import Stepper from '../ui/Stepper.jsx';

export default function RunHeader({ service, onHeight }) {
  const { route, currentStop, nextStop, status } = service;
  const { goToPreviousStop, goToNextStop } = useServiceActions(service.id);

  return (
    <View style={styles.header} onLayout={(event) => onHeight(event.nativeEvent.layout.height)}>
      <PageHeader
        variant="strong"
        leading={<BackButton />}
        overline={STRINGS.routeType[route.type]}
        title={route.name}
        trailing={<SyncBadge />}
      />
      {status === 'in_progress' && currentStop && (
        <>
          <Stepper
            caption={joinDetails(formatStopPosition(service), currentStop.scheduledTime)}
            title={currentStop.name}
            titleVariant="title"
            buttonSize={SIZE.primaryTarget}
            previous={{
              label: STRINGS.run.previousStop,
              disabled: currentStop.order === 1,
              onPress: goToPreviousStop,
            }}
            next={{ label: STRINGS.run.nextStop, disabled: !nextStop, onPress: goToNextStop }}
          />
          <LinearProgress
            label={formatStopPosition(service)}
            value={currentStop.order}
            max={route.stops.length}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md } });
