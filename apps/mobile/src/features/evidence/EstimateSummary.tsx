import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@worthrobe/contract';
import { explainEstimate, toLocalCalendarDate } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardSection, DividedCard, ListRow, Row, Stack, Text } from '../../components';
import { useBreakpoints } from '../../theme';
import { EvidenceBadges } from '../estimates/EvidenceBadges';
import { formatEstimateValue } from '../pieces/piece-text';

export function EstimateSummary({ piece }: { piece: Piece }): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useBreakpoints();
  const { estimate } = piece;
  const { summary, caveats, improvement } = explainEstimate(
    estimate,
    toLocalCalendarDate(new Date()),
  );

  return (
    <DividedCard>
      <CardSection>
        <Row gap="sm" justify="space-between" wrap>
          <Stack style={styles.value}>
            <Text variant="caption" numberOfLines={1}>
              Estimate
            </Text>
            <Text variant="title">{formatEstimateValue(piece)}</Text>
          </Stack>
          <EvidenceBadges
            estimate={estimate}
            style={isLargeText ? styles.stackedBadges : styles.badges}
          />
        </Row>
        <Text variant="footnote" color="textSecondary">
          {summary} {improvement}
        </Text>
        {caveats.length > 0 ? (
          <Text variant="footnote" color="warning">
            {caveats.join(' ')}
          </Text>
        ) : null}
      </CardSection>
      {estimate?.identityHint ? (
        <ListRow
          title="Edit details"
          subtitle={estimate.identityHint}
          onPress={() => navigation.navigate('PieceForm', { pieceId: piece.id })}
        />
      ) : null}
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
  stackedBadges: { width: '100%' },
  badges: { flexGrow: 1, flexBasis: 130, justifyContent: 'flex-end' },
});
