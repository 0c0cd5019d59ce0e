import type { ReactElement } from 'react';
import { Text, Touchable } from '../../components';
import type { MembershipPlan } from '../../device';
import { createStyles, RADII, SPACING } from '../../theme';

interface PlanOptionProps {
  plan: MembershipPlan;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, onPress }: PlanOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${plan.name}, ${plan.priceLabel} a ${plan.period}`}
      onPress={onPress}
      style={[styles.option, isSelected ? styles.selected : null]}
    >
      <Text variant="caption" color={isSelected ? 'accentText' : 'textSecondary'}>
        {plan.name}
      </Text>
      <Text variant="subheading">
        {plan.priceLabel}
        <Text variant="footnote" color="textSecondary">
          {' '}
          a {plan.period}
        </Text>
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    flexBasis: 130,
    gap: 2,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentSoft },
}));
