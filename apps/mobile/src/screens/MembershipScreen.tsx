import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen, Text } from '../components';
import { MembershipBenefits } from '../features/membership/MembershipBenefits';
import { MembershipHero } from '../features/membership/MembershipHero';
import { Paywall } from '../features/membership/Paywall';
import type { PaywallIntent } from '../features/membership/paywall-text';
import { useUser } from '../sync';

type MembershipScreenProps = StaticScreenProps<{ intent?: PaywallIntent } | undefined>;

export function MembershipScreen({ route }: MembershipScreenProps): ReactElement {
  const navigation = useNavigation();
  const { membership } = useUser();

  function returnToTask(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (membership === 'free') {
    return <Paywall intent={route.params?.intent} onMembershipStarted={returnToTask} />;
  }
  return (
    <Screen title="Membership">
      <MembershipHero title="You're a member" message="All of this is yours to use." />
      <MembershipBenefits />
      <Text variant="footnote" color="textSecondary" align="center">
        If your membership ends, nothing is deleted. Your oldest closet stays as it is, and the
        others become read-only.
      </Text>
    </Screen>
  );
}
