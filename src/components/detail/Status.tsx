import {StyleSheet, View} from 'react-native';
import type {Stamp} from '../../entities/core/entity';
import {t} from '../../locales';
import {groundOf} from '../../styles/paint';
import {type Tone, useAppTheme} from '../../styles/theme';
import {Glyph} from '../text/Glyph';
import {Text} from '../text/Text';

export interface StatusProps {
    label: string;
    tone?: Tone;
}

/** A status is a word and a colour. */
export function Status({label, tone = 'neutral'}: StatusProps) {
    const {ground, ink} = useAppTheme().tones[tone];
    return (
        <View style={[styles.tag, groundOf(ground)]}>
            <Text variant="labelMedium" color={ink}>
                {label}
            </Text>
        </View>
    );
}

export function SyncMark({state}: {state?: Stamp['syncState']}) {
    const {tones, colors} = useAppTheme();
    if (!state || state === 'synced') {
        return null;
    }
    const isConflict = state === 'conflict';
    return (
        <View role="img" aria-label={t(isConflict ? 'common.conflict' : 'common.unsynced')}>
            <Glyph
                name={isConflict ? 'cloud-alert' : 'cloud-upload-outline'}
                size={16}
                color={isConflict ? tones.bad.ink : colors.outline}
            />
        </View>
    );
}

const styles = StyleSheet.create({tag: {borderRadius: 6, paddingHorizontal: 8, paddingVertical: 3, maxWidth: '100%'}});
