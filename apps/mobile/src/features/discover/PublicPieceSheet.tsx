import type { PublicPiece } from '@worthrobe/contract';
import { CATEGORY_LABELS, explainEstimate, toLocalCalendarDate } from '@worthrobe/valuation';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Row, Sheet, Stack, Text, type SheetController } from '../../components';
import { SPACING, useBreakpoints } from '../../theme';
import { EvidenceBadges } from '../estimates/EvidenceBadges';
import { ProfitText } from '../estimates/ProfitText';
import { formatEstimateValue, joinFacts } from '../pieces/piece-text';
import { PieceImage } from '../pieces/PieceImage';
import { computePublicProfit, describePublicPaid } from './public-piece-text';
import type { WishlistSaver } from './use-wishlist-saver';

/** Leaves the edge of the next photo in view. */
const PHOTO_WIDTH_RATIO = 0.8;
/** The height of the rest of the sheet, so that a short screen still shows the estimate's basis. */
const TEXT_HEIGHT = 390;
const MIN_PHOTO_SIZE = 160;

function PhotoRow({ piece }: { piece: PublicPiece }): ReactElement {
  const { contentWidth } = useBreakpoints();
  const maxSize = Math.max(useWindowDimensions().height - TEXT_HEIGHT, MIN_PHOTO_SIZE);
  const hasSeveralPhotos = piece.photoKeys.length > 1;
  const size = Math.min(contentWidth * (hasSeveralPhotos ? PHOTO_WIDTH_RATIO : 1), maxSize);
  if (!hasSeveralPhotos) {
    return <PieceImage piece={piece} variant="full" size={size} style={styles.singlePhoto} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.photoScroller}
      contentContainerStyle={styles.photos}
    >
      {piece.photoKeys.map((photoKey) => (
        <PieceImage
          key={photoKey}
          piece={{ ...piece, photoKeys: [photoKey] }}
          variant="full"
          size={size}
        />
      ))}
    </ScrollView>
  );
}

function PublicEstimate({ piece }: { piece: PublicPiece }): ReactElement {
  const { summary, caveats } = explainEstimate(piece.estimate, toLocalCalendarDate(new Date()));
  const paid = describePublicPaid(piece);
  const profit = computePublicProfit(piece);
  return (
    <Stack gap="xs">
      <Text variant="caption">Estimate</Text>
      <Row gap="sm" wrap>
        <Text variant="title">{formatEstimateValue(piece)}</Text>
        <EvidenceBadges estimate={piece.estimate} style={styles.badges} />
      </Row>
      {paid ? (
        <Row gap="sm" align="baseline" wrap>
          <Text variant="bodyStrong">{paid}</Text>
          {profit ? <ProfitText profit={profit} unit="usd" /> : null}
          {profit ? <ProfitText profit={profit} unit="percent" /> : null}
        </Row>
      ) : null}
      <Text variant="footnote" color="textSecondary">
        {[summary, ...caveats, profit ? 'Estimated, not realized.' : null]
          .filter(Boolean)
          .join(' ')}
      </Text>
    </Stack>
  );
}

interface PublicPieceSheetProps {
  sheet: SheetController;
  piece: PublicPiece | null;
  saver: WishlistSaver;
}

export function PublicPieceSheet({
  sheet,
  piece,
  saver,
}: PublicPieceSheetProps): ReactElement | null {
  if (piece === null) return null;

  const { brand, model, colorway, styleCode, category } = piece;
  const saveState = saver.getSaveState(piece);
  const isSaved = saveState === 'saved';
  const footer =
    saveState === 'own' ? (
      <Button label="Done" variant="secondary" onPress={sheet.close} />
    ) : (
      <Button
        label={isSaved ? 'Open your saved piece' : 'Save to Wishlist'}
        icon={isSaved ? BookmarkCheck : Bookmark}
        variant={isSaved ? 'secondary' : 'primary'}
        onPress={() => sheet.closeThen(() => saver.saveOrOpenCopy(piece))}
      />
    );
  return (
    <Sheet sheet={sheet} title={piece.name} footer={footer}>
      <Text color="textSecondary">
        {joinFacts([brand, model, colorway, styleCode, CATEGORY_LABELS[category]])}
      </Text>
      <PhotoRow piece={piece} />
      <PublicEstimate piece={piece} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photoScroller: { marginHorizontal: -SPACING.gutter },
  photos: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  singlePhoto: { alignSelf: 'center' },
  badges: { flexShrink: 1 },
});
