import { HistoryScreen } from '../../screens/HistoryScreen';

export const historyTabs = { History: HistoryScreen };
