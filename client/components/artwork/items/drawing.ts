/** An item that stands at x = 200 on the floor of a 400 × 300 scene. */
export interface Drawing {
  wallColor: string;
  floorColor: string;
  /** SVG elements. */
  shapes: string;
}
