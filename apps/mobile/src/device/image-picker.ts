export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  /** A temporary file: keep it with `FileSystem.importFile`. */
  uri: string;
  fileSizeBytes: number;
}

export type ImagePickerResult =
  | { status: 'picked'; images: PickedImage[] }
  | { status: 'cancelled' }
  | { status: 'permission_denied' }
  | { status: 'camera_unavailable' }
  | { status: 'failed' };

export interface ImagePicker {
  /** Scales images down to about 2,048 px where the system can. Never rejects. */
  pickImages(source: ImageSource, selectionLimit: number): Promise<ImagePickerResult>;
}
