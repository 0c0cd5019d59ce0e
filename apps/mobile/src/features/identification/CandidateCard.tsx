import type { Candidate, CandidateReason } from '@worthrobe/contract';
import { CATEGORY_LABELS } from '@worthrobe/valuation';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Icon, OptionCard, Stack, Text } from '../../components';
import { SPACING, useBreakpoints } from '../../theme';
import { joinFacts } from '../pieces/piece-text';
import { PieceImage } from '../pieces/PieceImage';

const REASON_LABELS: Record<CandidateReason, string> = {
  barcode: 'Barcode on label',
  style_code: 'Style code on label',
  same_image: 'Same image',
  label_text: 'Words on label',
  looks_similar: 'Looks similar',
};

export function getCandidatesHeading(candidates: readonly Candidate[]): string {
  return candidates.length === 1 ? 'Is this it?' : 'Is it one of these?';
}

interface CandidateCardProps {
  candidate: Candidate;
  isSelected?: boolean;
  onPress: () => void;
}

export function CandidateCard({
  candidate,
  isSelected,
  onPress,
}: CandidateCardProps): ReactElement {
  const { isNarrow, isLargeText } = useBreakpoints();
  const { name, brand, colorway, category, styleCode, size, reason } = candidate;
  const description = joinFacts([brand, colorway, CATEGORY_LABELS[category]]);
  const identifiers = joinFacts([styleCode, size]);
  const radioIcon = isSelected ? CircleCheck : Circle;

  return (
    <OptionCard
      isSelected={isSelected}
      aria-label={[name, description, identifiers, REASON_LABELS[reason]]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      {isLargeText ? null : <PieceImage piece={candidate} size={isNarrow ? 56 : 76} />}
      <Stack fill gap="xs">
        <Stack>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
          {identifiers ? (
            <Text variant="mono" color="textSecondary">
              {identifiers}
            </Text>
          ) : null}
        </Stack>
        <Badge
          label={REASON_LABELS[reason]}
          tone={reason === 'looks_similar' ? 'neutral' : 'accent'}
        />
      </Stack>
      <Icon
        icon={isSelected === undefined ? ChevronRight : radioIcon}
        size={22}
        color={isSelected ? 'accentText' : 'textSecondary'}
      />
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
