import { BulkImportScreen } from '../../screens/BulkImportScreen';

export const bulkImportScreens = { BulkImport: BulkImportScreen };
