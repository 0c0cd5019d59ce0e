import type { Piece, PieceValue } from '@worthrobe/contract';
import { formatDate, formatMoney, MISSING_VALUE } from '@worthrobe/valuation';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, type ReactElement } from 'react';
import { describeError, hasErrorCode } from '../../api';
import { Button, InlineAlert, Row, Section, Skeleton, Stack, Text } from '../../components';
import { useApiQuery, useIsOnline } from '../../sync';
import { ConfidenceBadge, UnconfirmedBadge } from '../estimates/EvidenceBadges';
import { OfflineNotice } from '../sync-status/OfflineNotice';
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
        <InlineAlert
          icon={ChartLine}
          title="No history yet"
          message="While this piece has an estimate, it is recorded once a day."
        />
      );
    }
    if (!isOnline) {
      return (
        <OfflineNotice message="Open this piece once while online, and its chart stays on this phone." />
      );
    }
    if (error === null) return <Skeleton height={CHART_HEIGHT} />;
    return (
      <InlineAlert title="The chart didn't load" message={describeError(error)}>
        <Button label="Try again" variant="outline" size="small" onPress={() => void refetch()} />
      </InlineAlert>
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
