import type { DecisionResult, SourceDecision } from '@worthrobe/contract';
import { formatCount } from '@worthrobe/valuation';
import { useState } from 'react';
import { describeError } from '../../api';
import { useApiMutation, useShowToast } from '../../sync';
import { getReviewKey } from './review-drafts';

// A moderator can decide on their own sources, so each call also syncs.
const MUTATION_OPTIONS = {
  syncs: true,
  timeoutMs: 30_000,
  invalidates: ['listPendingSources' as const, 'listAuditEntries' as const],
};

const SKIP_MESSAGES: Record<Exclude<DecisionResult['outcome'], 'decided'>, string> = {
  already_decided: 'Another moderator has already decided this.',
  edited: 'This source changed in the meantime. Check it again.',
  withdrawn: 'This source was withdrawn.',
};

function describeResults(results: readonly DecisionResult[], pastVerb: string): string {
  const skipReasons = results.flatMap(({ outcome }) =>
    outcome === 'decided' ? [] : SKIP_MESSAGES[outcome],
  );
  if (results.length === 1 && skipReasons[0]) return skipReasons[0];
  const decided = `${formatCount(results.length - skipReasons.length, 'source')} ${pastVerb}.`;
  return skipReasons.length === 0
    ? decided
    : `${decided} ${skipReasons.length} changed in the meantime.`;
}

export function useUndoDecisions(): (auditEntryIds: string[]) => void {
  const showToast = useShowToast();
  const undo = useApiMutation('undoDecisions', {
    ...MUTATION_OPTIONS,
    onSuccess: ({ undoneCount }) =>
      showToast({
        message:
          undoneCount === 0
            ? "That can't be undone: the source has changed since."
            : `${formatCount(undoneCount, 'source is', 'sources are')} back in the queue.`,
      }),
    onError: (error) => showToast({ message: describeError(error), tone: 'error' }),
  });
  return (auditEntryIds) => undo.mutate({ body: { auditEntryIds } });
}

interface Decisions {
  /** Review keys. A source leaves the queue at once, and returns if its request fails. */
  decidedKeys: readonly string[];
  sendDecisions: (decisions: SourceDecision[]) => void;
}

export function useDecisions(): Decisions {
  const showToast = useShowToast();
  const undoDecisions = useUndoDecisions();
  const [decidedKeys, setDecidedKeys] = useState<readonly string[]>([]);
  const listKeys = (decisions: readonly SourceDecision[]): string[] =>
    decisions.map(({ sourceId, revision }) => getReviewKey({ id: sourceId, revision }));

  const decide = useApiMutation('decideSources', {
    ...MUTATION_OPTIONS,
    onSuccess: ({ results }, { body }) => {
      const entryIds = results.flatMap((result) => result.auditEntryId ?? []);
      const isApproval = body.decisions[0]?.action === 'approve';
      showToast({
        message: describeResults(results, isApproval ? 'approved' : 'rejected'),
        action:
          entryIds.length > 0
            ? { label: 'Undo', onPress: () => undoDecisions(entryIds) }
            : undefined,
      });
    },
    onError: (error, { body }) => {
      const failedKeys = listKeys(body.decisions);
      setDecidedKeys((keys) => keys.filter((key) => !failedKeys.includes(key)));
      showToast({ message: describeError(error), tone: 'error' });
    },
  });

  return {
    decidedKeys,
    sendDecisions: (decisions) => {
      setDecidedKeys((keys) => [...keys, ...listKeys(decisions)]);
      decide.mutate({ body: { decisions } });
    },
  };
}
