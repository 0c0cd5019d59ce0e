import { AddFromLinkScreen } from '../../screens/AddFromLinkScreen';

export const linkImportScreens = { AddFromLink: AddFromLinkScreen };
