import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { DividedCard, Icon, ListRow, Section, useSheet } from '../../components';
import { useUser } from '../../sync';
import { DisplayNameSheet } from '../settings/DisplayNameSheet';

/** What a public closet reveals about its owner. */
export function PublicDetails(): ReactElement {
  const { displayName } = useUser();
  const sheet = useSheet();
  return (
    <Section title="In a public closet" variant="caption">
      <DividedCard>
        <ListRow
          icon={UserRound}
          title="You appear as"
          subtitle={displayName}
          trailing={<Icon icon={Pencil} size={18} color="textSecondary" />}
          onPress={sheet.open}
        />
        <ListRow
          icon={Eye}
          title="Others see"
          subtitle="Each owned piece's name, brand, model, colorway, style code, photos and estimate, and when you added it."
        />
        <ListRow
          icon={EyeOff}
          title="Others never see"
          subtitle="Your e-mail, notes, serial numbers, sizes, purchase dates, links, sources, sold pieces, wishlist, or where a photo was taken."
        />
      </DividedCard>
      <DisplayNameSheet sheet={sheet} />
    </Section>
  );
}
