import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back with whether there is a network, now and at each change. Returns the way to stop. */
export const watchConnection = (onChange: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
