import {PermissionsAndroid, Platform} from 'react-native';

/** Android then gives no GPS fix at all. iOS gives one that says how rough it is. */
export async function isOnlyApproximateAllowed(): Promise<boolean> {
    return Platform.OS === 'android' && !(await PermissionsAndroid.check('android.permission.ACCESS_FINE_LOCATION'));
}
