import { createContext, use, useMemo, useState } from 'react';
import { useToday } from '../hooks/useAccountState.js';

const SelectedDayContext = createContext(null);

/** Shares the selected day between Today and Search. It returns to today at midnight. */
export function SelectedDayProvider({ children }) {
  const today = useToday();
  const [selection, setSelection] = useState(null);
  const value = useMemo(
    () => ({
      today,
      date: selection?.selectedOn === today ? selection.date : today,
      selectDate: (date) => setSelection({ date, selectedOn: today }),
    }),
    [selection, today],
  );
  return <SelectedDayContext value={value}>{children}</SelectedDayContext>;
}

/** Returns `{ today, date, selectDate }`. */
export function useSelectedDay() {
  return use(SelectedDayContext);
}
