import NetInfo from '@react-native-community/netinfo';

// Left on, the library calls an outside address to see whether the internet answers.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Tells at once, and at each change, whether the device has a link. Only a call can tell whether a server answers. */
export function watchNetwork(listener: (isOnline: boolean) => void): () => void {
    // Null means that the phone does not know, which is worth a try.
    return NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
}
