import type { AuditAction, AuditEntry } from '@worthrobe/contract';
import { formatDate, toLocalCalendarDate } from '@worthrobe/valuation';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Divider,
  EmptyState,
  List,
  Row,
  Stack,
  Text,
  usePullToRefresh,
} from '../../components';
import { useApiInfiniteQuery } from '../../sync';
import { SPACING, useBreakpoints, type Tone } from '../../theme';
import { getPagingProps } from '../discover/paging-props';
import { ListPlaceholder } from './ListPlaceholder';
import { useUndoDecisions } from './use-decisions';

const ACTION_BADGES: Record<AuditAction, { label: string; tone: Tone }> = {
  approve_source: { label: 'Approved', tone: 'accent' },
  reject_source: { label: 'Rejected', tone: 'danger' },
  undo_decision: { label: 'Undone', tone: 'neutral' },
  hide_closet: { label: 'Closet hidden', tone: 'danger' },
  unhide_closet: { label: 'Closet restored', tone: 'neutral' },
  dismiss_report: { label: 'Report dismissed', tone: 'neutral' },
  grant_role: { label: 'Role granted', tone: 'neutral' },
  revoke_role: { label: 'Role revoked', tone: 'neutral' },
};

function describeAuthor({ action, moderatorName }: AuditEntry): string {
  if (action === 'grant_role' || action === 'revoke_role') return 'Operator';
  return moderatorName ?? 'Deleted account';
}

function AuditRow({ entry, onUndo }: { entry: AuditEntry; onUndo: () => void }): ReactElement {
  const Layout = useBreakpoints().isLargeText ? Stack : Row;
  const date = formatDate(toLocalCalendarDate(new Date(entry.createdAt)));
  return (
    <Layout gap="md" style={styles.row}>
      <Stack gap="xs" style={styles.details}>
        <Row gap="sm" wrap>
          <Badge {...ACTION_BADGES[entry.action]} />
          <Text variant="small" color="textSecondary">
            {describeAuthor(entry)} · {date}
          </Text>
        </Row>
        <Text variant="bodyStrong" numberOfLines={2}>
          {entry.subject ?? 'Since removed'}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {entry.summary}
        </Text>
      </Stack>
      {entry.canUndo ? (
        <Button
          label="Undo"
          accessibilityLabel={`Undo the decision on ${entry.subject}`}
          variant="outline"
          size="small"
          onPress={onUndo}
        />
      ) : null}
    </Layout>
  );
}

export function AuditLog(): ReactElement {
  const log = useApiInfiniteQuery('listAuditEntries', { query: {} }, { staleTime: 0 });
  const refreshProps = usePullToRefresh(log.refetch);
  const undoDecisions = useUndoDecisions();

  if (!log.data) return <ListPlaceholder error={log.error} onRetry={log.refetch} />;
  return (
    <List
      data={log.data.pages.flatMap((page) => page.entries)}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <AuditRow entry={item} onUndo={() => undoDecisions([item.id])} />}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyState
          icon={ScrollText}
          title="No decisions yet"
          message="Every decision is recorded here."
        />
      }
      {...getPagingProps(log)}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, flexShrink: 1 },
  row: { paddingVertical: SPACING.md },
});
