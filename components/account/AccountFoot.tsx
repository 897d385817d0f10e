import type { ReactElement } from 'react';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { useUser } from '@/stores/account';
import { confirmSignOut } from './confirm-sign-out';

/** Who is signed in, at the foot of the sidebar. */
export function AccountFoot(): ReactElement {
  const common = useStrings(commonStrings);
  const user = useUser();
  return (
    <Row>
      <Column gap="none" grow>
        <Text variant="label" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption" tone="muted">
          {common(`role.${user.role}`)}
        </Text>
      </Column>
      <IconButton icon="log-out-outline" look="inset" label={common('signOut')} onPress={confirmSignOut} />
    </Row>
  );
}
