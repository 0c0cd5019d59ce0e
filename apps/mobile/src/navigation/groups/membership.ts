import { ClosetFormScreen } from '../../screens/ClosetFormScreen';
import { MembershipScreen } from '../../screens/MembershipScreen';

export const membershipScreens = { Membership: MembershipScreen, ClosetForm: ClosetFormScreen };
