import type { ReactElement } from 'react';
import { describeError, hasErrorCode } from '../../api';
import { Button, InlineAlert } from '../../components';
import { usePhotoUploads, useWrites } from '../../sync';
import type { PhotoEditor } from './use-photo-editor';

interface UploadFailureAlertProps {
  editor: PhotoEditor;
  photoKey: string;
}

export function UploadFailureAlert({ editor, photoKey }: UploadFailureAlertProps): ReactElement {
  const writes = useWrites();
  const { error } = usePhotoUploads([photoKey]);
  const photoName = `photo ${editor.photoKeys.indexOf(photoKey) + 1}`;
  const isFileUnusable = hasErrorCode(
    error,
    'unsupported_image',
    'corrupt_image',
    'photo_too_large',
    'photo_resolution_too_high',
    'missing_file',
  );

  return (
    <InlineAlert
      tone="danger"
      title={`Couldn't upload ${photoName}`}
      message={describeError(error)}
    >
      {isFileUnusable ? null : (
        <Button
          label="Try again"
          accessibilityLabel={`Try again with ${photoName}`}
          variant="outline"
          size="small"
          onPress={() => void writes.retryChanges(photoKey)}
        />
      )}
      <Button
        label="Remove"
        accessibilityLabel={`Remove ${photoName}`}
        variant="outline"
        size="small"
        onPress={() => editor.removePhotos([photoKey])}
      />
    </InlineAlert>
  );
}
