import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

/** Keeps the screen from locking by itself, until the returned function is called. */
export function keepAwake(): () => void {
    activateKeepAwake();
    return deactivateKeepAwake;
}
