import type { Closet } from '@worthrobe/contract';
import { formatCount } from '@worthrobe/valuation';
import Check from 'lucide-react-native/icons/check';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { Icon, IconTile, ListRow } from '../../components';
import { usePieces } from '../../sync';
import { useIsClosetWritable } from '../closet/use-is-closet-writable';
import { PieceImage } from '../pieces/PieceImage';

const COVER_SIZE = 44;

interface ClosetOptionProps {
  closet: Closet;
  isSelected: boolean;
  onPress: () => void;
}

export function ClosetOption({ closet, isSelected, onPress }: ClosetOptionProps): ReactElement {
  const ownedPieces = usePieces(closet.id).filter((piece) => piece.list === 'owned');
  const isWritable = useIsClosetWritable(closet.id);
  const [coverPiece] = ownedPieces;
  const facts = [
    formatCount(ownedPieces.length, 'piece'),
    closet.visibility === 'public' ? 'Public' : 'Private',
    ...(isWritable ? [] : ['Read-only']),
  ];
  return (
    <ListRow
      isFlush
      role="radio"
      aria-checked={isSelected}
      title={closet.name}
      subtitle={facts.join(' · ')}
      leading={
        coverPiece ? (
          <PieceImage piece={coverPiece} size={COVER_SIZE} />
        ) : (
          <IconTile icon={Shirt} tone="neutral" size={COVER_SIZE} />
        )
      }
      trailing={isSelected ? <Icon icon={Check} color="accentText" /> : null}
      onPress={onPress}
    />
  );
}
