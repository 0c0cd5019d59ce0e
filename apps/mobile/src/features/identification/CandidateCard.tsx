import type { Candidate, CandidateReason } from '@worthrobe/contract';
import { CATEGORY_LABELS } from '@worthrobe/valuation';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Badge, Icon, Stack, Text, Touchable } from '../../components';
import { createStyles, RADII, SPACING, useBreakpoints } from '../../theme';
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
  /** Set when the card is one option of a single choice; without it the card is a button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function CandidateCard({
  candidate,
  isSelected,
  onPress,
}: CandidateCardProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useBreakpoints();
  const { name, brand, colorway, category, styleCode, size, reason } = candidate;
  const description = [brand, colorway, CATEGORY_LABELS[category]].filter(Boolean).join(' · ');
  const identifiers = [styleCode, size].filter(Boolean).join(' · ');
  const radioIcon = isSelected ? CircleCheck : Circle;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={[name, description, identifiers, REASON_LABELS[reason]]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.card, isSelected ? styles.selected : null]}
    >
      <PieceImage piece={candidate} size={isNarrow ? 56 : 76} />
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
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentSoft },
}));
