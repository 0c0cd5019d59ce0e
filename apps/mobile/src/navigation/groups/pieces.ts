import { MarkSoldScreen } from '../../screens/MarkSoldScreen';
import { NeedsAttentionScreen } from '../../screens/NeedsAttentionScreen';
import { PieceDetailScreen } from '../../screens/PieceDetailScreen';
import { PieceFormScreen } from '../../screens/PieceFormScreen';

export const pieceScreens = {
  PieceDetail: PieceDetailScreen,
  PieceForm: PieceFormScreen,
  MarkSold: MarkSoldScreen,
  NeedsAttention: NeedsAttentionScreen,
};
