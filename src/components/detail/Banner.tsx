import {StyleSheet, View} from 'react-native';
import {Button} from 'react-native-paper';
import {RADIUS, TOUCH_TARGET, type Tone, useAppTheme} from '../../styles/theme';
import {usePress} from '../controls/Buttons';
import type {Action} from '../overlays/feedback';
import {Glyph} from '../text/Glyph';
import {Text} from '../text/Text';

const ICONS: Record<Tone, string> = {
    neutral: 'information-outline',
    info: 'information-outline',
    good: 'check-circle-outline',
    warning: 'alert-outline',
    bad: 'alert-circle-outline',
};

interface Props {
    tone?: Tone;
    action?: Action | false | null;
    children: string;
}

function BannerButton({action, ink}: {action: Action; ink: string}) {
    const [, press] = usePress(action);
    return (
        <Button compact textColor={ink} contentStyle={styles.button} onPress={press}>
            {action.label}
        </Button>
    );
}

export function Banner({tone = 'info', action, children}: Props) {
    const {ground, ink} = useAppTheme().tones[tone];
    return (
        <View role={tone === 'bad' ? 'alert' : undefined} style={[styles.banner, {backgroundColor: ground}]}>
            <View style={styles.message}>
                <Glyph name={ICONS[tone]} size={20} color={ink} />
                <Text variant="bodyMedium" color={ink} style={styles.text}>
                    {children}
                </Text>
            </View>
            {!!action && <BannerButton action={action} ink={ink} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingHorizontal: 12,
        borderRadius: RADIUS,
    },
    message: {flexGrow: 1, flexShrink: 1, flexBasis: 200, flexDirection: 'row', gap: 10, paddingVertical: 12},
    text: {flex: 1},
    button: {minHeight: TOUCH_TARGET},
});
