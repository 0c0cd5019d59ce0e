import type { Closet } from '@worthrobe/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { InlineAlert } from '../../components';

export function HiddenClosetNotice({ closet }: { closet: Closet }): ReactElement | null {
  if (closet.hiddenReason === null) return null;
  return (
    <InlineAlert
      tone="accent"
      icon={EyeOff}
      title="A moderator hid this closet"
      message={`Reason: ${closet.hiddenReason}\nOnly you can see it, whatever its privacy setting.`}
    />
  );
}
