import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import {openAppSettings} from '../../device/runtime/links';
import {choosePhotos, hasCamera, isCameraDenied, type PhotoResult, takePhoto} from '../../device/photos';
import {t} from '../../locales';
import type {NamedBytes} from '../../rules/files';
import type {PictureUse} from '../../rules/files/pictures';
import {Refusal} from '../../rules/refusal';
import {Banner} from '../detail/Banner';
import {Buttons} from '../controls/Buttons';
import type {Action} from '../overlays/feedback';

interface Props {
    /** How many can be chosen at once. */
    limit: number;
    use?: PictureUse;
    onPhotos(photos: NamedBytes[], source: 'camera' | 'library'): Promise<unknown>;
    /** Another way to add, which does not need the camera. */
    extra?: Action | false;
}

const cameraState = createStore(() => ({isDenied: false}));

const checkCamera = async () => cameraState.setState({isDenied: await isCameraDenied()});

async function openSettings(): Promise<void> {
    const returning = AppState.addEventListener('change', state => {
        if (state === 'active') {
            returning.remove();
            void checkCamera();
        }
    });
    await openAppSettings?.();
}

/** Take or choose photos. Once the camera is denied, a hint takes their place on every screen. */
export function PhotoButtons({limit, use = 'photo', onPhotos, extra}: Props) {
    const {isDenied} = useStore(cameraState);
    useEffect(() => {
        if (!cameraState.getState().isDenied) {
            void checkCamera();
        }
    }, []);

    async function receive(result: PhotoResult, source: 'camera' | 'library') {
        if (result === 'denied') {
            cameraState.setState({isDenied: true});
            return;
        }
        const photos = result.filter((photo): photo is NamedBytes => !(photo instanceof Refusal));
        if (photos.length > 0) {
            await onPhotos(photos, source);
        }
        if (photos.length < result.length) {
            throw new Refusal(result.flatMap(photo => (photo instanceof Refusal ? photo.problems : [])));
        }
    }
    const take = {
        label: t('files.takePhoto'),
        icon: 'camera-outline',
        onPress: async () => receive(await takePhoto(use), 'camera'),
    };
    const choose = {
        label: t('files.choosePhoto'),
        icon: 'image-outline',
        onPress: async () => receive(await choosePhotos(limit, use), 'library'),
    };

    return (
        <>
            {isDenied && (
                <Banner
                    tone="warning"
                    action={openAppSettings && {label: t('files.openSettings'), onPress: openSettings}}>
                    {t('files.cameraDenied')}
                </Banner>
            )}
            <Buttons quiet actions={isDenied ? [extra] : [hasCamera && take, choose, extra]} />
        </>
    );
}
