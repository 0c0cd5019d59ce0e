import { CONFIDENCE_LABELS, UNCONFIRMED_PRICE_LABEL, type ListTotals } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { Badge, Row } from '../../components';
import { CONFIDENCE_ICONS } from './EvidenceBadges';

interface WeakEvidenceBadgesProps {
  counts: Pick<ListTotals, 'limitedCount' | 'unconfirmedCount'>;
}

/** How many of a total's pieces rest on weak evidence. Renders nothing when none does. */
export function WeakEvidenceBadges({ counts }: WeakEvidenceBadgesProps): ReactElement | null {
  const { limitedCount, unconfirmedCount } = counts;
  if (limitedCount + unconfirmedCount === 0) return null;
  return (
    <Row gap="xs" wrap>
      {limitedCount > 0 ? (
        <Badge
          label={`${CONFIDENCE_LABELS.limited}: ${limitedCount}`}
          tone="warning"
          icon={CONFIDENCE_ICONS.limited}
        />
      ) : null}
      {unconfirmedCount > 0 ? (
        <Badge label={`${UNCONFIRMED_PRICE_LABEL}: ${unconfirmedCount}`} tone="warning" isDashed />
      ) : null}
    </Row>
  );
}
