import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@worthrobe/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { ActionSheet, Button, useSheet } from '../../components';
import { listMarketplaceSearches } from './marketplaces';
import { useOpenLink } from './use-open-link';

/** Opens a marketplace search in the browser, with the source form waiting for the return. */
export function FindListingsButton({ piece }: { piece: Piece }): ReactElement {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const sheet = useSheet();
  const actions = listMarketplaceSearches(piece).map(({ name, description, url }) => ({
    label: name,
    subtitle: description,
    icon: ExternalLink,
    onPress: () => {
      navigation.navigate('SubmitSource', { pieceId: piece.id });
      openLink(url);
    },
  }));

  return (
    <>
      <Button label="Find listings" variant="secondary" onPress={sheet.open} />
      <ActionSheet sheet={sheet} title="Find a listing, copy its link" actions={actions} />
    </>
  );
}
