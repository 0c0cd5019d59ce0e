import { useNavigation } from '@react-navigation/native';
import type { PieceList } from '@worthrobe/contract';
import Camera from 'lucide-react-native/icons/camera';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { Button, ButtonRow, EmptyState } from '../../components';
import { useBreakpoints } from '../../theme';
import { IllustrationFan } from '../pieces/IllustrationFan';
import { PieceImage } from '../pieces/PieceImage';

export function ClosetEmptyState({ list }: { list: PieceList }): ReactElement {
  const navigation = useNavigation();
  // On a small phone or with large text, an illustration would push the buttons under the tab bar.
  const { isShort, isLargeText } = useBreakpoints();
  const isCompact = isShort || isLargeText;
  const enterByHand = (formList: 'owned' | 'wishlist'): ReactElement => (
    <Button
      label="Enter by hand"
      variant="plain"
      onPress={() => navigation.navigate('PieceForm', { prefill: { list: formList } })}
    />
  );

  if (list === 'sold') {
    return (
      <EmptyState
        illustration={
          isCompact ? null : <PieceImage piece={{ category: 'other', name: 'brown' }} size={84} />
        }
        title="Nothing sold yet"
        message="Open an owned piece and tap Mark sold to see what you really made."
      >
        <Button
          label="See owned pieces"
          variant="secondary"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Closet', params: { list: 'owned' } })
          }
        />
      </EmptyState>
    );
  }

  if (list === 'wishlist') {
    return (
      <EmptyState
        illustration={
          isCompact ? null : (
            <PieceImage piece={{ category: 'watch', name: 'navy gold' }} size={84} />
          )
        }
        title="Your wishlist is empty"
        message="Follow the price of a piece before you buy it."
      >
        <Button
          label="Browse public closets"
          onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
        />
        {enterByHand('wishlist')}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration={isCompact ? null : <IllustrationFan />}
      title="Add your first piece"
      message="Start from a photo of its label, or from a link to a product page."
    >
      <ButtonRow>
        <Button label="Photo" icon={Camera} onPress={() => navigation.navigate('AddFromPhoto')} />
        <Button
          label="Link"
          icon={Link}
          variant="secondary"
          onPress={() => navigation.navigate('AddFromLink')}
        />
      </ButtonRow>
      {enterByHand('owned')}
    </EmptyState>
  );
}
