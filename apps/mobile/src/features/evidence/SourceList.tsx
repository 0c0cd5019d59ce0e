import { useNavigation } from '@react-navigation/native';
import type { Piece, Source } from '@worthrobe/contract';
import { toLocalCalendarDate } from '@worthrobe/valuation';
import Copy from 'lucide-react-native/icons/copy';
import EqualNot from 'lucide-react-native/icons/equal-not';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { describeError, NEEDS_CONNECTION_MESSAGE } from '../../api';
import {
  ActionSheet,
  ConfirmSheet,
  DividedCard,
  Section,
  useSheet,
  type SheetAction,
} from '../../components';
import { useDevice } from '../../device';
import { useApiMutation, useIsOnline, useShowToast } from '../../sync';
import { groupSources } from './source-sections';
import { SourceRow } from './SourceRow';
import { useOpenLink } from './use-open-link';

interface SourceListProps {
  piece: Piece;
  sources: readonly Source[];
}

export function SourceList({ piece, sources }: SourceListProps): ReactElement {
  const navigation = useNavigation();
  const { clipboard } = useDevice();
  const openLink = useOpenLink();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const actionSheet = useSheet();
  const confirmSheet = useSheet();
  const [selected, setSelected] = useState<Source | null>(null);
  const today = toLocalCalendarDate(new Date());

  const onError = (error: Error): void =>
    showToast({ message: describeError(error), tone: 'error' });
  const withdraw = useApiMutation('withdrawSource', {
    syncs: true,
    onSuccess: () => showToast({ message: 'Source withdrawn.' }),
    onError,
  });
  const markSimilar = useApiMutation('markSourceSimilar', {
    syncs: true,
    onSuccess: () => showToast({ message: 'Moved to Similar products.' }),
    onError,
  });

  const isEditable = (source: Source): boolean =>
    source.origin === 'user' || source.url === piece.sourceUrl;
  const editSource = (source: Source): void =>
    navigation.navigate('SubmitSource', { pieceId: piece.id, sourceId: source.id });

  function copyLink(source: Source): void {
    clipboard.setText(source.url);
    showToast({ message: 'Link copied.' });
  }

  function listActions(source: Source): SheetAction[] {
    const onlineOnly = isOnline ? {} : { disabled: true, subtitle: NEEDS_CONNECTION_MESSAGE };
    const actions: SheetAction[] = [
      { label: 'Open in browser', icon: ExternalLink, onPress: () => openLink(source.url) },
      { label: 'Copy link', icon: Copy, onPress: () => copyLink(source) },
    ];
    if (isEditable(source)) {
      const label = source.priceCents === null ? 'Add price' : 'Edit';
      actions.push({ label, icon: Pencil, onPress: () => editSource(source), ...onlineOnly });
    }
    const confirmed = { onPress: confirmSheet.open, ...onlineOnly };
    if (source.origin === 'user') {
      actions.push({ label: 'Withdraw', icon: Trash2, isDestructive: true, ...confirmed });
    } else if (source.match === 'exact') {
      actions.push({ label: 'Not my piece', icon: EqualNot, ...confirmed });
    }
    return actions;
  }

  const request = { params: { sourceId: selected?.id ?? '' } };
  return (
    <>
      {groupSources(sources).map(({ title, entries }) => (
        <Section key={title} title={title} count={entries.length}>
          <DividedCard role="list" aria-label={title}>
            {entries.map((entry) => (
              <SourceRow
                key={entry.source.id}
                entry={entry}
                today={today}
                onOpen={() => openLink(entry.source.url)}
                onShowActions={() => {
                  setSelected(entry.source);
                  actionSheet.open();
                }}
                onAddPrice={
                  entry.source.priceCents === null && isEditable(entry.source)
                    ? () => editSource(entry.source)
                    : undefined
                }
              />
            ))}
          </DividedCard>
        </Section>
      ))}
      <ActionSheet
        sheet={actionSheet}
        title={selected?.domain ?? ''}
        actions={selected ? listActions(selected) : []}
      />
      {selected?.origin === 'user' ? (
        <ConfirmSheet
          sheet={confirmSheet}
          title="Withdraw this source?"
          message="It is removed from this piece, and its price no longer counts."
          confirmLabel="Withdraw source"
          isDestructive
          onConfirm={() => withdraw.mutate(request)}
        />
      ) : (
        <ConfirmSheet
          sheet={confirmSheet}
          title="Not your piece?"
          message="This listing moves to Similar products for good. A refresh won't bring it back as an exact match."
          confirmLabel="Move to Similar"
          onConfirm={() => markSimilar.mutate(request)}
        />
      )}
    </>
  );
}
