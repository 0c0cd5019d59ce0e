import type { StaticScreenProps } from '@react-navigation/native';
import { computePublicTotals, isListedPublicly, toPublicPiece } from '@worthrobe/valuation';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useMemo, type ReactElement } from 'react';
import { InlineAlert, Screen } from '../components';
import { sortPieces } from '../features/closet/piece-list';
import { PublicClosetView } from '../features/discover/PublicClosetView';
import { useClosets, usePieces, useUser } from '../sync';

export function PrivacyPreviewScreen({
  route,
}: StaticScreenProps<{ closetId: string }>): ReactElement {
  const { closetId } = route.params;
  const { displayName } = useUser();
  const closet = useClosets().find(({ id }) => id === closetId);
  const ownPieces = usePieces(closetId);
  const showPnlPublic = closet?.showPnlPublic ?? false;
  const isVisible = closet?.visibility === 'public' && closet.hiddenReason === null;

  const view = useMemo(() => {
    const listedPieces = sortPieces(ownPieces.filter(isListedPublicly), 'recent');
    return {
      totals: computePublicTotals(listedPieces, showPnlPublic),
      pieces: listedPieces.map((piece) => toPublicPiece(piece, showPnlPublic)),
    };
  }, [ownPieces, showPnlPublic]);

  const notice = (
    <InlineAlert
      tone="accent"
      icon={ScanEye}
      title="Preview"
      message={
        isVisible
          ? 'This is what other collectors see.'
          : 'Nobody else can see this closet now. This is how it looks when public.'
      }
    />
  );
  return (
    <Screen title={displayName} isScrollable={false}>
      <PublicClosetView {...view} notice={notice} />
    </Screen>
  );
}
