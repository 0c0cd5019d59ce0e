import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { DividedCard, ListRow, Screen, Section } from '../components';
import { DeleteAccountRow } from '../features/account-deletion/DeleteAccountRow';
import { AppearanceControl } from '../features/settings/AppearanceControl';
import { ProfileCard } from '../features/settings/ProfileCard';
import { SignOutRow } from '../features/settings/SignOutRow';
import { useUser } from '../sync';

export function SettingsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { role, membership } = useUser();
  return (
    <Screen title="Settings" isTab>
      <ProfileCard />
      {role === 'moderator' ? (
        <DividedCard>
          <ListRow
            title="Moderation"
            subtitle="Submitted sources and reported closets"
            icon={ShieldCheck}
            onPress={() => navigate('Moderation')}
          />
        </DividedCard>
      ) : null}
      <Section title="Appearance" variant="caption">
        <AppearanceControl />
      </Section>
      <Section title="Collection" variant="caption">
        <DividedCard>
          <ListRow
            title="Membership"
            value={membership === 'member' ? 'Member' : 'Free'}
            icon={Crown}
            onPress={() => navigate('Membership')}
          />
          <ListRow
            title="Bulk import"
            icon={FileSpreadsheet}
            onPress={() => navigate('BulkImport')}
          />
          <ListRow title="Export" icon={Download} onPress={() => navigate('Export')} />
        </DividedCard>
      </Section>
      <Section title="Privacy and help" variant="caption">
        <DividedCard>
          <ListRow title="Privacy" icon={Eye} onPress={() => navigate('Privacy')} />
          <ListRow
            title="Blocked collectors"
            icon={UserX}
            onPress={() => navigate('BlockedCollectors')}
          />
          <ListRow title="Help" icon={LifeBuoy} onPress={() => navigate('Help')} />
        </DividedCard>
      </Section>
      <Section title="Account" variant="caption">
        <DividedCard>
          <SignOutRow />
          <DeleteAccountRow />
        </DividedCard>
      </Section>
    </Screen>
  );
}
