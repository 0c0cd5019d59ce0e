import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components';
import { FindListingsButton } from './FindListingsButton';

export function EvidenceActions({ piece }: { piece: Piece }): ReactElement {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <FindListingsButton piece={piece} />
      <Button
        label="Submit a source"
        onPress={() => navigation.navigate('SubmitSource', { pieceId: piece.id })}
      />
    </ButtonRow>
  );
}
