import {Linking, Platform} from 'react-native';
import {refuse} from '../../rules/refusal';

const dialled = (phone: string) => phone.trim().replace(/(?!^\+)\D/g, '');

/** Hands an address to whichever app takes it. */
export async function openLink(url: string): Promise<void> {
    // Asking canOpenURL first would need every scheme listed in both native projects.
    await Linking.openURL(url).catch(() => refuse('files.noApp'));
}

export function callPhone(phone: string): Promise<void> {
    return openLink(`tel:${dialled(phone)}`);
}

export function messagePhone(phone: string, text = ''): Promise<void> {
    const body = text && `${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`;
    return openLink(`sms:${dialled(phone)}${body}`);
}

/** `number` is digits with the country code. Without one, WhatsApp asks whom to write to. */
export function openWhatsApp(number = '', text = ''): Promise<void> {
    return openLink(`https://wa.me/${number}${text && `?text=${encodeURIComponent(text)}`}`);
}

/** Shows a place in the device's own map app, which gives the driving directions. */
export function openInMaps({lat, lng}: {lat: number; lng: number}, label: string): Promise<void> {
    const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    const name = encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
    return openLink(
        Platform.select({
            android: `geo:${place}?q=${place}(${name})`,
            ios: `maps://?ll=${place}&q=${name}`,
            default: `https://www.google.com/maps/search/?api=1&query=${place}`,
        }),
    );
}

/** Null on notebooks, where a page cannot open the browser's settings. */
export const openAppSettings = Platform.OS === 'web' ? null : () => Linking.openSettings();
