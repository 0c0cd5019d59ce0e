import type { Piece } from '@worthrobe/contract';
import { CONDITION_LABELS, formatDate } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack, Text } from '../../../components';
import { SPACING, useBreakpoints, type TextVariant } from '../../../theme';
import { CategoryIllustration } from '../illustrations/CategoryIllustration';
import { IllustrationBackdrop } from '../illustrations/IllustrationBackdrop';
import { joinFacts, LIST_LABELS } from '../piece-text';
import { Fade } from './Fade';
import { HeroPhotos } from './HeroPhotos';

const ILLUSTRATION_SIZES = { regular: 260, short: 168 };
const LONG_NAME_LENGTH = 40;

function HeroIllustration({ piece }: { piece: Piece }): ReactElement {
  const insets = useSafeAreaInsets();
  const { isShort } = useBreakpoints();
  return (
    <View style={[styles.illustration, { paddingTop: insets.top }]}>
      <IllustrationBackdrop piece={piece} />
      <Fade opacities={[0, 0.6, 1]} style={styles.illustrationFade} />
      <View aria-hidden style={piece.category === 'sneakers' ? styles.wideDrawing : null}>
        <CategoryIllustration
          piece={piece}
          size={ILLUSTRATION_SIZES[isShort ? 'short' : 'regular']}
        />
      </View>
    </View>
  );
}

function getNameVariant(name: string, isShort: boolean): TextVariant {
  if (name.length > LONG_NAME_LENGTH) return isShort ? 'subheading' : 'heading';
  return isShort ? 'heading' : 'title';
}

/** The photos or the illustration, which fade into the piece's name. */
export function PieceHero({ piece }: { piece: Piece }): ReactElement {
  const { isShort } = useBreakpoints();
  const identifiers = joinFacts([piece.brand, piece.styleCode]);
  const purchase = piece.purchaseDate ? `Bought ${formatDate(piece.purchaseDate)}` : null;
  const facts = joinFacts([
    piece.size,
    piece.status === 'pending_identification' ? null : CONDITION_LABELS[piece.condition],
    piece.list === 'wishlist' ? LIST_LABELS.wishlist : purchase,
  ]);

  return (
    <View>
      {piece.photoKeys.length > 0 ? (
        <HeroPhotos key={piece.photoKeys.join()} piece={piece} />
      ) : (
        <HeroIllustration piece={piece} />
      )}
      <Stack gap="xs" style={styles.titles}>
        {identifiers ? <Text variant="caption">{identifiers}</Text> : null}
        <Text role="heading" variant={getNameVariant(piece.name, isShort)}>
          {piece.name}
        </Text>
        {facts ? (
          <Text variant="footnote" color="textSecondary">
            {facts}
          </Text>
        ) : null}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', marginBottom: -52, paddingBottom: 40 },
  illustrationFade: { bottom: -1, height: 104 },
  wideDrawing: { transform: [{ translateY: 8 }, { scale: 1.12 }] },
  titles: { paddingHorizontal: SPACING.gutter },
});
