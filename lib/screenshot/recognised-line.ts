/** One line of text in an image. `x` and `y` are its top-left corner; all values are in pixels. */
export type RecognisedLine = { text: string; x: number; y: number; height: number };
