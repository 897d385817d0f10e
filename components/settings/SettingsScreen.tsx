import { useState, type ReactElement } from 'react';
import { ServerAddress } from '@/components/account/ServerAddress';
import { LanguageSwitch } from '@/components/layout/LanguageSwitch';
import { Screen } from '@/components/layout/Screen';
import { StaleCopy } from '@/components/queue/StaleCopy';
import { ThemeSwitch } from '@/components/layout/ThemeSwitch';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Pending } from '@/components/ui/Placeholders';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { settingsStrings } from '@/locales/settings';
import { till } from '@/services/device';
import { useCan, useUser } from '@/stores/account';
import { useReplica } from '@/stores/replica';
import { BusinessCard } from './BusinessCard';
import { PasswordDialog } from './PasswordDialog';
import { StoresCard } from './StoresCard';

function Administration(): ReactElement {
  const settings = useReplica((replica) => replica.settings);
  const failure = useReplica((replica) => replica.failure);
  const managesStores = useCan('manageStores');
  if (!settings) return <Pending error={failure} onRetry={till.retryNow} />;
  return (
    <>
      <StaleCopy />
      {managesStores && <StoresCard stores={settings.stores} />}
      <BusinessCard business={settings.business} />
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const t = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const user = useUser();
  const administers = useCan('manageSettings');
  const [changingPassword, setChangingPassword] = useState(false);
  return (
    <Screen title={common('section.settings')} width="form">
      <Card>
        <SectionTitle icon="color-palette-outline" title={t('device')} hint={t('deviceHint')} />
        <Grid min={290}>
          <LanguageSwitch />
          <ThemeSwitch worded />
        </Grid>
      </Card>
      <ServerAddress />
      <Card>
        <SectionTitle
          icon="person-outline"
          accent="violet"
          title={t('yourAccount')}
          hint={`${user.email} · ${common(`role.${user.role}`)}`}
        />
        <Button
          look="pale"
          size="small"
          icon="key-outline"
          label={t('changePassword')}
          onPress={() => setChangingPassword(true)}
        />
      </Card>
      {administers && <Administration />}
      {changingPassword && <PasswordDialog onClose={() => setChangingPassword(false)} />}
    </Screen>
  );
}
