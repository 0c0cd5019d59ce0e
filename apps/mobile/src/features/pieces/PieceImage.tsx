import type { PhotoVariant } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../device';
import { createStyles, RADII } from '../../theme';
import { usePhotoFallback } from '../photos/use-photo-fallback';
import { CategoryIllustration } from './illustrations/CategoryIllustration';
import type { IllustrationSubject } from './illustrations/illustration-colors';
import { IllustrationBackdrop } from './illustrations/IllustrationBackdrop';

interface PieceImageProps {
  piece: IllustrationSubject & { photoKeys?: readonly string[] };
  /** Without it, the image is as wide as its parent. */
  size?: number;
  variant?: PhotoVariant;
  style?: StyleProp<ViewStyle>;
}

/** The first photo, or the category's illustration when there is none or it fails to load. */
export function PieceImage({
  piece,
  size,
  variant = 'thumbnail',
  style,
}: PieceImageProps): ReactElement {
  const styles = useStyles();
  const { ImageView } = useDevice();
  const { source, handleError } = usePhotoFallback(piece.photoKeys?.[0], variant);

  return (
    <View aria-hidden style={[styles.frame, { width: size ?? '100%' }, style]}>
      {source ? (
        <ImageView source={source} style={StyleSheet.absoluteFill} onError={handleError} />
      ) : (
        <>
          <IllustrationBackdrop piece={piece} />
          <View style={styles.drawing}>
            <CategoryIllustration piece={piece} size="100%" />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  drawing: { position: 'absolute', top: '8%', right: '8%', bottom: '8%', left: '8%' },
}));
