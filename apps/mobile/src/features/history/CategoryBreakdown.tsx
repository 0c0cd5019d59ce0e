import { CATEGORY_LABELS, describeValuedCount, formatMoney } from '@worthrobe/valuation';
import { useMemo, type ReactElement } from 'react';
import {
  CardSection,
  DividedCard,
  ProgressBar,
  Section,
  SplitRow,
  Stack,
  Text,
} from '../../components';
import { usePieces } from '../../sync';
import { useBreakpoints } from '../../theme';
import { ProfitText } from '../estimates/ProfitText';
import { WeakEvidenceBadges } from '../estimates/WeakEvidenceBadges';
import { computeCategoryTotals } from './category-totals';

/** Uses the current estimates, which can be newer than the latest snapshot. */
export function CategoryBreakdown({ closetId }: { closetId: string }): ReactElement | null {
  const { isLargeText } = useBreakpoints();
  const pieces = usePieces(closetId);
  const categories = useMemo(() => computeCategoryTotals(pieces), [pieces]);
  if (categories.length === 0) return null;

  const caption = (
    <Text variant="footnote" color="textSecondary">
      Current estimates
    </Text>
  );
  return (
    <Section title="By category" trailing={caption}>
      <DividedCard>
        {categories.map((totals) => (
          <CardSection key={totals.category}>
            <SplitRow
              start={
                <Stack accessible>
                  <Text variant="bodyStrong">{CATEGORY_LABELS[totals.category]}</Text>
                  <Text variant="footnote" color="textSecondary">
                    {describeValuedCount(totals)}
                  </Text>
                </Stack>
              }
            >
              <Stack accessible align={isLargeText ? 'flex-start' : 'flex-end'}>
                <Text variant="figure">{formatMoney(totals.totalEstimateCents)}</Text>
                <ProfitText profit={totals} unit="percent" />
              </Stack>
            </SplitRow>
            <ProgressBar progress={totals.share} label="Share of the total estimate" />
            <WeakEvidenceBadges counts={totals} />
          </CardSection>
        ))}
      </DividedCard>
    </Section>
  );
}
