import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormEmail } from '@/components/account/fields';
import { FormChoice, FormText } from '@/components/form/fields';
import { FormChips } from '@/components/form/FormChips';
import { FormSheet } from '@/components/form/FormSheet';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { toast } from '@/components/ui/Toast';
import { staffInput, type Invited, type StaffInput, type StaffMember } from '@/domain/contract/staff';
import type { Store } from '@/domain/contract/stores';
import { can, ROLES } from '@/domain/permissions';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { staffStrings } from '@/locales/staff';
import { inviteStaff, updateStaff } from '@/repositories/staff';
import { useStoreId } from '@/stores/account';
import { InvitationDialog } from './InvitationDialog';
import { MemberActions } from './MemberActions';
import { statusOf } from './status';

interface Props {
  /** Left out to invite someone new. */
  member?: StaffMember;
  stores: readonly Store[];
  onClose: () => void;
}

export function StaffSheet({ member, stores, onClose }: Props): ReactElement {
  const t = useStrings(staffStrings);
  const common = useStrings(commonStrings);
  const [invited, setInvited] = useState<Invited>();
  const newcomer: StaffInput = { displayName: '', email: '', role: 'cashier', storeIds: [useStoreId()] };
  const state = useSchemaForm(staffInput, member ? staffInput.parse(member) : newcomer, async (values) => {
    if (!member) return setInvited(await inviteStaff(values));
    await updateStaff(member.id, values);
    onClose();
    toast.success(common('saved'));
  });
  const { form } = state;
  const [email, role, storeIds] = useWatch({ control: form.control, name: ['email', 'role', 'storeIds'] });
  const offered = stores.filter(({ id, active }) => active || member?.storeIds.includes(id));

  return (
    <FormSheet
      state={state}
      title={member?.displayName ?? t('inviteTitle')}
      hint={member ? t(`status.${statusOf(member)}`) : t('inviteHint')}
      icon={member ? 'person-outline' : 'person-add-outline'}
      accent="teal"
      onClose={onClose}
      action={member ? undefined : { label: t('createInvitation') }}
    >
      <FormText
        form={form}
        name="displayName"
        label={common('name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormEmail form={form} name="email" autoComplete="off" />
      <FormChoice
        form={form}
        name="role"
        label={t('role')}
        hint={t(`about.${role}`)}
        options={ROLES.map((value) => ({ value, label: common(`role.${value}`) }))}
      />
      {!can(role, 'useEveryStore') && (
        <FormChips
          form={form}
          name="storeIds"
          label={t('stores')}
          hint={storeIds.length === 0 ? t('noStoreHint') : undefined}
          options={offered.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {member && <MemberActions member={member} emailEdited={email !== member.email} />}
      {invited && <InvitationDialog invited={invited} onClose={onClose} />}
    </FormSheet>
  );
}
