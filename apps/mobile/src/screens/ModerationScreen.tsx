import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, UnderlinedTabs } from '../components';
import { AuditLog } from '../features/moderation/AuditLog';
import { ReportQueue } from '../features/moderation/ReportQueue';
import { SourceQueue } from '../features/moderation/SourceQueue';
import { useReportedClosetCount } from '../features/moderation/use-reported-closets';
import { useApiQuery } from '../sync';
import { SPACING } from '../theme';

const TAB_CONTENTS = { sources: SourceQueue, reports: ReportQueue, log: AuditLog };

export function ModerationScreen(): ReactElement {
  const [tab, setTab] = useState<keyof typeof TAB_CONTENTS>('sources');
  const pendingCount = useApiQuery('listPendingSources', {}).data?.pendingCount;
  const reportedCount = useReportedClosetCount();
  const TabContent = TAB_CONTENTS[tab];

  return (
    <Screen title="Moderation" isScrollable={false}>
      <View style={styles.tabs}>
        <UnderlinedTabs
          tabs={[
            { value: 'sources', label: 'Sources', count: pendingCount },
            { value: 'reports', label: 'Reports', count: reportedCount },
            { value: 'log', label: 'Log' },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      <TabContent />
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SPACING.gutter } });
