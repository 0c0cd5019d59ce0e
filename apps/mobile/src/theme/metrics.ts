export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADII = { control: 12, card: 16, sheet: 22, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 200;
