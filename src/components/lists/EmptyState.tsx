import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {Buttons} from '../controls/Buttons';
import type {Actions} from '../overlays/feedback';
import {Glyph} from '../text/Glyph';
import {Hint} from '../text/Hint';
import {Text} from '../text/Text';

export interface EmptyStateProps {
    icon: string;
    title: string;
    message?: string;
    actions?: Actions;
}

export function EmptyState({icon, title, message, actions}: EmptyStateProps) {
    const {colors} = useAppTheme();
    return (
        <View style={styles.space}>
            <View style={[styles.disc, {backgroundColor: colors.primaryContainer}]}>
                <Glyph name={icon} size={36} color={colors.primary} />
            </View>
            <Text variant="titleMedium" style={layout.centredText}>
                {title}
            </Text>
            {!!message && <Hint style={styles.message}>{message}</Hint>}
            <Buttons actions={actions} centred />
        </View>
    );
}

const styles = StyleSheet.create({
    space: {flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 12},
    disc: {width: 72, height: 72, borderRadius: 36, alignItems: 'center', justifyContent: 'center'},
    message: {textAlign: 'center', maxWidth: 400},
});
