import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { useTimeZone } from '../../hooks/useAccountState.js';
import { useRosterFilter } from '../../hooks/useRosterFilter.js';
import { SPACE } from '../../theme.js';
import { formatEntryDetail, formatRejection, getDisplayStatus } from '../../utils/displayText.js';
import StudentRow from '../service/StudentRow.jsx';
import Tally from '../service/Tally.jsx';
import Notice from '../ui/Notice.jsx';
import RowList from '../ui/RowList.jsx';
import NameSearchField from './NameSearchField.jsx';
import RosterFilter from './RosterFilter.jsx';
import RunHeader from './RunHeader.jsx';

// A taller header, as with large text, scrolls with the list so that the students keep their room.
const MAX_PINNED_HEIGHT_RATIO = 0.3;

function getSyncState({ isUnsent, confirmation }) {
  if (isUnsent) return 'unsent';
  return confirmation ? 'sent' : null;
}

/** The header, tally, filter and students of a service. Children follow the last student. */
export default function RosterList({ service, notice, onSelect, children }) {
  const timeZone = useTimeZone();
  const { rows, ...filter } = useRosterFilter(service);
  const [headerHeight, setHeaderHeight] = useState(0);
  const isHeaderPinned = headerHeight <= useWindowDimensions().height * MAX_PINNED_HEIGHT_RATIO;
  const isSearching = filter.query !== null;
  const header = <RunHeader service={service} onHeight={setHeaderHeight} />;

  function renderStudent(row) {
    return (
      <StudentRow
        studentId={row.studentId}
        title={row.name}
        detail={formatEntryDetail(row)}
        status={getDisplayStatus(row.status, service)}
        syncState={getSyncState(row)}
        problem={row.rejection && formatRejection(row.rejection, timeZone)}
        onSelect={onSelect}
      />
    );
  }

  return (
    <>
      {/* The name field replaces the header, which leaves room for matches above the keyboard. */}
      <View style={styles.pinnedHeader}>
        {isSearching ? <NameSearchField {...filter} /> : isHeaderPinned && header}
      </View>
      <RowList
        // A new stop, scope or query starts at the top of its list.
        scrollResetKey={filter.query ?? (filter.scope === 'stop' && service.currentStop?.id)}
        items={rows}
        renderRow={renderStudent}
        header={
          !isSearching && (
            <>
              {!isHeaderPinned && header}
              {notice}
              <Tally service={service} />
              {service.status === 'in_progress' && <RosterFilter {...filter} />}
            </>
          )
        }
        footer={
          <>
            {rows.length === 0 && (
              <Notice
                icon="person-search"
                tone="neutral"
                {...(filter.query ? STRINGS.run.noMatch : STRINGS.run.noStudents)}
              />
            )}
            {children}
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  pinnedHeader: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
});
