export interface Point {
  x: number;
  y: number;
}

/** A rectangle around its center `x`, `y`. */
export interface RotatedBox extends Point {
  width: number;
  height: number;
  /** The direction of the width in radians, clockwise from the x axis. */
  angle: number;
}
