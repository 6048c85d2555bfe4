import { getDocumentAsync } from 'expo-document-picker';

import { bytesAt } from './bytes';

/** Any type may be picked, since systems give a CSV file many. Its size is known before it is read. */
export async function pickFile(): Promise<{ size: number; bytes(): Promise<Uint8Array> } | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0];
  return file && { size: file.size ?? 0, bytes: () => bytesAt(file.uri) };
}
