import { formatCount } from '@worthrobe/valuation';
import Images from 'lucide-react-native/icons/images';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Button, ButtonRow, ListRow, Sheet, Stack, type SheetController } from '../../components';
import type { ImageSource } from '../../device';
import { MAX_PHOTO_SIZE_LABEL } from './photo-limits';

const OPEN_LABELS: Record<ImageSource, string> = { camera: 'Open camera', library: 'Open library' };

interface PhotoLimitsSheetProps {
  sheet: SheetController;
  /** Null offers both sources. */
  source: ImageSource | null;
  maxCount: number;
  /** Adds the tips that apply to photos of a piece. */
  isForPiece: boolean;
  /** Called after the sheet is dismissed. */
  onContinue: (source: ImageSource) => void;
}

export function PhotoLimitsSheet(props: PhotoLimitsSheetProps): ReactElement {
  const { sheet, source, maxCount, isForPiece, onContinue } = props;
  const primarySource = source ?? 'library';
  const continueWith = (chosenSource: ImageSource): void =>
    sheet.closeThen(() => onContinue(chosenSource));

  const footer = (
    <ButtonRow>
      {source === null ? (
        <Button
          label={OPEN_LABELS.camera}
          variant="secondary"
          onPress={() => continueWith('camera')}
        />
      ) : (
        <Button label="Cancel" variant="secondary" onPress={sheet.close} />
      )}
      <Button label={OPEN_LABELS[primarySource]} onPress={() => continueWith(primarySource)} />
    </ButtonRow>
  );

  return (
    <Sheet sheet={sheet} title="Before you add photos" footer={footer}>
      <Stack>
        <ListRow
          isFlush
          icon={Images}
          title={`Up to ${formatCount(maxCount, 'photo')}`}
          subtitle={`JPEG or HEIC, max ${MAX_PHOTO_SIZE_LABEL} each`}
        />
        {isForPiece ? (
          <>
            <ListRow
              isFlush
              icon={ScanBarcode}
              title="Include the label"
              subtitle="A box label, tag or dial identifies it best. A screenshot of a listing works too."
            />
            <ListRow
              isFlush
              icon={ShieldCheck}
              title="Location is removed"
              subtitle="Your closet is private until you share it"
            />
          </>
        ) : null}
      </Stack>
    </Sheet>
  );
}
