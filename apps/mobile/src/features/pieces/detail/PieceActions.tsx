import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components';
import { useWrites } from '../../../sync';
import { useSaveChange } from '../use-save-change';

export function PieceActions({
  piece,
  isWritable,
}: {
  piece: Piece;
  isWritable: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const writes = useWrites();
  const saveChange = useSaveChange();
  const params = { pieceId: piece.id };

  if (piece.list === 'wishlist') {
    const moveToOwned = (): Promise<boolean> =>
      saveChange(writes.updatePiece(piece.id, { list: 'owned' }), { message: 'Moved to Owned.' });
    return <Button label="Move to owned" disabled={!isWritable} onPress={moveToOwned} />;
  }

  const hasFigures = piece.sale === null && (piece.estimate?.valueCents ?? null) !== null;
  return (
    <ButtonRow>
      <Button
        label={piece.sale ? 'Edit sale' : 'Mark sold'}
        variant="secondary"
        disabled={!isWritable}
        onPress={() => navigation.navigate('MarkSold', params)}
      />
      <Button
        label="Share card"
        variant={hasFigures ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('ShareCard', params)}
      />
    </ButtonRow>
  );
}
