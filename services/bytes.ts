import { File } from 'expo-file-system';

export const bytesAt = (uri: string): Promise<Uint8Array> => new File(uri).bytes();
