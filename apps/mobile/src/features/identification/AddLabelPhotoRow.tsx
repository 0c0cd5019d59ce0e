import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { Button, DividedCard, ListRow, Sheet, useSheet } from '../../components';
import type { PhotoEditor } from '../photos/use-photo-editor';
import { LabelLocations } from './LabelLocations';

export function AddLabelPhotoRow({ editor }: { editor: PhotoEditor }): ReactElement {
  const sheet = useSheet();
  const footer = (
    <Button label="Add the photo" onPress={() => sheet.closeThen(editor.picker.openPicker)} />
  );
  return (
    <>
      <DividedCard>
        <ListRow
          icon={ScanBarcode}
          title="Add a photo of the label"
          subtitle={editor.canAddPhoto ? 'See where to find it' : 'Remove a photo to make room'}
          disabled={!editor.canAddPhoto}
          onPress={sheet.open}
        />
      </DividedCard>
      <Sheet sheet={sheet} title="Where to find the label" footer={footer}>
        <LabelLocations />
      </Sheet>
    </>
  );
}
