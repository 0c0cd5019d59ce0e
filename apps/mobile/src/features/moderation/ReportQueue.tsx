import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  EmptyState,
  LIST_CONTENT_STYLE,
  SegmentedControl,
  usePullToRefresh,
} from '../../components';
import { SPACING } from '../../theme';
import { getPagingProps } from '../discover/paging-props';
import { ListPlaceholder } from './ListPlaceholder';
import { ReportedClosetCard } from './ReportedClosetCard';
import { useReportedClosets, type ReportedClosetState } from './use-reported-closets';

const STATE_OPTIONS = [
  { value: 'reported', label: 'Open reports' },
  { value: 'hidden', label: 'Hidden closets' },
] as const;

const EMPTY_STATES = {
  reported: {
    icon: ShieldCheck,
    title: 'No open reports',
    message: 'Reported closets appear here.',
  },
  hidden: {
    icon: Eye,
    title: 'No hidden closets',
    message: 'A closet that you hide is listed here, where you can unhide it.',
  },
};

function ReportedClosetList({ state }: { state: ReportedClosetState }): ReactElement {
  const query = useReportedClosets(state);
  const refreshProps = usePullToRefresh(query.refetch);
  if (!query.data) return <ListPlaceholder error={query.error} onRetry={query.refetch} />;

  // FlatList, because FlashList would recycle a card and its typed reason for another closet.
  return (
    <FlatList
      data={query.data.pages.flatMap((page) => page.closets)}
      keyExtractor={(closet) => closet.closetId}
      renderItem={({ item }) => (
        <ReportedClosetCard closet={item} onDecided={() => void query.refetch()} />
      )}
      ListEmptyComponent={<EmptyState {...EMPTY_STATES[state]} />}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      {...getPagingProps(query)}
      {...refreshProps}
    />
  );
}

export function ReportQueue(): ReactElement {
  const [state, setState] = useState<ReportedClosetState>('reported');
  return (
    <>
      <View style={styles.filter}>
        <SegmentedControl
          label="Closets"
          options={STATE_OPTIONS}
          value={state}
          onChange={setState}
        />
      </View>
      <ReportedClosetList key={state} state={state} />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: SPACING.md },
});
