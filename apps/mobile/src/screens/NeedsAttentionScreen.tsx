import { computeClosetTotals, describeValuedCount } from '@worthrobe/valuation';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactElement } from 'react';
import { Card, EmptyState, List, ProgressBar, Screen, Text } from '../components';
import { listAttentionItems } from '../features/closet/attention';
import { AttentionRow } from '../features/closet/AttentionRow';
import { usePieces, useSelectedCloset } from '../sync';

export function NeedsAttentionScreen(): ReactElement {
  const pieces = usePieces(useSelectedCloset()?.id);
  const items = useMemo(() => listAttentionItems(pieces), [pieces]);
  const totals = useMemo(() => computeClosetTotals(pieces), [pieces]);

  return (
    <Screen title="Needs attention" isScrollable={false}>
      <List
        data={items}
        renderItem={({ item }) => <AttentionRow item={item} />}
        keyExtractor={(item) => (item.type === 'piece' ? item.piece.id : item.reason)}
        getItemType={(item) => item.type}
        ListHeaderComponent={
          <Card>
            <Text variant="subheading">{describeValuedCount(totals)}</Text>
            <ProgressBar
              label="Pieces valued"
              progress={totals.valuedCount / Math.max(totals.pieceCount, 1)}
            />
            <Text variant="footnote" color="textSecondary">
              Your totals cover the owned pieces that have both a price paid and an estimate.
            </Text>
          </Card>
        }
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            title="Nothing needs attention"
            message="Every owned piece has a price paid and good evidence."
          />
        }
      />
    </Screen>
  );
}
