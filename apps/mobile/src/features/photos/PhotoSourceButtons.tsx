import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components';
import { useBreakpoints } from '../../theme';
import type { PhotoPicker } from './use-photo-picker';

export function PhotoSourceButtons({ picker }: { picker: PhotoPicker }): ReactElement {
  const { isNarrow } = useBreakpoints();
  return (
    <ButtonRow>
      <Button
        label="Take photo"
        icon={isNarrow ? undefined : Camera}
        onPress={() => picker.openPicker('camera')}
      />
      <Button
        label="From library"
        icon={isNarrow ? undefined : Images}
        onPress={() => picker.openPicker('library')}
      />
    </ButtonRow>
  );
}
