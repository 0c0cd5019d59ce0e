import { HelpScreen } from '../../screens/HelpScreen';

export const helpScreens = { Help: HelpScreen };
