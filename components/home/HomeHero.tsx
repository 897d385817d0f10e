import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { showSection } from '@/components/layout/navigator';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import type { Takings } from '@/domain/contract/home';
import { dayOf, wallClock, type Instant } from '@/domain/day';
import { useFormat } from '@/hooks/useFormat';
import type { ServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { homeStrings } from '@/locales/home';
import { till } from '@/services/device';
import { useUser } from '@/stores/account';
import { useOpenRegister, useReplica } from '@/stores/replica';
import { takingsFigure } from './useTakings';

function partOfDay(at: Instant, timeZone: string): 'morning' | 'afternoon' | 'evening' {
  const hour = wallClock(at, timeZone).getUTCHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHero({ takings }: { takings: ServerData<Takings | null> }): ReactElement {
  const t = useStrings(homeStrings);
  const format = useFormat();
  const { timeZone } = format;
  const register = useOpenRegister();
  const ready = useReplica((replica) => replica.ready);
  const lead = t(partOfDay(till.now(), timeZone), { name: useUser().displayName.split(' ')[0] ?? '' });
  const figure = takingsFigure(takings, ({ grossSales }) => format.money(grossSales));
  const label = t(takings.data?.wholeDay === false ? 'sinceOpening' : 'todaysSales');

  if (!ready) return <Hero lead={lead} figure={undefined} caption={label} />;
  if (!register) {
    const sold = Boolean(takings.data?.salesCount);
    return (
      <Hero
        lead={lead}
        figure={sold ? figure : t('closed')}
        caption={sold ? `${label} · ${t('closedNote')}` : t('closedHint')}
        testID="home-total"
        action={
          <Button
            look="inverse"
            icon="lock-open-outline"
            label={t('openRegister')}
            onPress={() => router.push('/register/open')}
          />
        }
      />
    );
  }
  const openedToday = dayOf(register.openedAt, timeZone) === dayOf(till.now(), timeZone);
  const time = (openedToday ? format.time : format.dateTime)(register.openedAt);
  return (
    <Hero
      lead={lead}
      figure={figure}
      caption={`${label} · ${t('openSince', { time })}`}
      testID="home-total"
      action={
        <Button
          look="inverse"
          icon="barcode-outline"
          label={t('newSale')}
          onPress={() => showSection('/sale')}
        />
      }
    />
  );
}
