import { router, useLocalSearchParams } from 'expo-router';
import { day } from '@/domain/contract/fields';
import type { Day } from '@/domain/day';
import { PERIOD_PRESETS, periodOf, type Period, type PeriodPreset } from '@/domain/periods';
import { useToday } from './useToday';

interface PeriodChoice {
  value: Period;
  today: Day;
  onChange: (period: Period) => void;
}

function choose({ preset, from, to }: Period): void {
  router.setParams(
    preset === 'custom'
      ? { period: undefined, from, to }
      : { period: preset, from: undefined, to: undefined },
  );
}

/** The props of PeriodChips, kept in the address as `period`, or as `from` and `to`. */
export function usePeriodInAddress(fallback: PeriodPreset): PeriodChoice {
  const params = useLocalSearchParams();
  const today = useToday();
  const [from, to] = [day.safeParse(params.from).data, day.safeParse(params.to).data];
  const preset = PERIOD_PRESETS.find((known) => known === params.period) ?? fallback;
  return {
    value: from && to ? { preset: 'custom', from, to } : periodOf(preset, today),
    today,
    onChange: choose,
  };
}
