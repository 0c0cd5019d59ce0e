import { LIMITS } from '@worthrobe/contract';
import { formatCount } from '@worthrobe/valuation';
import type { ImagePickerResult, ImageSource, PickedImage } from '../../device';
import { MAX_PHOTO_SIZE_LABEL } from './photo-limits';

export interface PickerProblem {
  message: string;
  title?: string;
  offersSettings?: boolean;
}

interface PickerOutcome {
  acceptedImages: PickedImage[];
  problems: PickerProblem[];
}

interface PhotoCounts {
  currentCount: number;
  maxCount: number;
}

export const STORAGE_PROBLEM: PickerProblem = {
  message: "A photo couldn't be saved on this phone. Free some space and try again.",
};

function describeSkippedPhotos(count: number): string {
  return `${formatCount(count, "photo wasn't", "photos weren't")} added`;
}

/** Some Android pickers ignore the selection limit, and none limits the file size. */
function applyLimits(
  images: PickedImage[],
  { currentCount, maxCount }: PhotoCounts,
): PickerOutcome {
  const validImages = images.filter((image) => image.fileSizeBytes <= LIMITS.maxPhotoSizeBytes);
  const acceptedImages = validImages.slice(0, maxCount - currentCount);
  const problems: PickerProblem[] = [];
  if (validImages.length < images.length) {
    problems.push({
      title: describeSkippedPhotos(images.length - validImages.length),
      message: `A photo can be at most ${MAX_PHOTO_SIZE_LABEL}. Crop it or choose a smaller one.`,
    });
  }
  if (acceptedImages.length < validImages.length) {
    problems.push({
      title: describeSkippedPhotos(validImages.length - acceptedImages.length),
      message: `You can add up to ${formatCount(maxCount, 'photo')}. Remove one to add another.`,
    });
  }
  return { acceptedImages, problems };
}

function describeFailure(status: ImagePickerResult['status'], source: ImageSource): PickerProblem {
  if (status === 'permission_denied') {
    return {
      title: source === 'camera' ? 'Camera access is off' : 'Photo access is off',
      message: "Allow it in your phone's settings, or continue without a photo.",
      offersSettings: true,
    };
  }
  return status === 'camera_unavailable'
    ? { message: "The camera isn't available. Choose a photo from your library instead." }
    : { message: "That photo couldn't be opened. Try again, or choose another." };
}

export function interpretPickerResult(
  result: ImagePickerResult,
  source: ImageSource,
  counts: PhotoCounts,
): PickerOutcome {
  if (result.status === 'picked') return applyLimits(result.images, counts);
  const problems = result.status === 'cancelled' ? [] : [describeFailure(result.status, source)];
  return { acceptedImages: [], problems };
}
