import { formatCount } from '@worthrobe/valuation';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ConfirmSheet, InlineAlert, ListRow, useSheet } from '../../components';
import { usePendingChangeCount, useSignOut } from '../../sync';

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  const pendingChangeCount = usePendingChangeCount();
  const sheet = useSheet();
  const hasUnsentChanges = pendingChangeCount > 0;
  return (
    <>
      <ListRow title="Sign out" icon={LogOut} trailing={null} onPress={sheet.open} />
      <ConfirmSheet
        sheet={sheet}
        title="Sign out?"
        message="Your closet is removed from this phone and stays in your account."
        confirmLabel={hasUnsentChanges ? 'Sign out anyway' : 'Sign out now'}
        isDestructive={hasUnsentChanges}
        onConfirm={() => void signOut()}
      >
        {hasUnsentChanges ? (
          <InlineAlert
            tone="danger"
            title={`${formatCount(pendingChangeCount, "change hasn't", "changes haven't")} been sent`}
            message="Unsent changes exist only on this phone, and signing out deletes them."
          />
        ) : null}
      </ConfirmSheet>
    </>
  );
}
