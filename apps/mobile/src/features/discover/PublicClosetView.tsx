import type { PublicPiece, PublicTotals } from '@worthrobe/contract';
import { CATEGORY_LABELS } from '@worthrobe/valuation';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState, SectionHeader, useSheet } from '../../components';
import { PieceGrid, type GridListProps } from './PieceGrid';
import { PublicPieceCard } from './PublicPieceCard';
import { PublicPieceSheet } from './PublicPieceSheet';
import { PublicSummary } from './PublicSummary';
import { useWishlistSaver } from './use-wishlist-saver';

interface PublicClosetViewProps extends GridListProps {
  totals: PublicTotals;
  pieces: readonly PublicPiece[];
  notice?: ReactNode;
}

/** A closet as other collectors see it; its owner's preview is the same view. */
export function PublicClosetView({
  totals,
  pieces,
  notice,
  ...listProps
}: PublicClosetViewProps): ReactElement {
  const saver = useWishlistSaver();
  const sheet = useSheet();
  const [selectedPiece, setSelectedPiece] = useState<PublicPiece | null>(null);

  function openPiece(piece: PublicPiece): void {
    setSelectedPiece(piece);
    sheet.open();
  }

  const overview = (
    <>
      <PublicSummary totals={totals} />
      <SectionHeader title="Pieces" count={totals.pieceCount} />
    </>
  );
  return (
    <>
      <PieceGrid
        pieces={pieces}
        header={
          <>
            {notice}
            {pieces.length > 0 ? overview : null}
          </>
        }
        placeholder={
          <EmptyState
            icon={Shirt}
            title="Nothing on show yet"
            message="Owned pieces appear here. Sold pieces and the wishlist never do."
          />
        }
        renderCard={(piece) => (
          <PublicPieceCard
            piece={piece}
            subtitle={piece.brand || CATEGORY_LABELS[piece.category]}
            saver={saver}
            onPress={() => openPiece(piece)}
          />
        )}
        {...listProps}
      />
      <PublicPieceSheet sheet={sheet} piece={selectedPiece} saver={saver} />
    </>
  );
}
