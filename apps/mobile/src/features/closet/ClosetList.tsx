import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Closet, Piece, PieceList } from '@worthrobe/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import {
  createOptions,
  Divider,
  EmptyState,
  List,
  Row,
  SearchField,
  Stack,
  UnderlinedTabs,
  usePullToRefresh,
} from '../../components';
import { usePieces, useSyncNow } from '../../sync';
import { useTheme } from '../../theme';
import { RefreshAllProgress } from '../history/RefreshAllProgress';
import { LIST_LABELS } from '../pieces/piece-text';
import { HiddenClosetNotice } from '../privacy/HiddenClosetNotice';
import { SyncStatusBanner } from '../sync-status/SyncStatusBanner';
import { ClosetEmptyState } from './ClosetEmptyState';
import { ClosetSummary } from './ClosetSummary';
import { createSearchIndex, groupPiecesByList, searchPieces, type SortOrder } from './piece-list';
import { createPieceSorter } from './piece-sorter';
import { PieceRow } from './PieceRow';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { SortButton } from './SortButton';

const renderRow = ({ item }: { item: Piece }): ReactElement => <PieceRow piece={item} />;
const getRowKey = (piece: Piece): string => piece.id;

interface ClosetListProps {
  closet: Closet;
  list: PieceList;
  onListChange: (list: PieceList) => void;
}

export function ClosetList({ closet, list, onListChange }: ClosetListProps): ReactElement {
  const { colors } = useTheme();
  const pieces = usePieces(closet.id);
  const refreshProps = usePullToRefresh(useSyncNow());
  const [sortOrder, setSortOrder] = useState<SortOrder>('recent');
  const [searchText, setSearchText] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const listRef = useRef<FlashListRef<Piece>>(null);
  useScrollToTop(listRef);

  // The index is built on focus, so that neither the launch nor the first keystroke waits for it.
  const isSearching = isSearchFocused || searchText !== '';
  const sortPieces = useMemo(() => createPieceSorter(sortOrder), [sortOrder]);
  const sortedPieces = useMemo(() => sortPieces(pieces), [sortPieces, pieces]);
  const searchIndex = useMemo(
    () => (isSearching ? createSearchIndex(sortedPieces) : null),
    [isSearching, sortedPieces],
  );
  const piecesByList = useMemo(
    () => groupPiecesByList(searchIndex ? searchPieces(searchIndex, searchText) : sortedPieces),
    [searchIndex, searchText, sortedPieces],
  );

  const tabs = createOptions(LIST_LABELS).map((tab) => ({
    ...tab,
    count: piecesByList[tab.value].length,
  }));

  const header = (
    <Stack gap="md">
      <SyncStatusBanner />
      <RefreshAllProgress closetId={closet.id} />
      <HiddenClosetNotice closet={closet} />
      <ReadOnlyNotice closetId={closet.id} />
      <Stack gap="xs">
        {/* Hidden while searching, which leaves room for results above the keyboard. */}
        {isSearching ? null : <ClosetSummary closetId={closet.id} pieces={pieces} list={list} />}
        <UnderlinedTabs tabs={tabs} value={list} onChange={onListChange} />
      </Stack>
      {isSearching || piecesByList[list].length > 0 ? (
        <Row gap="sm">
          <Stack fill>
            <SearchField
              label="Search your closet"
              placeholder="Name, brand or category"
              value={searchText}
              onChangeText={setSearchText}
              onFocus={() => setIsSearchFocused(true)}
              onBlur={() => setIsSearchFocused(false)}
            />
          </Stack>
          <SortButton sortOrder={sortOrder} onChange={setSortOrder} />
        </Row>
      ) : null}
    </Stack>
  );

  const emptyState =
    searchText.trim() === '' ? (
      <ClosetEmptyState list={list} />
    ) : (
      <EmptyState
        icon={SearchX}
        title={`No match in ${LIST_LABELS[list]}`}
        message="Try a name, a brand, a category or a style code."
      />
    );

  return (
    <List
      ref={listRef}
      data={piecesByList[list]}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={<RefreshControl {...refreshProps} tintColor={colors.textSecondary} />}
    />
  );
}
