/** A picture's file holds its description. */
export const picture = (fields) =>
  JSON.stringify({ width: 4032, height: 3024, format: 'heic', hasPosition: true, ...fields });

/** The calls of expo-image-manipulator that the app uses. Like the real one, it copies no metadata. */
export function manipulatorOf(device) {
  function manipulate(uri) {
    let size;
    const context = {
      crop: ({ width, height }) => (size = { width, height }),
      resize: (to) => (size = to),
      release() {},
      async renderAsync() {
        const { width, height, isTransparent, subject } = { ...JSON.parse(device.files.get(uri)), ...size };
        const saveAsync = async ({ format }) => ({
          uri: device.addFile(
            JSON.stringify({
              width,
              height,
              format,
              subject,
              isTransparent: format === 'png' && isTransparent,
            }),
          ),
        });
        return { width, height, saveAsync, release() {} };
      },
    };
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };
}
