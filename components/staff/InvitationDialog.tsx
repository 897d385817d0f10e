import { useState, type ReactElement } from 'react';
import { QrCode } from '@/components/barcode/QrCode';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Invited } from '@/domain/contract/staff';
import { invitationLink, isLocalLink } from '@/domain/server-link';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { staffStrings } from '@/locales/staff';
import { canShareText, copyText, shareText } from '@/services/share-text';
import { useServerAddress } from '@/stores/account';

export function InvitationDialog({
  invited,
  onClose,
}: {
  invited: Invited;
  onClose: () => void;
}): ReactElement {
  const t = useStrings(staffStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const serverAddress = useServerAddress();
  const [outcome, setOutcome] = useState<'copied' | 'failed'>();
  const link = invited.inviteUrl ?? invitationLink(serverAddress, invited.inviteCode);
  const fail = () => setOutcome('failed');
  const copy = () => copyText(link).then((done) => setOutcome(done ? 'copied' : 'failed'), fail);
  return (
    <Dialog
      title={t('linkTitle', { name: invited.displayName })}
      hint={t('linkHint', { when: format.dateTime(invited.inviteExpiresAt) })}
      icon="link-outline"
      onClose={onClose}
      footer={<Button grow label={common('done')} onPress={onClose} />}
    >
      {invited.mail !== 'off' && (
        <Notice
          kind={invited.mail === 'sent' ? 'success' : 'warning'}
          message={t(`mail.${invited.mail}`, { email: invited.email })}
        />
      )}
      {isLocalLink(link) && <Notice message={t('localLink')} />}
      <Column align="center">
        <QrCode value={link} size={200} label={t('linkQr')} />
      </Column>
      <Text selectable variant="caption" align="center" testID="invitation-link">
        {link}
      </Text>
      <Row>
        <Button
          grow
          look="pale"
          icon={outcome === 'copied' ? 'checkmark' : 'copy-outline'}
          label={t(outcome === 'copied' ? 'copied' : 'copy')}
          onPress={copy}
        />
        {canShareText && (
          <Button
            grow
            look="pale"
            icon="share-outline"
            label={t('share')}
            onPress={() => shareText(link).catch(fail)}
          />
        )}
      </Row>
      {outcome === 'failed' && <Notice kind="error" message={t('handOverFailed')} />}
    </Dialog>
  );
}
