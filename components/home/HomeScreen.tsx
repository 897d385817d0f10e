import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { isUnderMore, sectionsFor } from '@/components/layout/sections';
import { ThemeSwitch } from '@/components/layout/ThemeSwitch';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { LoadFailure } from '@/components/ui/Placeholders';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleMarker } from '@/components/ui/StaleMarker';
import { useStockCounts } from '@/hooks/useStock';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { homeStrings } from '@/locales/home';
import { till } from '@/services/device';
import { useCan, useUser } from '@/stores/account';
import { useOpenRegister, useReplica } from '@/stores/replica';
import { space, useLayout } from '@/theme';
import { FirstSteps } from './FirstSteps';
import { HomeFigures } from './HomeFigures';
import { HomeHero } from './HomeHero';
import { MenuTile } from './MenuTile';
import { useTakings } from './useTakings';

function Shortcuts(): ReactElement {
  const t = useStrings(homeStrings);
  const common = useStrings(commonStrings);
  const { phone } = useLayout();
  const register = useOpenRegister();
  const sections = sectionsFor(useUser().role).filter(isUnderMore);
  return (
    <Column style={styles.shortcuts}>
      <SectionTitle title={t('goTo')} />
      <Grid min={phone ? 138 : 200} keepColumns>
        {register && (
          <MenuTile
            icon="lock-closed-outline"
            accent="red"
            label={t('closeRegister')}
            onPress={() => router.push('/register/close')}
          />
        )}
        {sections.map(({ key, route, icon, accent }) => (
          <MenuTile
            key={key}
            icon={`${icon}-outline`}
            accent={accent}
            label={common(`section.${key}`)}
            onPress={() => router.push(route)}
            testID={`tile-${key}`}
          />
        ))}
      </Grid>
    </Column>
  );
}

export function HomeScreen(): ReactElement {
  const common = useStrings(commonStrings);
  const takings = useTakings();
  const stock = useStockCounts();
  const ready = useReplica((replica) => replica.ready);
  const failure = useReplica((replica) => (replica.ready ? undefined : replica.failure));
  const firstRun = useCan('editProducts') && ready && stock.all === 0;
  const header = { title: common('section.home'), actions: <ThemeSwitch /> };

  if (failure) {
    return (
      <Screen {...header}>
        <LoadFailure error={failure} onRetry={till.retryNow} />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      hero={<HomeHero takings={takings} />}
      onRefresh={() => Promise.all([takings.refresh(), till.replica.pull()])}
    >
      <StaleMarker since={takings.staleSince} onRetry={takings.refresh} />
      {firstRun ? <FirstSteps /> : <HomeFigures takings={takings} stock={ready ? stock : undefined} />}
      <Shortcuts />
    </Screen>
  );
}

const styles = StyleSheet.create({ shortcuts: { marginTop: space.sm } });
