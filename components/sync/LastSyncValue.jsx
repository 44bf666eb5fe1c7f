import { STRINGS } from '../../constants/strings.js';
import { useAccountState, useTimeZone } from '../../hooks/useAccountState.js';
import { formatInstant } from '../../utils/dateText.js';
import LabeledValue from '../ui/LabeledValue.jsx';

export default function LastSyncValue() {
  const lastSyncAt = useAccountState((state) => state.lastSyncAt);
  const timeZone = useTimeZone();
  const value = lastSyncAt ? formatInstant(lastSyncAt, timeZone) : STRINGS.sync.never;
  return <LabeledValue icon="sync" label={STRINGS.sync.lastSync} value={value} />;
}
