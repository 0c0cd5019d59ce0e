import { CATEGORY_LABELS, formatMoney } from '@worthrobe/valuation';
import { useMemo, type ReactElement } from 'react';
import { CardSection, DividedCard, ProgressBar, Row, Section, Text } from '../../components';
import { usePieces } from '../../sync';
import { ProfitText } from '../estimates/ProfitText';
import { computeCategoryTotals } from './category-totals';
import { EvidenceCounts } from './EvidenceCounts';

/** Uses the current estimates, which can be newer than the latest snapshot. */
export function CategoryBreakdown({ closetId }: { closetId: string }): ReactElement | null {
  const pieces = usePieces(closetId);
  const categories = useMemo(() => computeCategoryTotals(pieces), [pieces]);
  if (categories.length === 0) return null;

  const caption = (
    <Text variant="footnote" color="textSecondary">
      Current estimate vs. paid
    </Text>
  );
  return (
    <Section title="By category" trailing={caption}>
      <DividedCard>
        {categories.map((totals) => (
          <CardSection key={totals.category}>
            <Row gap="sm" justify="space-between" wrap accessible>
              <Text variant="bodyStrong">{CATEGORY_LABELS[totals.category]}</Text>
              <Row gap="sm" align="baseline" wrap>
                <ProfitText profit={totals} unit="percent" />
                <Text variant="figure">{formatMoney(totals.totalEstimateCents)}</Text>
              </Row>
            </Row>
            <ProgressBar progress={totals.share} label="Share of the total estimate" />
            <EvidenceCounts counts={totals} />
          </CardSection>
        ))}
      </DividedCard>
    </Section>
  );
}
