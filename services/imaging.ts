import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface Redrawing {
  /** A smaller picture keeps its size. */
  longestSide: number;
  /** Crops to the middle square first. */
  isSquare?: boolean;
  /** PNG keeps transparency. */
  format: 'jpeg' | 'png';
}

const JPEG_QUALITY = 0.82;

/** Draws a picture anew into a temporary file: upright, scaled down, and with none of its metadata. */
export async function redraw(uri: string, { longestSide, isSquare, format }: Redrawing): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const side = Math.min(original.width, original.height);
  const { width, height } = isSquare ? { width: side, height: side } : original;
  if (isSquare) {
    const middle = (length: number): number => Math.floor((length - side) / 2);
    context.crop({ originX: middle(original.width), originY: middle(original.height), width, height });
  }
  const scale = longestSide / Math.max(width, height);
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  if (scale < 1) context.resize({ width: scaled(width), height: scaled(height) });

  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A camera's bitmap is tens of megabytes, which the garbage collector cannot see.
  for (const shared of [original, image, context]) shared.release();
  return saved.uri;
}
