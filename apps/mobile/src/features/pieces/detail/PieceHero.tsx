import type { Piece } from '@worthrobe/contract';
import { CONDITION_LABELS, formatDate } from '@worthrobe/valuation';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient, Row, Stack, Text } from '../../../components';
import { createStyles, RADII, SPACING, useBreakpoints, useTheme } from '../../../theme';
import { CategoryIllustration } from '../illustrations/CategoryIllustration';
import { IllustrationBackdrop } from '../illustrations/IllustrationBackdrop';
import { joinFacts, LIST_LABELS } from '../piece-text';
import { PieceImage } from '../PieceImage';

const ILLUSTRATION_SIZE = 260;
const MAX_PHOTO_HEIGHT = 480;
const TITLE_OVERLAP = 52;

function PhotoPager({ piece }: { piece: Piece }): ReactElement {
  const styles = useStyles();
  const width = useBreakpoints().contentWidth + 2 * SPACING.gutter;
  const [pageIndex, setPageIndex] = useState(0);
  const photoCount = piece.photoKeys.length;
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        scrollEventThrottle={50}
      >
        {piece.photoKeys.map((photoKey, index) => (
          <View
            key={photoKey}
            accessible
            role="img"
            aria-label={`Photo ${index + 1} of ${photoCount}`}
            style={styles.page}
          >
            <PieceImage
              piece={{ ...piece, photoKeys: [photoKey] }}
              size={width}
              variant="full"
              style={styles.photo}
            />
          </View>
        ))}
      </ScrollView>
      {photoCount > 1 ? (
        <Row gap="xs" style={styles.dots}>
          {piece.photoKeys.map((photoKey, index) => (
            <View
              key={photoKey}
              style={[styles.dot, index === pageIndex ? styles.currentDot : null]}
            />
          ))}
        </Row>
      ) : null}
    </View>
  );
}

/** An illustration fades into the title. A fade would fog a photo, so a panel covers its edge. */
export function PieceHero({ piece }: { piece: Piece }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasPhotos = piece.photoKeys.length > 0;
  const createStops = (...opacities: number[]): { color: string; opacity: number }[] =>
    opacities.map((opacity) => ({ color: colors.background, opacity }));
  const identifiers = joinFacts([piece.brand, piece.styleCode]);
  const purchase = piece.purchaseDate ? `Bought ${formatDate(piece.purchaseDate)}` : null;

  return (
    <View>
      {hasPhotos ? (
        <View>
          <PhotoPager piece={piece} />
          <Gradient
            stops={createStops(0.7, 0)}
            style={[styles.topFade, { height: insets.top + 24 }]}
          />
        </View>
      ) : (
        <View style={[styles.illustration, { paddingTop: insets.top }]}>
          <IllustrationBackdrop piece={piece} />
          <Gradient stops={createStops(0, 0.6, 1)} style={styles.bottomFade} />
          <View aria-hidden style={piece.category === 'sneakers' ? styles.wideDrawing : null}>
            <CategoryIllustration piece={piece} size={ILLUSTRATION_SIZE} />
          </View>
        </View>
      )}
      <Stack gap="xs" style={[styles.titles, hasPhotos ? styles.titlePanel : null]}>
        {identifiers ? <Text variant="caption">{identifiers}</Text> : null}
        <Text role="heading" variant={piece.name.length > 40 ? 'heading' : 'title'}>
          {piece.name}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {joinFacts([
            piece.size,
            piece.status === 'pending_identification' ? null : CONDITION_LABELS[piece.condition],
            piece.list === 'wishlist' ? LIST_LABELS.wishlist : purchase,
          ])}
        </Text>
      </Stack>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  illustration: { alignItems: 'center', paddingBottom: TITLE_OVERLAP - SPACING.md },
  wideDrawing: { transform: [{ translateY: 8 }, { scale: 1.12 }] },
  page: { maxHeight: MAX_PHOTO_HEIGHT, justifyContent: 'center', overflow: 'hidden' },
  photo: { borderWidth: 0, borderRadius: 0 },
  topFade: { position: 'absolute', top: 0, right: 0, left: 0 },
  bottomFade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: 2 * TITLE_OVERLAP },
  dots: {
    position: 'absolute',
    bottom: TITLE_OVERLAP + SPACING.sm,
    alignSelf: 'center',
    padding: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  currentDot: { backgroundColor: colors.accentText },
  titles: { marginTop: -TITLE_OVERLAP, paddingHorizontal: SPACING.gutter },
  titlePanel: {
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
