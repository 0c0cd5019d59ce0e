import { SourcesScreen } from '../../screens/SourcesScreen';
import { SubmitSourceScreen } from '../../screens/SubmitSourceScreen';

export const evidenceScreens = { Sources: SourcesScreen, SubmitSource: SubmitSourceScreen };
