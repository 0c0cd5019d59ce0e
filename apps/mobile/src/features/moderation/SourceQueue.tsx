import { formatCount } from '@worthrobe/valuation';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  InlineAlert,
  List,
  ReasonSheet,
  Stack,
  usePullToRefresh,
  useSheet,
} from '../../components';
import { useApiQuery } from '../../sync';
import { SPACING } from '../../theme';
import { EditReviewSheet } from './EditReviewSheet';
import { ListPlaceholder } from './ListPlaceholder';
import {
  agreesWithPage,
  createApprovals,
  createReview,
  getReviewKey,
  type Review,
  type ReviewDraft,
} from './review-drafts';
import { ReviewGroup } from './ReviewGroup';
import type { ReviewActions } from './ReviewRow';
import { useDecisions } from './use-decisions';

const REJECTION_REASONS = [
  'A different product',
  'Not a listing',
  'Price not on the page',
  'The link is dead',
  'Looks like a replica',
];

export function SourceQueue(): ReactElement {
  const queue = useApiQuery('listPendingSources', {}, { staleTime: 0 });
  const refreshProps = usePullToRefresh(queue.refetch);
  const { decidedKeys, sendDecisions } = useDecisions();
  const [drafts, setDrafts] = useState<Record<string, ReviewDraft>>({});
  const [selected, setSelected] = useState<Review | null>(null);
  const editSheet = useSheet();
  const rejectSheet = useSheet();

  if (!queue.data) return <ListPlaceholder error={queue.error} onRetry={queue.refetch} />;

  const groups = queue.data.groups
    .map(({ productKey, sources }) => ({
      productKey,
      reviews: sources
        .filter((source) => !decidedKeys.includes(getReviewKey(source)))
        .map((source) => createReview(source, drafts[getReviewKey(source)])),
    }))
    .filter(({ reviews }) => reviews.length > 0);
  const agreeingReviews = groups.flatMap(({ reviews }) => reviews.filter(agreesWithPage));

  const actions: ReviewActions = {
    onChange: ({ source }, changes) => {
      const key = getReviewKey(source);
      setDrafts((current) => ({ ...current, [key]: { ...current[key], ...changes } }));
    },
    onEdit: (review) => {
      setSelected(review);
      editSheet.open();
    },
    onReject: (review) => {
      setSelected(review);
      rejectSheet.open();
    },
    onApprove: (reviews) => sendDecisions(createApprovals(reviews)),
  };

  const batchOffer =
    groups.length > 1 && agreeingReviews.length > 1 ? (
      <Stack style={styles.batchOffer}>
        <InlineAlert
          tone="accent"
          icon={CheckCheck}
          message={`${formatCount(agreeingReviews.length, 'source')} agree with their page on product, price and type.`}
        >
          <Button
            label={`Approve these ${agreeingReviews.length}`}
            size="small"
            onPress={() => actions.onApprove(agreeingReviews)}
          />
        </InlineAlert>
      </Stack>
    ) : null;
  const listedCount = queue.data.groups.flatMap(({ sources }) => sources).length;

  return (
    <>
      <List
        data={groups}
        keyExtractor={({ productKey }) => productKey}
        renderItem={({ item }) => <ReviewGroup reviews={item.reviews} actions={actions} />}
        ListHeaderComponent={batchOffer}
        ListEmptyComponent={
          queue.data.pendingCount > listedCount ? (
            <ListPlaceholder error={queue.error} onRetry={queue.refetch} />
          ) : (
            <EmptyState
              icon={CheckCheck}
              title="No sources to review"
              message="New submissions appear here."
            />
          )
        }
        {...refreshProps}
      />
      {selected ? (
        <Stack key={getReviewKey(selected.source)}>
          <EditReviewSheet
            sheet={editSheet}
            review={selected}
            onSave={(changes) => actions.onChange(selected, changes)}
          />
          <ReasonSheet
            sheet={rejectSheet}
            title="Why reject it?"
            commonReasons={REJECTION_REASONS}
            hint="The submitter sees this."
            confirmLabel="Reject source"
            onConfirm={(reason) => {
              rejectSheet.close();
              const { id: sourceId, revision } = selected.source;
              sendDecisions([{ action: 'reject', sourceId, revision, reason }]);
            }}
          />
        </Stack>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  batchOffer: { marginTop: SPACING.lg },
});
