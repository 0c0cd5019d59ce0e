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
          hint={isPublic ? 'Other collectors can browse it' : 'Only you can see it'}
          icon={isPublic ? Globe : Lock}
          value={isPublic}
          disabled={!isWritable && !isPublic}
          onChange={(isOn) => changeCloset({ visibility: isOn ? 'public' : 'private' })}
        />
        <SwitchField
          label="Show P&L publicly"
          hint={
            closet.showPnlPublic ? 'Shows what you paid while public' : 'What you paid stays hidden'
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
