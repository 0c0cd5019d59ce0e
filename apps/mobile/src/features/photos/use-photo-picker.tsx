import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, InlineAlert, useSheet } from '../../components';
import { useDevice, type ImageSource, type PickedImage } from '../../device';
import { PhotoLimitsSheet } from './PhotoLimitsSheet';
import { interpretPickerResult, STORAGE_PROBLEM, type PickerProblem } from './picker-problems';

interface PhotoPickerOptions {
  maxCount: number;
  currentCount?: number;
  isForPiece?: boolean;
  /** A rejection is shown as a storage problem. */
  onPicked: (images: PickedImage[]) => void | Promise<void>;
}

export interface PhotoPicker {
  /** Shows the limits, then the system's picker. Without `source`, the user chooses one. */
  openPicker: (source?: ImageSource) => void;
  clearProblems: () => void;
  /** The limits sheet and any problem. Render it where a message belongs. */
  element: ReactElement;
}

/** The only way to the camera and the library, so the limits always come first. */
export function usePhotoPicker(options: PhotoPickerOptions): PhotoPicker {
  const { maxCount, currentCount = 0, isForPiece = false, onPicked } = options;
  const { imagePicker } = useDevice();
  const sheet = useSheet();
  const [requestedSource, setRequestedSource] = useState<ImageSource | null>(null);
  const [problems, setProblems] = useState<PickerProblem[]>([]);

  async function pickImages(source: ImageSource): Promise<void> {
    const result = await imagePicker.pickImages(source, maxCount - currentCount);
    const outcome = interpretPickerResult(result, source, { currentCount, maxCount });
    setProblems(outcome.problems);
    if (outcome.acceptedImages.length === 0) return;
    try {
      await onPicked(outcome.acceptedImages);
    } catch {
      setProblems([...outcome.problems, STORAGE_PROBLEM]);
    }
  }

  return {
    openPicker(source) {
      setRequestedSource(source ?? null);
      sheet.open();
    },
    clearProblems: () => setProblems([]),
    element: (
      <>
        {problems.map(({ title, message, offersSettings }) => (
          <InlineAlert key={message} tone="danger" title={title} message={message}>
            {offersSettings ? (
              <Button
                label="Open settings"
                variant="outline"
                size="small"
                onPress={() => void Linking.openSettings()}
              />
            ) : null}
          </InlineAlert>
        ))}
        <PhotoLimitsSheet
          sheet={sheet}
          source={requestedSource}
          maxCount={maxCount}
          isForPiece={isForPiece}
          onContinue={(source) => void pickImages(source)}
        />
      </>
    ),
  };
}
