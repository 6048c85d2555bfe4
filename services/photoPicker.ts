import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const uriOf = ({ assets }: ImagePickerResult): string | undefined => assets?.[0]?.uri;

/** The system's picker, which needs no permission. Undefined if the user cancels. */
export const pickFromLibrary = (): Promise<string | undefined> =>
  launchImageLibraryAsync({ mediaTypes: ['images'] }).then(uriOf);

export const mayUseCamera = (): Promise<boolean> =>
  requestCameraPermissionsAsync().then(({ granted }) => granted);

export const takePhoto = (): Promise<string | undefined> =>
  launchCameraAsync({ mediaTypes: ['images'] }).then(uriOf);
