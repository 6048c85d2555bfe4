import { nativeModule } from './nativeModule';

interface SubjectLift {
  cutOut(photoUri: string): Promise<string | null>;
}

/** Lifts the subject out of a photo, on the device. Null if it has none. */
export async function cutOut(photoUri: string): Promise<{ uri: string } | null> {
  const uri = await nativeModule<SubjectLift>('SubjectLift').cutOut(photoUri);
  return uri ? { uri } : null;
}
