import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, Stack } from '../../components';
import { useDevice } from '../../device';
import { SPACING } from '../../theme';
import { usePhotoFallback } from './use-photo-fallback';

interface UncroppedPhotoProps {
  photoKey: string;
  /** The name that screen readers announce. */
  label: string;
}

export function UncroppedPhoto({ photoKey, label }: UncroppedPhotoProps): ReactElement {
  const { ImageView } = useDevice();
  const { source, handleError } = usePhotoFallback(photoKey, 'full');
  return source ? (
    <ImageView
      source={source}
      contentFit="contain"
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      onError={handleError}
    />
  ) : (
    <Stack fill style={styles.failure}>
      <EmptyState
        icon={ImageOff}
        title="This photo didn't load"
        message="Check your connection, then open it again."
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: SPACING.gutter } });
