import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { confirmSignOut } from '@/components/account/confirm-sign-out';
import { Screen } from '@/components/layout/Screen';
import { isUnderMore, sectionsFor } from '@/components/layout/sections';
import { ThemeSwitch } from '@/components/layout/ThemeSwitch';
import { Grid } from '@/components/ui/Grid';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { homeStrings } from '@/locales/home';
import { useUser } from '@/stores/account';
import { MenuTile } from './MenuTile';

export function MoreScreen(): ReactElement {
  const t = useStrings(homeStrings);
  const common = useStrings(commonStrings);
  const user = useUser();
  return (
    <Screen title={common('section.more')} actions={<ThemeSwitch />}>
      <Grid min={290} keepColumns>
        {sectionsFor(user.role)
          .filter(isUnderMore)
          .map(({ key, route, icon, accent }) => (
            <MenuTile
              key={key}
              icon={`${icon}-outline`}
              accent={accent}
              label={common(`section.${key}`)}
              hint={t(`about.${key}`)}
              onPress={() => router.push(route)}
              testID={`more-${key}`}
            />
          ))}
        <MenuTile
          icon="log-out-outline"
          accent="red"
          label={common('signOut')}
          hint={`${user.displayName} · ${common(`role.${user.role}`)}`}
          onPress={confirmSignOut}
        />
      </Grid>
    </Screen>
  );
}
