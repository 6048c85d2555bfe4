/** A browser has no subject lifting, so every sticker is the cropped photo. */
export async function cutOut(_photoUri: string): Promise<{ uri: string } | null> {
  return null;
}
