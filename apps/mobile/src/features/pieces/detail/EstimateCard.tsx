import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@worthrobe/contract';
import {
  computeEstimatedProfit,
  explainEstimate,
  formatMoney,
  formatRecentDate,
  toLocalCalendarDate,
} from '@worthrobe/valuation';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  CardSection,
  DividedCard,
  ListRow,
  Row,
  StatisticRow,
  Text,
} from '../../../components';
import { useIsOnline, usePieceSources } from '../../../sync';
import { SPACING } from '../../../theme';
import { EvidenceBadges } from '../../estimates/EvidenceBadges';
import { PriceRangeChart } from '../../estimates/PriceRangeChart';
import { EvidenceActions } from '../../evidence/EvidenceActions';
import { RefreshButton } from '../../evidence/RefreshButton';
import { formatEstimateValue } from '../piece-text';
import { getPaidStatistic, getProfitStatistic } from './piece-statistics';

const RESEARCH_MESSAGES = {
  online: 'Any prices that are found appear here.',
  offline: "Prices are looked up once you're back online.",
};

export function EstimateCard({ piece }: { piece: Piece }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const sources = usePieceSources(piece.id).data ?? [];
  const { estimate } = piece;
  const { valueCents = null, lowCents = null, highCents = null } = estimate ?? {};
  const hasRange = lowCents !== null && highCents !== null;
  const isOwned = piece.list === 'owned';
  const profit = computeEstimatedProfit(piece);
  const today = toLocalCalendarDate(new Date());
  const { summary, caveats, improvement } = explainEstimate(estimate, today);
  const explanation = [summary, ...caveats, improvement].filter(Boolean).join(' ');
  const awaitsResearch = estimate === null && piece.status !== 'pending_identification';
  const pendingCount = sources.filter((source) => source.status === 'pending').length;
  const sourceCounts = `${estimate?.exactCount ?? 0} exact · ${estimate?.similarCount ?? 0} similar`;
  const editPiece = (): void => navigation.navigate('PieceForm', { pieceId: piece.id });

  return (
    <DividedCard>
      <StatisticRow
        statistics={[
          ...(isOwned ? [getPaidStatistic(piece)] : []),
          { label: 'Estimate', value: formatEstimateValue(piece) },
          ...(profit ? [getProfitStatistic('Difference', profit)] : []),
        ]}
      />
      <CardSection>
        <Row gap="sm" justify="space-between" wrap>
          {awaitsResearch && isOnline ? (
            <Badge label="Looking for prices" icon={Search} />
          ) : (
            <EvidenceBadges estimate={estimate} style={styles.badges} />
          )}
          {hasRange ? (
            <Text variant="footnote" color="textSecondary">
              Range {formatMoney(lowCents)}–{formatMoney(highCents)}
            </Text>
          ) : null}
        </Row>
        {valueCents === null || !hasRange ? null : (
          <PriceRangeChart
            estimate={{ valueCents, lowCents, highCents }}
            sources={sources}
            paidCents={isOwned ? (piece.paidUsd?.cents ?? null) : null}
          />
        )}
        <Text variant="footnote" color="textSecondary">
          {awaitsResearch ? RESEARCH_MESSAGES[isOnline ? 'online' : 'offline'] : explanation}
        </Text>
        {valueCents === null ? (
          <View style={styles.actions}>
            <EvidenceActions piece={piece} />
          </View>
        ) : null}
      </CardSection>
      {estimate?.identityHint ? (
        <ListRow title="Add details" subtitle={estimate.identityHint} onPress={editPiece} />
      ) : null}
      {isOwned && piece.paidUsd === null ? (
        <ListRow
          title={piece.purchasePriceCents === null ? 'Add the price paid' : 'Add the USD value'}
          subtitle="Until then this piece is not in your totals."
          onPress={editPiece}
        />
      ) : null}
      <ListRow
        title="Sources"
        subtitle={pendingCount > 0 ? `${pendingCount} awaiting review` : undefined}
        value={sourceCounts}
        onPress={() => navigation.navigate('Sources', { pieceId: piece.id })}
      />
      <Row gap="sm" justify="space-between" wrap style={styles.refresh}>
        <Text variant="footnote" color="textSecondary">
          {estimate
            ? `Updated ${formatRecentDate(toLocalCalendarDate(new Date(estimate.computedAt)), today)}`
            : 'Not updated yet'}
        </Text>
        <RefreshButton pieceId={piece.id} />
      </Row>
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  actions: { marginVertical: SPACING.xs },
  badges: { flexShrink: 1 },
  refresh: { paddingLeft: SPACING.lg, padding: SPACING.sm },
});
