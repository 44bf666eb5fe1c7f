import { router } from 'expo-router';
import { PATHS } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import { openContact } from '../contact/openContact.js';
import ButtonRow from '../ui/ButtonRow.jsx';
import Notice from '../ui/Notice.jsx';
import PageFrame from '../ui/PageFrame.jsx';
import PillButton from '../ui/PillButton.jsx';
import RosterList from './RosterList.jsx';

function describeDelivery({ status, unsentCount, rejections }) {
  if (unsentCount > 0) {
    return { icon: 'cloud-upload', tone: 'warning', detail: STRINGS.end.unsent(unsentCount) };
  }
  if (rejections.length > 0) {
    return { icon: 'report', tone: 'errorSoft', detail: STRINGS.end.rejected(rejections.length) };
  }
  const tone = status === 'cancelled' ? 'errorSoft' : 'successSoft';
  return { icon: 'cloud-done', tone, detail: STRINGS.end.allSent };
}

/** The Active service screen, read-only, once the service is completed or cancelled. */
export default function EndedServicePage({ service }) {
  const title = service.status === 'cancelled' ? STRINGS.end.cancelled : STRINGS.end.ended;
  const footer = (
    <ButtonRow>
      <PillButton
        variant="large"
        tone="secondary"
        label={STRINGS.service.viewRecord}
        onPress={() => router.navigate(PATHS.serviceRecord(service.id))}
      />
      <PillButton
        variant="large"
        label={STRINGS.end.done}
        onPress={() => router.dismissTo(PATHS.today)}
      />
    </ButtonRow>
  );

  return (
    <PageFrame footer={footer}>
      <RosterList
        service={service}
        notice={<Notice isAlert title={title} {...describeDelivery(service)} />}
        onSelect={openContact}
      />
    </PageFrame>
  );
}
