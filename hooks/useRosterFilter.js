import { useMemo, useState } from 'react';
import { createNameMatcher, normalizeName } from '../domain/nameSearch.js';
import { listStopEntries } from '../domain/roster.js';
import { compareText } from '../domain/schedule.js';
import { formatEntryName } from '../utils/displayText.js';

function getStopOrder(row) {
  return row.assignedStop?.order ?? Number.MAX_SAFE_INTEGER;
}

// The order ignores status, so a row stays where it is when its student is confirmed.
function buildSortedRows(roster) {
  return roster
    .map((entry) => {
      const name = formatEntryName(entry);
      return { ...entry, key: entry.studentId, name, sortName: normalizeName(name) };
    })
    .sort(
      (left, right) =>
        getStopOrder(left) - getStopOrder(right) || compareText(left.sortName, right.sortName),
    );
}

/**
 * Returns the student rows of the `stop` or `all` scope. While `query` is not null, it searches
 * all students instead. An ended service always lists everyone.
 */
export function useRosterFilter({ roster, currentStop, status }) {
  const [scope, setScope] = useState(status === 'in_progress' ? 'stop' : 'all');
  const [query, setQuery] = useState(null);
  const sortedRows = useMemo(() => buildSortedRows(roster), [roster]);

  function selectRows() {
    if (query !== null) {
      const matchesQuery = createNameMatcher(query);
      return sortedRows.filter((row) => matchesQuery(row.name));
    }
    return scope === 'stop' ? listStopEntries(sortedRows, currentStop) : sortedRows;
  }

  return { rows: selectRows(), scope, setScope, query, setQuery };
}
