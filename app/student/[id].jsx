import { useLocalSearchParams } from 'expo-router';
import GuardianList from '../../components/contact/GuardianList.jsx';
import BackButton from '../../components/shell/BackButton.jsx';
import FallbackPage from '../../components/shell/FallbackPage.jsx';
import PageHeader from '../../components/ui/PageHeader.jsx';
import ScrollPage from '../../components/ui/ScrollPage.jsx';
import SurfaceCard from '../../components/ui/SurfaceCard.jsx';
import TitleRow from '../../components/ui/TitleRow.jsx';
import { decodeStudentParam } from '../../constants/paths.js';
import { STRINGS } from '../../constants/strings.js';
import { useHistoryData } from '../../hooks/useHistoryData.js';
import { formatGrade, formatStudentName } from '../../utils/displayText.js';

export default function StudentContactRoute() {
  const { id } = useLocalSearchParams();
  const student = useHistoryData().studentsById.get(decodeStudentParam(id));
  if (!student)
    return <FallbackPage title={STRINGS.contact.missing} detail={STRINGS.contact.missingHint} />;

  return (
    <ScrollPage>
      <PageHeader
        leading={<BackButton />}
        overline={STRINGS.contact.overline}
        title={formatStudentName(student)}
      />
      <SurfaceCard>
        <TitleRow
          icon="school"
          title={student.schoolName || STRINGS.contact.noSchool}
          subtitle={formatGrade(student)}
        />
      </SurfaceCard>
      <GuardianList guardians={student.guardians} />
    </ScrollPage>
  );
}
