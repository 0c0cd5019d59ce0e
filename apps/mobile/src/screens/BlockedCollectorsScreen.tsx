import type { Block } from '@worthrobe/contract';
import { formatDate, toLocalCalendarDate } from '@worthrobe/valuation';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { describeError } from '../api';
import {
  Button,
  DividedCard,
  EmptyState,
  ListRow,
  Screen,
  SkeletonRows,
  Text,
} from '../components';
import { LoadError } from '../features/sync-status/LoadError';
import { useApiMutation, useApiQuery, useShowToast } from '../sync';

function BlockRow({ block }: { block: Block }): ReactElement {
  const showToast = useShowToast();
  const unblock = useApiMutation('unblockCollector', {
    invalidates: ['listBlocks', 'listFeedPieces'],
    onSuccess: () => showToast({ message: `${block.displayName} is unblocked.`, tone: 'success' }),
    onError: (error) => showToast({ message: describeError(error), tone: 'error' }),
  });
  return (
    <ListRow
      title={block.displayName}
      subtitle={`Blocked ${formatDate(toLocalCalendarDate(new Date(block.createdAt)))}`}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${block.displayName}`}
          variant="secondary"
          size="small"
          isLoading={unblock.isPending}
          disabled={unblock.isSuccess}
          onPress={() => unblock.mutate({ params: { blockId: block.id } })}
        />
      }
    />
  );
}

function BlockList(): ReactElement {
  const { data, error, refetch } = useApiQuery('listBlocks', {});
  if (!data) {
    return error ? <LoadError error={error} onRetry={() => void refetch()} /> : <SkeletonRows />;
  }
  if (data.blocks.length === 0) {
    return (
      <EmptyState
        icon={UserCheck}
        title="Nobody is blocked"
        message="To block a collector, open their closet in Discover and use its menu."
      />
    );
  }
  return (
    <>
      <Text color="textSecondary">You and these collectors don't see each other's closets.</Text>
      <DividedCard>
        {data.blocks.map((block) => (
          <BlockRow key={block.id} block={block} />
        ))}
      </DividedCard>
    </>
  );
}

export function BlockedCollectorsScreen(): ReactElement {
  return (
    <Screen title="Blocked collectors">
      <BlockList />
    </Screen>
  );
}
