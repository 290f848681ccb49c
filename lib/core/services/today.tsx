import { addDays, startOfDay } from 'date-fns';
import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type LocalDate, toLocalDate } from '@/lib/core/model/localDate';

import { useServices } from './context';

const TodayContext = createContext<LocalDate>('');

/** Provides the local date, refreshed at midnight and whenever the app returns to the foreground. */
export function TodayProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toLocalDate(clock.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const refreshToday = (): void => {
      const now = clock.now();
      setToday(toLocalDate(now));
      clearTimeout(timer);
      timer = setTimeout(refreshToday, startOfDay(addDays(now, 1)).getTime() - now);
    };
    refreshToday();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): LocalDate {
  return use(TodayContext);
}
