import {useEffect, useState} from 'react';
import {ActivityIndicator, Image, Pressable, StyleSheet, View} from 'react-native';
import {onNewTap} from '../controls/doubleTap';
import type {StoredFile} from '../../entities/core/fields';
import {t} from '../../locales';
import {showFile} from '../../services/files';
import {layout} from '../../styles/layout';
import {RADIUS, useAppTheme} from '../../styles/theme';
import {attempt} from '../overlays/feedback';
import {Glyph} from '../text/Glyph';
import {Hint} from '../text/Hint';

interface Props {
    file: StoredFile;
    /** The side of a square thumbnail. Without it the whole photo is shown, as wide as there is room. */
    size?: number;
    label?: string;
    onPress?(): unknown;
}

/** Undefined while it loads, and null when the file is not on this device. */
function useFileUri(hash: string): [string | null | undefined, () => void] {
    const [uri, setUri] = useState<string | null>();
    const [tries, setTries] = useState(0);
    useEffect(() => {
        let isCurrent = true;
        setUri(undefined);
        const showing = showFile(hash).catch(() => null);
        void showing.then(shown => isCurrent && setUri(shown?.uri ?? null));
        return () => {
            isCurrent = false;
            void showing.then(shown => shown?.release());
        };
    }, [hash, tries]);
    return [uri, () => setTries(tries + 1)];
}

export function StoredImage({file, size, label = t('files.photo'), onPress}: Props) {
    const {colors} = useAppTheme();
    const [uri, retry] = useFileUri(file.hash);
    const frame = [
        styles.frame,
        size ? {width: size, height: size} : styles.whole,
        {backgroundColor: colors.surfaceVariant},
    ];
    const content = uri ? (
        <Image
            source={{uri}}
            accessibilityLabel={label}
            resizeMode={size ? 'cover' : 'contain'}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
        />
    ) : uri === null ? (
        <>
            <Glyph name="cloud-download-outline" />
            <Hint small numberOfLines={2} style={layout.centredText}>
                {t('files.notDownloaded')}
            </Hint>
        </>
    ) : (
        <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
    );
    if (!onPress && uri !== null) {
        return <View style={frame}>{content}</View>;
    }
    const press = () => {
        if (uri === null) {
            retry();
        }
        return onPress?.();
    };
    return (
        <Pressable
            role="button"
            aria-label={t('files.open', {name: label})}
            style={({pressed}) => [frame, pressed && layout.pressed]}
            onPress={onNewTap(() => attempt(press))}>
            {content}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    frame: {borderRadius: RADIUS, overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
    whole: {width: '100%', aspectRatio: 4 / 3},
});
