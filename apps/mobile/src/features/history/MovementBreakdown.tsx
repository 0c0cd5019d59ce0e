import type { ValueMovement } from '@worthrobe/contract';
import { formatCount, formatDate, formatSignedMoney } from '@worthrobe/valuation';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { DividedCard, ListRow, Section, Text } from '../../components';
import type { ColorName } from '../../theme';
import { getProfitColor } from '../estimates/ProfitText';

function renderAmount(cents: number, color: ColorName = 'text'): ReactElement {
  return (
    <Text variant="figure" color={cents === 0 ? 'textSecondary' : color}>
      {formatSignedMoney(cents)}
    </Text>
  );
}

function describePieces(pieceCount: number, suffix = ''): string {
  return pieceCount === 0 ? 'None' : `${formatCount(pieceCount, 'piece')}${suffix}`;
}

/** Only market moves take the color of a gain or loss. */
export function MovementBreakdown({ movement }: { movement: ValueMovement }): ReactElement {
  const { market, added, removed, startDate, endDate } = movement;
  return (
    <Section title="What moved it">
      <DividedCard>
        <ListRow
          icon={market.cents < 0 ? TrendingDown : TrendingUp}
          title="Market moves"
          subtitle={describePieces(market.pieceCount, ' re-priced')}
          figure={renderAmount(market.cents, getProfitColor(market.cents))}
        />
        <ListRow
          icon={Plus}
          title="Added or first valued"
          subtitle={describePieces(added.pieceCount, '; not a gain')}
          figure={renderAmount(added.cents)}
        />
        <ListRow
          icon={Tag}
          title="Sold or removed"
          subtitle={describePieces(removed.pieceCount)}
          figure={renderAmount(removed.cents)}
        />
        <ListRow
          title="Change in the total"
          subtitle={`${formatDate(startDate)} to ${formatDate(endDate)}`}
          figure={renderAmount(market.cents + added.cents + removed.cents)}
        />
      </DividedCard>
    </Section>
  );
}
