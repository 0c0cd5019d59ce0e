import { useNavigation } from '@react-navigation/native';
import type { Closet, ClosetChanges } from '@worthrobe/contract';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { DividedCard, InlineAlert, ListRow, Section, SwitchField } from '../../components';
import { useWrites } from '../../sync';
import { useIsClosetWritable } from '../closet/use-is-closet-writable';
import { useSaveChange } from '../pieces/use-save-change';
import { HiddenClosetNotice } from './HiddenClosetNotice';

function describeVisibility({ visibility, hiddenReason }: Closet): string {
  if (hiddenReason !== null) return 'Hidden by a moderator';
  return visibility === 'public' ? 'Listed in Discover' : 'Only you can see it';
}

export function ClosetPrivacyCard({ closet }: { closet: Closet }): ReactElement {
  const navigation = useNavigation();
  const writes = useWrites();
  const saveChange = useSaveChange();
  const isWritable = useIsClosetWritable(closet.id);
  const isPublic = closet.visibility === 'public';

  function changeCloset(changes: ClosetChanges): void {
    void saveChange(writes.updateCloset(closet.id, changes));
  }

  return (
    <Section title={closet.name}>
      <HiddenClosetNotice closet={closet} />
      {isWritable ? null : (
        <InlineAlert message="Without a membership, this closet can only be made more private." />
      )}
      <DividedCard>
        <SwitchField
          label="Public closet"
          hint={describeVisibility(closet)}
          icon={isPublic ? Globe : Lock}
          value={isPublic}
          disabled={!isWritable && !isPublic}
          onChange={(isOn) => changeCloset({ visibility: isOn ? 'public' : 'private' })}
        />
        <SwitchField
          label="Show P&L publicly"
          hint={
            closet.showPnlPublic
              ? 'A public closet shows what you paid and your gain or loss'
              : 'What you paid stays hidden'
          }
          icon={TrendingUp}
          value={closet.showPnlPublic}
          disabled={!isWritable && !closet.showPnlPublic}
          onChange={(showPnlPublic) => changeCloset({ showPnlPublic })}
        />
        <ListRow
          title="Preview what others see"
          aria-label={`Preview what others see of ${closet.name}`}
          icon={ScanEye}
          onPress={() => navigation.navigate('PrivacyPreview', { closetId: closet.id })}
        />
      </DividedCard>
    </Section>
  );
}
