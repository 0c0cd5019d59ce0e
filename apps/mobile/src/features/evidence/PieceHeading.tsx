import type { ReviewedPiece } from '@worthrobe/contract';
import { CONDITION_LABELS } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { Row, Stack, Text } from '../../components';
import { joinFacts } from '../pieces/piece-text';
import { PieceImage } from '../pieces/PieceImage';

const IMAGE_SIZE = 48;

interface PieceHeadingProps {
  piece: ReviewedPiece;
  /** By default, the details that decide whether a listing matches the piece. */
  details?: string;
}

export function PieceHeading({ piece, details }: PieceHeadingProps): ReactElement {
  const { brand, styleCode, colorway, size, condition } = piece;
  return (
    <Row gap="md">
      <PieceImage piece={piece} size={IMAGE_SIZE} />
      <Stack fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {piece.name}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {details ?? joinFacts([brand, styleCode ?? colorway, size, CONDITION_LABELS[condition]])}
        </Text>
      </Stack>
    </Row>
  );
}
