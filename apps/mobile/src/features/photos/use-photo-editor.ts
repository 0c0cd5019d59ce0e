import { LIMITS } from '@worthrobe/contract';
import { useRef } from 'react';
import { useDevice, type PickedImage } from '../../device';
import { useWrites } from '../../sync';
import { usePhotoPicker, type PhotoPicker } from './use-photo-picker';

export interface PhotoEditorOptions {
  photoKeys: readonly string[];
  onChange: (photoKeys: string[]) => void;
}

export interface PhotoEditor {
  photoKeys: readonly string[];
  canAddPhoto: boolean;
  picker: PhotoPicker;
  removePhotos: (photoKeys: readonly string[]) => void;
  movePhoto: (photoKey: string, targetIndex: number) => void;
}

/** Edits a piece's list of photos. A new photo is stored on the phone and queued for upload. */
export function usePhotoEditor({ photoKeys, onChange }: PhotoEditorOptions): PhotoEditor {
  const { fileSystem, generateUuid } = useDevice();
  const writes = useWrites();
  // Only these are discarded on removal: a saved piece still needs its own until the form is saved.
  const addedKeysRef = useRef(new Set<string>());

  async function addImages(images: PickedImage[]): Promise<void> {
    const nextKeys = [...photoKeys];
    try {
      for (const image of images) {
        const path = `photos/${generateUuid()}.jpg`;
        await fileSystem.importFile(image.uri, path);
        const photoKey = await writes.addPhoto({ path });
        addedKeysRef.current.add(photoKey);
        nextKeys.push(photoKey);
      }
    } finally {
      onChange(nextKeys);
    }
  }

  const picker = usePhotoPicker({
    maxCount: LIMITS.maxPhotosPerPiece,
    currentCount: photoKeys.length,
    isForPiece: true,
    onPicked: addImages,
  });

  return {
    photoKeys,
    canAddPhoto: photoKeys.length < LIMITS.maxPhotosPerPiece,
    picker,
    removePhotos(removedKeys) {
      picker.clearProblems();
      onChange(photoKeys.filter((photoKey) => !removedKeys.includes(photoKey)));
      for (const photoKey of removedKeys) {
        if (addedKeysRef.current.delete(photoKey)) void writes.discardPhoto(photoKey);
      }
    },
    movePhoto(photoKey, targetIndex) {
      const nextKeys = photoKeys.filter((otherKey) => otherKey !== photoKey);
      nextKeys.splice(targetIndex, 0, photoKey);
      onChange(nextKeys);
    },
  };
}
