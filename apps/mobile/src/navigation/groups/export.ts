import { ExportScreen } from '../../screens/ExportScreen';

export const exportScreens = { Export: ExportScreen };
