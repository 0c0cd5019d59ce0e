import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OptionCard, Text } from '../../components';
import type { MembershipPlan } from '../../device';
import { useBreakpoints } from '../../theme';

interface PlanOptionProps {
  plan: MembershipPlan;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, onPress }: PlanOptionProps): ReactElement {
  const { isLargeText } = useBreakpoints();
  return (
    <OptionCard
      isSelected={isSelected}
      aria-label={`${plan.name}, ${plan.priceLabel} a ${plan.period}`}
      onPress={onPress}
      style={[styles.option, isLargeText ? styles.fullWidth : null]}
    >
      <Text variant="caption" color={isSelected ? 'accentText' : 'textSecondary'}>
        {plan.name}
      </Text>
      <Text variant="subheading">
        {plan.priceLabel}
        <Text variant="footnote" color="textSecondary">
          {` a\u00a0${plan.period}`}
        </Text>
      </Text>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexBasis: 130, gap: 2 },
  fullWidth: { flexBasis: '100%' },
});
