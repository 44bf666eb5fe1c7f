import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import RouteMapCard from '../map/RouteMapCard.jsx';
import SessionExpiredNotice from '../sync/SessionExpiredNotice.jsx';
import PageFrame from '../ui/PageFrame.jsx';
import PillButton from '../ui/PillButton.jsx';
import EndServiceDialog from './EndServiceDialog.jsx';
import RosterList from './RosterList.jsx';
import RunActions from './RunActions.jsx';
import StudentSheet from './StudentSheet.jsx';

/** The Active service screen while the service is in progress. */
export default function ServiceRunPage({ service }) {
  const [selectedStudentId, setSelectedStudentId] = useState(null);
  const [isEndDialogOpen, setIsEndDialogOpen] = useState(false);
  const selectedEntry = service.roster.find((entry) => entry.studentId === selectedStudentId);
  const openEndDialog = () => setIsEndDialogOpen(true);

  const openStudentSheet = useCallback((studentId) => {
    Keyboard.dismiss();
    setSelectedStudentId(studentId);
  }, []);

  return (
    <>
      <PageFrame
        isCovered={Boolean(selectedEntry)}
        footer={<RunActions service={service} onEnd={openEndDialog} />}
      >
        <RosterList service={service} notice={<SessionExpiredNotice />} onSelect={openStudentSheet}>
          {service.currentStop && (
            <RouteMapCard
              stops={service.route.stops}
              currentStop={service.currentStop}
              nextStop={service.nextStop}
            />
          )}
          {service.nextStop && (
            <PillButton
              variant="outlined"
              icon="flag"
              label={STRINGS.end.action}
              onPress={openEndDialog}
            />
          )}
        </RosterList>
      </PageFrame>
      {selectedEntry && (
        <StudentSheet
          service={service}
          entry={selectedEntry}
          onClose={() => setSelectedStudentId(null)}
        />
      )}
      {isEndDialogOpen && (
        <EndServiceDialog service={service} onDismiss={() => setIsEndDialogOpen(false)} />
      )}
    </>
  );
}
