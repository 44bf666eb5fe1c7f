import { STRINGS } from '../constants/strings.js';
import {
  formatGrade,
  formatRejectionReason,
  formatStudentName,
  joinDetails,
} from './displayText.js';

function describeRecorded({ op, student, assignedStopName }) {
  const assignedStop = assignedStopName && STRINGS.common.assignedStop(assignedStopName);
  // A child who leaves at the wrong stop may be stranded, so that notice gets a banner of its own.
  const isDropoff = op.payload.kind === 'dropped';
  return {
    opId: op.id,
    signal: 'success',
    icon: 'check-circle',
    title: formatStudentName(student),
    detail: joinDetails(
      STRINGS.confirmationKind[op.payload.kind],
      formatGrade(student),
      !isDropoff && assignedStop,
    ),
    stopWarning: isDropoff ? assignedStop : null,
  };
}

/** Describes a scan result. `signal` names both the banner's tone and the vibration. */
export function describeScanResult(result) {
  if (result.outcome === 'recorded') return describeRecorded(result);

  const studentName = result.student && formatStudentName(result.student);
  if (result.outcome === 'already_recorded') {
    return {
      signal: 'warning',
      icon: 'done-all',
      title: STRINGS.scanner.alreadyConfirmed,
      detail: studentName,
    };
  }
  const { title, detail } = STRINGS.refusal[result.outcome];
  return { signal: 'error', icon: 'cancel', title, detail: joinDetails(studentName, detail) };
}

/** Turns a green banner red if its op is among `rejections`. */
export function applyRejections(banner, rejections) {
  const rejection = rejections.find(({ id }) => id === banner.opId);
  if (!rejection) return banner;
  const detail = joinDetails(
    STRINGS.studentStatus.rejected,
    formatRejectionReason(rejection.reason),
  );
  return { signal: 'error', icon: 'report', title: banner.title, detail };
}
