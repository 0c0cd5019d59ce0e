import { useNavigation } from '@react-navigation/native';
import {
  cardStyleSchema,
  isMemberOnlyCard,
  type CardBackground,
  type CardStyle,
  type Closet,
  type Piece,
  type ShareCard,
} from '@worthrobe/contract';
import { toLocalCalendarDate } from '@worthrobe/valuation';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NEEDS_CONNECTION_MESSAGE } from '../../api';
import {
  Button,
  Row,
  Screen,
  SectionHeader,
  SegmentedControl,
  Stack,
  Text,
} from '../../components';
import { useIsOnline, usePieces, useUser } from '../../sync';
import { useBreakpoints } from '../../theme';
import { usePhotoPicker } from '../photos/use-photo-picker';
import { BackgroundPicker } from './BackgroundPicker';
import { createClosetContent, createPieceContent } from './card-content';
import { CardPreview } from './CardPreview';
import { StylePicker } from './StylePicker';
import { useCardSharing } from './use-card-sharing';

const SCOPE_OPTIONS = [
  { value: 'piece', label: 'This piece' },
  { value: 'closet', label: 'Whole closet' },
] as const;

const NARROW_SCOPE_OPTIONS = [
  { value: 'piece', label: 'Piece', accessibilityLabel: 'This piece' },
  { value: 'closet', label: 'Closet', accessibilityLabel: 'Whole closet' },
] as const;

const UNIT_OPTIONS = [
  { value: 'usd', label: '$', accessibilityLabel: 'Dollars' },
  { value: 'pct', label: '%', accessibilityLabel: 'Percent' },
] as const;

interface CardBuilderProps {
  closet: Closet;
  /** Without it, the card can only show the whole closet. */
  piece: Piece | undefined;
}

export function CardBuilder({ closet, piece }: CardBuilderProps): ReactElement {
  const navigation = useNavigation();
  const { isNarrow } = useBreakpoints();
  const isMember = useUser().membership === 'member';
  const isOnline = useIsOnline();
  const pieces = usePieces(closet.id);
  const [scope, setScope] = useState<ShareCard['scope']>(piece ? 'piece' : 'closet');
  const [unit, setUnit] = useState<ShareCard['unit']>('usd');
  const [style, setStyle] = useState<CardStyle>('spotlight');
  const [background, setBackground] = useState<CardBackground>('violet');
  const [photoUri, setPhotoUri] = useState<string>();

  const shownPiece = scope === 'piece' ? piece : undefined;
  const content = useMemo(() => {
    const today = toLocalCalendarDate(new Date());
    return shownPiece
      ? createPieceContent(shownPiece, unit, today)
      : createClosetContent(closet, pieces, unit, today);
  }, [shownPiece, closet, pieces, unit]);

  const card = { scope, targetId: (shownPiece ?? closet).id, style, background, unit };
  const sharing = useCardSharing(card);
  const photoPicker = usePhotoPicker({
    maxCount: 1,
    onPicked([image]) {
      setPhotoUri(image?.uri);
      setBackground('photo');
    },
  });

  function selectBackground(selected: CardBackground): void {
    if (selected !== 'photo') setBackground(selected);
    else if (isMember) photoPicker.openPicker('library');
    else navigation.navigate('Membership', { intent: 'card_background' });
  }

  // A small phone needs the captions' height to show the card together with its options.
  const renderCaption = (title: string): ReactElement | null =>
    isNarrow ? null : <SectionHeader title={title} variant="caption" />;

  const footer = (
    <>
      <Text variant="footnote" color="textSecondary" align="center">
        {shownPiece?.list === 'sold'
          ? 'This card shows what you paid, not the sale.'
          : 'This card shows what you paid.'}
      </Text>
      {isOnline ? null : (
        <Text variant="footnote" color="textSecondary" align="center">
          {NEEDS_CONNECTION_MESSAGE} to be recorded in your account. You can still share it.
        </Text>
      )}
      {isMember || !isMemberOnlyCard(card) ? (
        <Button label="Share" isLoading={sharing.isSharing} onPress={sharing.requestShare} />
      ) : (
        <Button
          label="Unlock with membership"
          icon={Lock}
          onPress={() => navigation.navigate('Membership', { intent: 'card_style' })}
        />
      )}
    </>
  );

  return (
    <Screen title="Share card" footer={footer}>
      <CardPreview
        content={content}
        cardStyle={style}
        background={background}
        photoUri={photoUri}
        captureRef={sharing.captureRef}
        onLoadingCountChange={sharing.changeLoadingCount}
      />
      {/* Options stay fixed between Share and the capture, so a locked style cannot slip in. */}
      <Stack gap="sm" style={sharing.isSharing ? styles.inert : null}>
        <Row gap="sm" wrap>
          {piece ? (
            <SegmentedControl
              label="Scope"
              options={isNarrow ? NARROW_SCOPE_OPTIONS : SCOPE_OPTIONS}
              value={scope}
              onChange={setScope}
              style={styles.scope}
            />
          ) : null}
          <SegmentedControl
            label="Difference in"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={setUnit}
            style={styles.unit}
          />
        </Row>
        <Stack>
          {renderCaption(`${cardStyleSchema.options.length} styles`)}
          <StylePicker value={style} isMember={isMember} onSelect={setStyle} />
        </Stack>
        <Stack gap="xs">
          {renderCaption('Background')}
          <BackgroundPicker
            value={background}
            isPhotoLocked={!isMember}
            onSelect={selectBackground}
          />
        </Stack>
      </Stack>
      {photoPicker.element}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  scope: { flexGrow: 3 },
  unit: { flexGrow: 1 },
});
