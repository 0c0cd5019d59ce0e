import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@worthrobe/contract';
import { CONFIDENCE_LABELS, getEvidenceLabels } from '@worthrobe/valuation';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, SectionHeader, Stack, Text, Touchable } from '../../components';
import { SPACING } from '../../theme';
import { EvidenceBadges } from '../estimates/EvidenceBadges';
import { describePaid, formatEstimateValue, joinFacts } from '../pieces/piece-text';
import { PieceImage } from '../pieces/PieceImage';
import type { AttentionItem, AttentionReason } from './attention';

interface NextStep {
  label: string;
  routeName: 'PieceForm' | 'PieceDetail' | 'SubmitSource';
}

const SUBMIT_SOURCE: NextStep = { label: 'Submit a source', routeName: 'SubmitSource' };
const IDENTIFY: NextStep = { label: 'Say what it is', routeName: 'PieceDetail' };

const REASONS: Record<AttentionReason, { title: string; effect: string; nextStep: NextStep }> = {
  no_price: {
    title: 'No price paid',
    effect: 'Left out of your totals. Enter 0 for a gift.',
    nextStep: { label: 'Add the price', routeName: 'PieceForm' },
  },
  no_usd_value: {
    title: 'No value in USD',
    effect: 'Left out of your totals until the price is converted.',
    nextStep: { label: 'Add the USD value', routeName: 'PieceForm' },
  },
  no_evidence: {
    title: CONFIDENCE_LABELS.none,
    effect: 'Left out of your totals until a price is found or approved.',
    nextStep: SUBMIT_SOURCE,
  },
  limited: {
    title: CONFIDENCE_LABELS.limited,
    effect: 'In your totals, but resting on few or similar prices.',
    nextStep: SUBMIT_SOURCE,
  },
};

function PieceStep({ piece, reason }: { piece: Piece; reason: AttentionReason }): ReactElement {
  const navigation = useNavigation();
  const nextStep = piece.status === 'pending_identification' ? IDENTIFY : REASONS[reason].nextStep;
  const hasEstimate = (piece.estimate?.valueCents ?? null) !== null;
  const figures = joinFacts([
    hasEstimate ? `Estimate ${formatEstimateValue(piece)}` : null,
    reason === 'no_price' ? null : describePaid(piece),
  ]);
  const spokenParts = [piece.name, figures, ...getEvidenceLabels(piece.estimate), nextStep.label];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(nextStep.routeName, { pieceId: piece.id })}
      style={styles.row}
    >
      <PieceImage piece={piece} size={60} style={styles.image} />
      <Stack fill style={styles.lines}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {piece.name}
        </Text>
        {figures ? (
          <Text variant="footnote" color="textSecondary">
            {figures}
          </Text>
        ) : null}
        {hasEstimate ? <EvidenceBadges estimate={piece.estimate} /> : null}
        <Text variant="footnoteStrong" color="accentText">
          {nextStep.label}
        </Text>
      </Stack>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

export function AttentionRow({ item }: { item: AttentionItem }): ReactElement {
  if (item.type === 'piece') return <PieceStep piece={item.piece} reason={item.reason} />;
  const { title, effect } = REASONS[item.reason];
  return (
    <Stack style={styles.heading}>
      <SectionHeader title={title} count={item.pieceCount} />
      <Text variant="footnote" color="textSecondary">
        {effect}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.gutter, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  image: { alignSelf: 'flex-start' },
  lines: { gap: 3 },
});
