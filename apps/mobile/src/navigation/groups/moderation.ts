import { ModerationScreen } from '../../screens/ModerationScreen';

export const moderationScreens = { Moderation: ModerationScreen };
