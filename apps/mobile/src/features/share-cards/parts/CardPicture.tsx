import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../../device';

import { CategoryIllustration } from '../../pieces/illustrations/CategoryIllustration';
import type { IllustrationSubject } from '../../pieces/illustrations/illustration-colors';
import { IllustrationBackdrop } from '../../pieces/illustrations/IllustrationBackdrop';
import { usePhotoFallback } from '../../photos/use-photo-fallback';
import { useImageLoading } from '../image-loading';

export type PicturedPiece = IllustrationSubject & { id: string; photoKeys: readonly string[] };

interface CardPictureProps {
  piece: PicturedPiece;
  /** An illustration then stands on the card itself, with no backdrop. */
  isFloating?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The full photo; offline, the cached thumbnail; failing both, the category's illustration. */
export function CardPicture({ piece, isFloating = false, style }: CardPictureProps): ReactElement {
  const { ImageView } = useDevice();
  const { source, handleError } = usePhotoFallback(piece.photoKeys[0], 'full');
  const finishLoading = useImageLoading(source?.uri);

  return (
    <View style={[source || !isFloating ? styles.frame : null, style]}>
      {source ? (
        <ImageView
          source={source}
          style={StyleSheet.absoluteFill}
          onLoad={finishLoading}
          onError={handleError}
        />
      ) : (
        <>
          {isFloating ? null : <IllustrationBackdrop piece={piece} />}
          <View style={isFloating ? styles.floatingDrawing : styles.drawing}>
            <CategoryIllustration piece={piece} size="100%" />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  floatingDrawing: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.16 }] },
  drawing: { position: 'absolute', top: '5%', right: '5%', bottom: '5%', left: '5%' },
});
