/** Every style is laid out at this size, in points, and scaled as a whole. */
export const CARD_SIZE = { width: 360, height: 450 };

/** 4:5, the tallest image that social feeds show uncropped. */
export const CARD_PIXEL_SIZE = { width: 1080, height: 1350 };
