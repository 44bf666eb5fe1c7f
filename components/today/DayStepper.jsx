import { STRINGS } from '../../constants/strings.js';
import { useSelectedDay } from '../../context/SelectedDayContext.jsx';
import { addDays, getCacheRange } from '../../domain/calendar.js';
import { formatRelativeDay, formatShortDay } from '../../utils/dateText.js';
import PillButton from '../ui/PillButton.jsx';
import Stepper from '../ui/Stepper.jsx';

export default function DayStepper() {
  const { today, date, selectDate } = useSelectedDay();
  const { from, to } = getCacheRange(today);
  return (
    <>
      <Stepper
        caption={formatRelativeDay(date, today)}
        title={formatShortDay(date)}
        previous={{
          label: STRINGS.date.previousDay,
          disabled: date <= from,
          onPress: () => selectDate(addDays(date, -1)),
        }}
        next={{
          label: STRINGS.date.nextDay,
          disabled: date >= to,
          onPress: () => selectDate(addDays(date, 1)),
        }}
      />
      {date !== today && (
        <PillButton
          tone="plain"
          icon="today"
          label={STRINGS.date.showToday}
          onPress={() => selectDate(today)}
        />
      )}
    </>
  );
}
