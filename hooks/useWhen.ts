import { dayOf, shiftDay, type Instant } from '@/domain/day';
import { commonStrings } from '@/locales/common';
import { useFormat } from './useFormat';
import { useStrings } from './useStrings';
import { useToday } from './useToday';

/** A moment as a list shows it: "Today 14:02", "Yesterday 08:10", or else with its date. */
export function useWhen(): (at: string | Instant) => string {
  const common = useStrings(commonStrings);
  const format = useFormat();
  const today = useToday();
  return (at) => {
    const day = dayOf(new Date(at).getTime(), format.timeZone);
    if (day === today) return `${common('today')}\u00a0${format.time(at)}`;
    return day === shiftDay(today, -1)
      ? `${common('yesterday')}\u00a0${format.time(at)}`
      : format.dateTime(at);
  };
}
