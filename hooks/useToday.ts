import { dayOf, type Day } from '@/domain/day';
import { till } from '@/services/device';
import { useBusiness } from '@/stores/business';
import { useReplica } from '@/stores/replica';

/** The day in the business's time zone. The replica's next poll turns it after midnight. */
export function useToday(): Day {
  const timeZone = useBusiness((business) => business.timeZone);
  return useReplica(() => dayOf(till.now(), timeZone));
}
