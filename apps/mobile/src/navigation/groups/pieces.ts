import { MarkSoldScreen } from '../../screens/MarkSoldScreen';
import { NeedsAttentionScreen } from '../../screens/NeedsAttentionScreen';
import { PhotoViewerScreen } from '../../screens/PhotoViewerScreen';
import { PieceDetailScreen } from '../../screens/PieceDetailScreen';
import { PieceFormScreen } from '../../screens/PieceFormScreen';

export const pieceScreens = {
  PieceDetail: PieceDetailScreen,
  PieceForm: PieceFormScreen,
  PhotoViewer: PhotoViewerScreen,
  MarkSold: MarkSoldScreen,
  NeedsAttention: NeedsAttentionScreen,
};
