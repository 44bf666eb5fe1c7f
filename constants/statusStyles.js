// The icon and the tone (see theme.js) that accompany each status word.

export const ROUTE_TYPE_STYLES = {
  pickup: { icon: 'school', tone: 'secondary' },
  dropoff: { icon: 'home', tone: 'secondary' },
};

export const SERVICE_STATUS_STYLES = {
  scheduled: { icon: 'schedule', tone: 'neutral' },
  in_progress: { icon: 'play-arrow', tone: 'primary' },
  completed: { icon: 'check-circle', tone: 'successSoft' },
  cancelled: { icon: 'block', tone: 'errorSoft' },
};

export const STUDENT_STATUS_STYLES = {
  pending: { icon: 'radio-button-unchecked', tone: 'neutral', color: 'outline' },
  unrecorded: { icon: 'remove-circle-outline', tone: 'neutral', color: 'outline' },
  voided: { icon: 'undo', tone: 'neutral', color: 'outline' },
  confirmed: { icon: 'check-circle', tone: 'success', color: 'success' },
  absent: { icon: 'person-off', tone: 'errorSoft', color: 'error' },
  rejected: { icon: 'report', tone: 'error', color: 'error' },
};
