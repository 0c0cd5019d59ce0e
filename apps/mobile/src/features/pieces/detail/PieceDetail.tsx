import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@worthrobe/contract';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  IconButton,
  InlineAlert,
  MAX_HEADER_FONT_SCALE,
  ScreenFooter,
  ScreenFrame,
  ScreenHeader,
  Stack,
  Text,
} from '../../../components';
import { useIsOnline, useIsPiecePending } from '../../../sync';
import { createStyles, SPACING, useBreakpoints } from '../../../theme';
import { ReadOnlyNotice } from '../../closet/ReadOnlyNotice';
import { useIsClosetWritable } from '../../closet/use-is-closet-writable';
import { PieceHistoryChart } from '../../history/PieceHistoryChart';
import { PieceSuggestions } from '../../identification/PieceSuggestions';
import { SaleCard } from '../../sales/SaleCard';
import { EstimateCard } from './EstimateCard';
import { PieceActions } from './PieceActions';
import { PieceFacts } from './PieceFacts';
import { PieceHero } from './PieceHero';
import { PieceMenu } from './PieceMenu';

/** From this offset the title is about to pass under the header's buttons. */
const SOLID_HEADER_OFFSETS = { regular: 160, short: 80 };

export function PieceDetail({ piece }: { piece: Piece }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const solidHeaderOffset = SOLID_HEADER_OFFSETS[useBreakpoints().isShort ? 'short' : 'regular'];
  const isWritable = useIsClosetWritable(piece.closetId);
  const isPending = useIsPiecePending(piece.id);
  const isOnline = useIsOnline();
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  // A move to another list replaces the figures at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [piece.list]);

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() => navigation.navigate('PieceForm', { pieceId: piece.id })}
      />
      <PieceMenu piece={piece} />
    </>
  );
  const compactTitle = (
    <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
      {piece.name}
    </Text>
  );

  return (
    <ScreenFrame>
      <View
        style={[
          styles.header,
          isHeaderSolid ? styles.solidHeader : null,
          { paddingTop: insets.top },
        ]}
      >
        <ScreenHeader
          title={isHeaderSolid ? compactTitle : null}
          actions={isWritable ? actions : null}
        />
      </View>
      <ScrollView
        ref={scrollRef}
        onScroll={(event) =>
          setIsHeaderSolid(event.nativeEvent.contentOffset.y > solidHeaderOffset)
        }
        scrollEventThrottle={32}
      >
        <PieceHero piece={piece} />
        <Stack gap="lg" style={styles.content}>
          <ReadOnlyNotice closetId={piece.closetId} />
          {isPending && !isOnline ? (
            <InlineAlert icon={CloudUpload} message="Saved on this phone. It syncs later." />
          ) : null}
          <PieceSuggestions piece={piece} />
          {piece.sale ? (
            <SaleCard piece={piece} sale={piece.sale} />
          ) : (
            <>
              <EstimateCard piece={piece} />
              <PieceHistoryChart piece={piece} />
            </>
          )}
          <PieceFacts piece={piece} />
          {piece.sale ? null : (
            <Text variant="footnote" color="textSecondary">
              An estimate is not realized profit, an appraisal or a guaranteed resale price.
            </Text>
          )}
        </Stack>
      </ScrollView>
      <ScreenFooter>
        <PieceActions piece={piece} isWritable={isWritable} />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  solidHeader: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { padding: SPACING.gutter, paddingTop: SPACING.lg },
}));
