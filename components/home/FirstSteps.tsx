import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Grid } from '@/components/ui/Grid';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { can } from '@/domain/permissions';
import { useStrings } from '@/hooks/useStrings';
import { homeStrings } from '@/locales/home';
import { useUser } from '@/stores/account';
import { MenuTile } from './MenuTile';

const STEPS = [
  {
    key: 'addProduct',
    route: '/products/new',
    icon: 'add-circle-outline',
    accent: 'blue',
    permission: 'editProducts',
  },
  {
    key: 'importProducts',
    route: '/products/import',
    icon: 'document-text-outline',
    accent: 'green',
    permission: 'editProducts',
  },
  {
    key: 'inviteStaff',
    route: '/staff',
    icon: 'person-add-outline',
    accent: 'teal',
    permission: 'manageStaff',
  },
] as const;

/** Takes the place of the figures while the business has no products. */
export function FirstSteps(): ReactElement {
  const t = useStrings(homeStrings);
  const { role } = useUser();
  return (
    <>
      <SectionTitle title={t('start')} hint={t('startHint')} />
      <Grid min={290}>
        {STEPS.filter(({ permission }) => can(role, permission)).map(({ key, route, icon, accent }) => (
          <MenuTile
            key={key}
            icon={icon}
            accent={accent}
            label={t(key)}
            hint={t(`${key}Hint`)}
            onPress={() => router.push(route)}
          />
        ))}
      </Grid>
    </>
  );
}
