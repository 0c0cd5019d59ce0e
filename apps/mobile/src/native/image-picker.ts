import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { ImagePicker, ImagePickerResult } from '../device';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

const RESULT_BY_ERROR_CODE: Record<ErrorCode, ImagePickerResult> = {
  permission: { status: 'permission_denied' },
  camera_unavailable: { status: 'camera_unavailable' },
  others: { status: 'failed' },
};

function convertResponse({ didCancel, errorCode, assets }: ImagePickerResponse): ImagePickerResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return RESULT_BY_ERROR_CODE[errorCode];
  }
  const images = (assets ?? []).flatMap(({ uri, fileSize = 0 }) =>
    uri ? [{ uri, fileSizeBytes: fileSize }] : [],
  );
  // iOS returns no usable asset when it cannot load one, such as an iCloud photo while offline.
  return images.length > 0 ? { status: 'picked', images } : { status: 'failed' };
}

async function takePhoto(): Promise<ImagePickerResult> {
  // On iOS the picker does not check this, and shows a black viewfinder. Android's camera
  // intent needs no permission.
  if (Platform.OS === 'ios') {
    const permissionStatus = await request(PERMISSIONS.IOS.CAMERA);
    if (permissionStatus !== RESULTS.GRANTED) {
      const isUnavailable = permissionStatus === RESULTS.UNAVAILABLE;
      return { status: isUnavailable ? 'camera_unavailable' : 'permission_denied' };
    }
  }
  return convertResponse(
    await launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' }),
  );
}

export const imagePicker: ImagePicker = {
  async pickImages(source, selectionLimit) {
    try {
      return source === 'camera'
        ? await takePhoto()
        : convertResponse(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit }));
    } catch {
      return { status: 'failed' };
    }
  },
};
