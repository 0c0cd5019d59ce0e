import type { CardBackground, CardStyle } from '@worthrobe/contract';
import type { ReactElement, Ref } from 'react';
import { PixelRatio, useWindowDimensions, View } from 'react-native';
import { createStyles, RADII, ThemeContext, THEMES, useBreakpoints } from '../../theme';
import { describeCard, type CardContent } from './card-content';
import { BACKGROUND_COLORS } from './card-palette';
import { CARD_PIXEL_SIZE, CARD_SIZE } from './card-size';
import { CARD_STYLES } from './card-styles';
import { ImageLoadingContext } from './image-loading';
import { CardBackdrop, Surface } from './parts';

const ASPECT_RATIO = CARD_SIZE.width / CARD_SIZE.height;
const MIN_PREVIEW_WIDTH = 200;
/** Leaves the controls on the screen beneath the card. */
const MAX_WINDOW_HEIGHT_SHARE = 0.45;

interface CardPreviewProps {
  content: CardContent;
  cardStyle: CardStyle;
  background: CardBackground;
  photoUri: string | undefined;
  captureRef: Ref<View>;
  onLoadingCountChange: (change: number) => void;
}

/**
 * The captured view is exactly as many pixels as the PNG, whatever the screen's density, so the
 * image is never enlarged. The card is scaled to that view, and the view to the preview.
 */
export function CardPreview({
  content,
  cardStyle,
  background,
  photoUri,
  captureRef,
  onLoadingCountChange,
}: CardPreviewProps): ReactElement {
  const styles = useStyles();
  const heightLimitedWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE * ASPECT_RATIO;
  const previewWidth = Math.min(
    useBreakpoints().contentWidth,
    Math.max(MIN_PREVIEW_WIDTH, heightLimitedWidth),
  );
  const captureWidth = CARD_PIXEL_SIZE.width / PixelRatio.get();
  const captureSize = { width: captureWidth, height: captureWidth / ASPECT_RATIO };
  const { Layout } = CARD_STYLES[cardStyle];

  return (
    <View
      accessible
      role="img"
      aria-label={describeCard(content)}
      style={[styles.preview, { width: previewWidth, height: previewWidth / ASPECT_RATIO }]}
    >
      <View
        style={[
          styles.scaled,
          captureSize,
          { transform: [{ scale: previewWidth / captureWidth }] },
        ]}
      >
        <View ref={captureRef} collapsable={false} style={captureSize}>
          <Surface
            ink={BACKGROUND_COLORS[background].ink}
            style={[
              styles.scaled,
              styles.card,
              { transform: [{ scale: captureWidth / CARD_SIZE.width }] },
            ]}
          >
            <ThemeContext value={THEMES.dark}>
              <ImageLoadingContext value={onLoadingCountChange}>
                <CardBackdrop background={background} photoUri={photoUri} />
                <Layout content={content} />
              </ImageLoadingContext>
            </ThemeContext>
          </Surface>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
  },
  scaled: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  card: { ...CARD_SIZE, overflow: 'hidden' },
}));
