import type { Piece, PieceValue } from '@worthrobe/contract';
import { formatDate, formatMoney, MISSING_VALUE } from '@worthrobe/valuation';
import { useMemo, type ReactElement } from 'react';
import { describeError, hasErrorCode, NEEDS_CONNECTION_MESSAGE } from '../../api';
import { Button, Row, Section, Skeleton, Stack, Text } from '../../components';
import { useApiQuery, useIsOnline } from '../../sync';
import { ConfidenceBadge, UnconfirmedBadge } from '../estimates/EvidenceBadges';
import { useSelectedDay } from './chart/use-selected-day';
import { ValueChart } from './chart/ValueChart';
import { createPiecePoint } from './chart-points';
import { describeRecordedPaid } from './describe-paid';
import { HISTORY_QUERY_OPTIONS } from './use-closet-history';

const CHART_HEIGHT = 130;

function PieceValueChart({ values }: { values: PieceValue[] }): ReactElement | null {
  const points = useMemo(() => values.map(createPiecePoint), [values]);
  const selection = useSelectedDay(points);
  const value = values[selection.selectedIndex];
  if (value === undefined) return null;

  const { date, estimateCents, paidCents, isPaidApproximate } = value;
  return (
    <Stack gap="sm">
      <Row gap="sm" wrap>
        <Text variant="subheading">
          {estimateCents === null ? MISSING_VALUE : formatMoney(estimateCents)}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {formatDate(date)}
          {paidCents === null ? '' : ` · ${describeRecordedPaid(paidCents, isPaidApproximate)}`}
        </Text>
      </Row>
      <ValueChart points={points} height={CHART_HEIGHT} {...selection} />
      {estimateCents === null ? null : (
        <Row gap="xs" wrap>
          <ConfidenceBadge confidence={value.confidence} />
          {value.hasUnconfirmedPrice ? <UnconfirmedBadge /> : null}
        </Row>
      )}
    </Stack>
  );
}

export function PieceHistoryChart({ piece }: { piece: Pick<Piece, 'id'> }): ReactElement {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useApiQuery(
    'getPieceHistory',
    { params: { pieceId: piece.id } },
    HISTORY_QUERY_OPTIONS,
  );
  // A piece that was just added is not on the server yet, and has no history either way.
  const values = hasErrorCode(error, 'not_found') ? [] : data?.values;

  function renderContent(): ReactElement {
    if (values !== undefined && values.length > 0) return <PieceValueChart values={values} />;
    if (values !== undefined) {
      return (
        <Text variant="footnote" color="textSecondary">
          No history yet. Once this piece has an estimate, its value is recorded once a day.
        </Text>
      );
    }
    if (!isOnline) {
      return (
        <Text variant="footnote" color="textSecondary">
          {NEEDS_CONNECTION_MESSAGE}. Once it has loaded, this history also works offline.
        </Text>
      );
    }
    if (error === null) return <Skeleton height={CHART_HEIGHT} />;
    return (
      <Row gap="sm">
        <Stack fill>
          <Text variant="footnote" color="textSecondary">
            {describeError(error)}
          </Text>
        </Stack>
        <Button label="Try again" variant="outline" size="small" onPress={() => void refetch()} />
      </Row>
    );
  }

  const legend = values?.some((value) => value.paidCents !== null) ? (
    <Text variant="footnote" color="textSecondary">
      Dashed: paid
    </Text>
  ) : null;
  return (
    <Section title="Value history" variant="caption" trailing={legend}>
      {renderContent()}
    </Section>
  );
}
