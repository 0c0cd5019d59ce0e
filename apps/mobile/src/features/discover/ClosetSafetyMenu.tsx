import { useNavigation } from '@react-navigation/native';
import type { PublicCloset } from '@worthrobe/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { describeError } from '../../api';
import { ActionSheet, ConfirmSheet, IconButton, ReasonSheet, useSheet } from '../../components';
import { useApiMutation, useShowToast } from '../../sync';
import { REPORT_REASONS } from './report-reasons';

export function ClosetSafetyMenu({ closet }: { closet: PublicCloset }): ReactElement {
  const { id: closetId, ownerDisplayName } = closet;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const menuSheet = useSheet();
  const reportSheet = useSheet();
  const blockSheet = useSheet();

  const report = useApiMutation('reportCloset', {
    onSuccess: () => {
      reportSheet.close();
      showToast({ message: 'Thanks. A moderator will review this closet.', tone: 'success' });
    },
  });
  const block = useApiMutation('blockCollector', {
    invalidates: ['listFeedPieces', 'listBlocks'],
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
      showToast({ message: `${ownerDisplayName} is blocked.`, tone: 'success' });
    },
    onError: (error) => showToast({ message: describeError(error), tone: 'error' }),
  });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Report or block"
        isLoading={block.isPending}
        onPress={menuSheet.open}
      />
      <ActionSheet
        sheet={menuSheet}
        title={ownerDisplayName}
        actions={[
          {
            label: 'Report this closet',
            subtitle: 'A moderator reviews it',
            icon: Flag,
            onPress: reportSheet.open,
          },
          {
            label: 'Block this collector',
            subtitle: "You stop seeing each other's closets",
            icon: UserX,
            isDestructive: true,
            onPress: blockSheet.open,
          },
        ]}
      />
      <ReasonSheet
        sheet={reportSheet}
        title="What's wrong here?"
        commonReasons={REPORT_REASONS}
        hint="Your report is anonymous."
        confirmLabel="Send report"
        isPending={report.isPending}
        errorMessage={report.error ? describeError(report.error) : undefined}
        onConfirm={(reason) => report.mutate({ params: { closetId }, body: { reason } })}
      />
      <ConfirmSheet
        sheet={blockSheet}
        title={`Block ${ownerDisplayName}?`}
        message="You won't see each other's closets, and they aren't told. You can unblock them in Settings."
        confirmLabel="Block"
        isDestructive
        onConfirm={() => block.mutate({ body: { closetId } })}
      />
    </>
  );
}
