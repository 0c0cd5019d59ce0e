import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components';
import { useIsClosetWritable } from '../closet/use-is-closet-writable';
import { FindListingsButton } from './FindListingsButton';

export function EvidenceActions({ piece }: { piece: Piece }): ReactElement {
  const navigation = useNavigation();
  const isWritable = useIsClosetWritable(piece.closetId);
  return (
    <ButtonRow>
      <FindListingsButton piece={piece} />
      <Button
        label="Submit a source"
        disabled={!isWritable}
        onPress={() => navigation.navigate('SubmitSource', { pieceId: piece.id })}
      />
    </ButtonRow>
  );
}
