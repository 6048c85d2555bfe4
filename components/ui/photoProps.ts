export interface PhotoProps {
  uri: string;
  size: number;
  /** With one, the picture fills a rounded square. Without, it keeps its shape, as a cut-out does. */
  radius?: number;
  /** Without one it is decoration. */
  label?: string;
}
