import { useLocalSearchParams } from 'expo-router';
import { openContact } from '../../../components/contact/openContact.js';
import RecordSummary from '../../../components/history/RecordSummary.jsx';
import MissingServicePage from '../../../components/service/MissingServicePage.jsx';
import StudentRow from '../../../components/service/StudentRow.jsx';
import BackButton from '../../../components/shell/BackButton.jsx';
import PageFrame from '../../../components/ui/PageFrame.jsx';
import PageHeader from '../../../components/ui/PageHeader.jsx';
import RowList from '../../../components/ui/RowList.jsx';
import SectionHeading from '../../../components/ui/SectionHeading.jsx';
import { STRINGS } from '../../../constants/strings.js';
import { useServiceRecord } from '../../../hooks/useServiceRecord.js';
import { formatDayWithYear } from '../../../utils/dateText.js';
import { formatRouteName } from '../../../utils/displayText.js';

function renderRecordRow({ key, heading, student, ...row }) {
  if (heading) return <SectionHeading>{heading}</SectionHeading>;
  return <StudentRow studentId={student?.id} onSelect={openContact} {...row} />;
}

export default function ServiceRecordRoute() {
  const { service, rejections, rows } = useServiceRecord(useLocalSearchParams().id);
  if (!service && rejections.length === 0) return <MissingServicePage />;

  const header = (
    <>
      <PageHeader
        leading={<BackButton />}
        overline={service ? formatDayWithYear(service.date) : STRINGS.history.noLongerYours}
        title={formatRouteName(service, rejections)}
      />
      {service && <RecordSummary service={service} />}
    </>
  );
  return (
    <PageFrame>
      <RowList
        items={rows}
        renderRow={renderRecordRow}
        getItemType={(row) => (row.heading ? 'heading' : 'student')}
        header={header}
      />
    </PageFrame>
  );
}
