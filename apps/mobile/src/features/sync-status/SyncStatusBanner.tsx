import { formatCount } from '@worthrobe/valuation';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { describeError } from '../../api';
import { Button, InlineAlert, useSheet } from '../../components';
import { useIsOnline, useOutboxEntries, useSyncStatus } from '../../sync';
import { RejectedChangesSheet } from './RejectedChangesSheet';

function ConnectionNotice({ pendingCount }: { pendingCount: number }): ReactElement | null {
  const isOnline = useIsOnline();
  const { error, hasSynced } = useSyncStatus();
  const pendingText = formatCount(pendingCount, 'change is', 'changes are');
  if (!hasSynced) return null;

  if (!isOnline) {
    const message =
      pendingCount === 0
        ? 'Changes will sync when you reconnect.'
        : `${pendingText} saved on this phone and will sync when you reconnect.`;
    return <InlineAlert icon={WifiOff} title="Offline" message={message} />;
  }
  if (error === null || pendingCount === 0) return null;
  const title = `${pendingText} waiting to sync`;
  return <InlineAlert icon={CloudUpload} title={title} message={describeError(error)} />;
}

/** Shows nothing while the phone is online and every change is accepted. */
export function SyncStatusBanner(): ReactElement {
  const sheet = useSheet();
  const entries = useOutboxEntries();
  const rejectedEntries = entries.filter((entry) => entry.status === 'rejected');
  const rejectedCount = new Set(rejectedEntries.map((entry) => entry.change.targetId)).size;

  return (
    <>
      <ConnectionNotice
        pendingCount={entries.filter(({ status }) => status === 'pending').length}
      />
      {rejectedCount === 0 ? null : (
        <InlineAlert
          tone="danger"
          title={`${formatCount(rejectedCount, "change wasn't", "changes weren't")} saved`}
          message="What you entered is kept on this phone."
        >
          <Button label="Review" variant="outline" size="small" onPress={sheet.open} />
        </InlineAlert>
      )}
      <RejectedChangesSheet sheet={sheet} entries={rejectedEntries} />
    </>
  );
}
