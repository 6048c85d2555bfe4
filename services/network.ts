import NetInfo from '@react-native-community/netinfo';

let isConfigured = false;

/** Calls back at once, and on each change, with whether the device has a connection. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  // Left alone, NetInfo polls an outside address to test the connection.
  if (!isConfigured) NetInfo.configure({ reachabilityShouldRun: () => false });
  isConfigured = true;
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
