import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { FormFailure, FormText } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { mayLeave, useUnsavedGuard } from '@/components/form/useUnsavedGuard';
import { Screen } from '@/components/layout/Screen';
import { RecordsSheet, type CellAddress } from '@/components/summary/RecordsSheet';
import { SectionCard } from '@/components/summary/SectionCard';
import { useWording } from '@/components/summary/useWording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { FactRow } from '@/components/ui/FactRow';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { countForm, type CurrentSession } from '@/domain/contract/registers';
import { sessionSection, verdictOf } from '@/domain/summary/drawer-sections';
import { useClientRef } from '@/hooks/useClientRef';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { registerCloseStrings } from '@/locales/register-close';
import { closeRegister } from '@/repositories/registers';
import { isRefused, isUnreachable } from '@/services/http/failure';
import { useLayout } from '@/theme';
import { CashCounter } from './CashCounter';
import { useCloseObstacles } from './useCloseObstacles';

interface Props {
  session: CurrentSession;
  refresh: () => Promise<unknown>;
}

export function CloseRegisterForm({ session, refresh }: Props): ReactElement {
  const t = useStrings(registerCloseStrings);
  const words = useWording();
  const { format, common } = words;
  const { phone } = useLayout();
  const clientRef = useClientRef();
  const obstacles = useCloseObstacles();
  const { expectedCash, unsettled } = session;
  const [first, setFirst] = useState(expectedCash);
  const [opened, setOpened] = useState<CellAddress>();
  const releaseGuard = useRef<() => void>(undefined);
  const today = useToday();

  const { form, submit, saving, dirty } = useSchemaForm(
    countForm,
    { note: '' },
    async ({ countedCash, note }) => {
      const verdict = verdictOf(countedCash - expectedCash, words).label;
      const message = t('outcome', {
        expected: format.money(expectedCash),
        counted: format.money(countedCash),
        verdict,
      });
      if (
        !(await confirm({
          title: t('question'),
          message,
          confirmLabel: t('title'),
          icon: 'lock-closed-outline',
        }))
      )
        return;
      await closeRegister(session.id, { clientRef, countedCash, note, expectedCash }).catch((error) => {
        if (isRefused(error)) void refresh();
        throw isUnreachable(error) ? new Error(t('noReply')) : error;
      });
      releaseGuard.current?.();
      router.replace('/summary');
    },
  );
  const release = useUnsavedGuard(dirty);
  useEffect(() => {
    releaseGuard.current = release;
  }, [release]);
  // Until the count begins, a change in expected cash is no news.
  if (!dirty && first !== expectedCash) setFirst(expectedCash);

  const counted = useWatch({ control: form.control, name: 'countedCash' });
  const difference = Number.isSafeInteger(counted) ? counted - expectedCash : undefined;
  const verdict = difference === undefined ? undefined : verdictOf(difference, words);
  const section = { ...sessionSection(session, today, words), key: 'drawer', verdict: undefined };
  const visit = async (route: string) => void ((await mayLeave()) && router.navigate(route));

  // The first sits beside the button that it disables, wherever the page has scrolled to.
  const [firstObstacle, ...laterObstacles] = obstacles.map(({ message, route, action }) => (
    <Notice
      key={message}
      kind="error"
      message={message}
      action={action}
      onPress={route ? () => visit(route) : undefined}
    />
  ));

  // On a phone the count comes first, or it would start below the fold.
  const drawer = <SectionCard section={section} onOpen={setOpened} />;
  const footer = (
    <>
      {firstObstacle}
      {first !== expectedCash && (
        <Notice
          kind="warning"
          message={t('moved', { from: format.money(first), to: format.money(expectedCash) })}
        />
      )}
      <FormFailure form={form} />
      {verdict && difference !== undefined && (
        <FactRow
          strong
          label={words.t('difference')}
          hint={verdict.label}
          tone={verdict.mood}
          value={format.signedMoney(difference)}
          testID="close-difference"
        />
      )}
      <Button
        icon="lock-closed-outline"
        label={t('title')}
        busy={saving}
        disabled={obstacles.length > 0}
        onPress={submit}
        testID="close-register"
      />
    </>
  );
  return (
    <Screen title={t('title')} back="/" footer={footer}>
      {laterObstacles}
      {unsettled.count > 0 && (
        <Notice
          kind="warning"
          message={t('unsettled', { count: unsettled.count, amount: format.money(unsettled.total) })}
          onPress={() => visit('/queue')}
        />
      )}
      <Grid min={340} maxColumns={2}>
        {!phone && drawer}
        <Card>
          <SectionTitle title={t('countTitle')} />
          {phone && <FactRow strong label={words.t('expectedCash')} value={format.money(expectedCash)} />}
          <Controller
            control={form.control}
            name="countedCash"
            render={({ field, fieldState: { error } }) => (
              <CashCounter
                value={field.value}
                onChange={(amount) => field.onChange(amount ?? null)}
                error={error && (Number.isFinite(field.value) ? error.message : t('countedRequired'))}
              />
            )}
          />
          <FormText form={form} name="note" label={common('note')} hint={t('noteHint')} multiline />
        </Card>
        {phone && drawer}
      </Grid>
      <RecordsSheet sections={[section]} address={opened} onClose={() => setOpened(undefined)} />
    </Screen>
  );
}
