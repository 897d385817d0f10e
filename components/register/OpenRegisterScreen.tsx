import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import * as z from 'zod';
import { FormFailure, FormMoney } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { toast } from '@/components/ui/Toast';
import { openRegisterInput } from '@/domain/contract/registers';
import { useClientRef } from '@/hooks/useClientRef';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { saleStrings } from '@/locales/sale';
import { openRegister } from '@/repositories/registers';
import { useStoreId } from '@/stores/account';
import { useOpenRegister, useReplica } from '@/stores/replica';
import { useLastCount } from './useLastCount';

const schema = z.object({ openingFloat: openRegisterInput.shape.openingFloat.out });

export function OpenRegisterScreen(): ReactElement {
  const t = useStrings(saleStrings);
  const format = useFormat();
  const storeId = useStoreId();
  const clientRef = useClientRef();
  const last = useLastCount();
  const [sent, setSent] = useState(false);
  const { form, submit, saving, dirty } = useSchemaForm(schema, {}, async ({ openingFloat }) => {
    await openRegister({ clientRef, storeId, openingFloat });
    setSent(true);
  });

  const lastCount = last?.countedCash;
  useEffect(() => {
    if (lastCount !== undefined && !dirty) form.reset({ openingFloat: lastCount });
  }, [form, lastCount, dirty]);

  const register = useOpenRegister();
  // The copy on the device may show a register that has closed since.
  const checked = useReplica((replica) => replica.checked);
  const done = useIsFocused() && (sent || checked) && register !== null && !saving;
  const leave = useEffectEvent(() => {
    // An opening that was sent from here and lost the race is reported by the queue.
    if (register && !sent)
      toast.warning(t('openedElsewhere', { amount: format.money(register.openingFloat) }));
    router.dismissTo('/sale');
  });
  useEffect(() => void (done && leave()), [done]);

  return (
    <Screen title={t('openRegister')} back="/" width="form">
      <Card>
        <SectionTitle icon="lock-open-outline" accent="green" title={t('floatTitle')} hint={t('floatHint')} />
        <FormMoney
          form={form}
          name="openingFloat"
          label={t('openingFloat')}
          hint={
            last
              ? t('lastCount', {
                  amount: format.money(last.countedCash),
                  when: format.dateTime(last.closedAt),
                })
              : undefined
          }
          autoFocus
          onSubmitEditing={submit}
          testID="opening-float"
        />
        <FormFailure form={form} />
        <Button
          size="large"
          label={t('openRegister')}
          busy={saving}
          onPress={submit}
          testID="open-register"
        />
      </Card>
    </Screen>
  );
}
