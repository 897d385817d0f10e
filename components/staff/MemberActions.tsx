import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import type { Invited, StaffMember } from '@/domain/contract/staff';
import { explain } from '@/domain/refusal';
import { useStrings } from '@/hooks/useStrings';
import { staffStrings } from '@/locales/staff';
import { inviteAgain, updateStaff } from '@/repositories/staff';
import { currentLanguage } from '@/stores/preferences';
import { InvitationDialog } from './InvitationDialog';

interface Props {
  member: StaffMember;
  /** The form holds another address than the one that an invitation would be mailed to. */
  emailEdited: boolean;
}

/** What takes effect at once, apart from the form's Save. */
export function MemberActions({ member, emailEdited }: Props): ReactElement {
  const t = useStrings(staffStrings);
  const [invited, setInvited] = useState<Invited>();
  const [inviting, setInviting] = useState(false);
  const [failure, setFailure] = useState<string>();
  const change = member.active ? 'deactivate' : 'reactivate';
  const icon = member.active ? 'person-remove-outline' : 'person-add-outline';

  const invite = () => {
    setFailure(emailEdited ? t('saveFirst') : undefined);
    if (emailEdited) return;
    setInviting(true);
    void inviteAgain(member.id)
      .then(setInvited, (error) => setFailure(explain(error, currentLanguage())))
      .finally(() => setInviting(false));
  };
  const toggle = () =>
    confirm({
      title: t(`${change}Title`, { name: member.displayName }),
      message: t(`${change}Message`),
      confirmLabel: t(change),
      danger: member.active,
      icon,
      action: () => updateStaff(member.id, { active: !member.active }),
    });
  return (
    <>
      <Row wrap>
        {member.active && (
          <Button
            look="outline"
            size="small"
            icon="key-outline"
            label={t(member.hasPassword ? 'resetPassword' : 'newInvitation')}
            busy={inviting}
            onPress={invite}
          />
        )}
        <Button look="outline" size="small" icon={icon} label={t(change)} onPress={toggle} />
      </Row>
      <Notice kind="error" message={failure} />
      {invited && <InvitationDialog invited={invited} onClose={() => setInvited(undefined)} />}
    </>
  );
}
