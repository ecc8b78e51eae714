import {type ComponentType, type ReactNode, useContext, useEffect, useId, useState} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {t} from '../../locales';
import {FocusContext} from '../../navigation/context';
import {layout, useHasRail} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {ActionIcon} from '../controls/Buttons';
import {feedbackState, SheetFeedbackContext} from './feedback';
import {ListSectionContext} from '../detail/SectionLinks';
import {KeyboardAvoidingView} from '../frame/keyboard';
import {Text} from '../text/Text';
import {RevealContext, useScrollArea} from '../../hooks/useScrollArea';

export const DOUBLE_TAP_MS = 400;

interface Props {
    title: string;
    onClose(): void;
    /** Stays above the scrolling content, such as a search box. */
    header?: ReactNode;
    footer?: ReactNode;
    /** For anything but Rows, which bring their own padding. */
    padded?: boolean;
    children: ReactNode;
}

/** Mounted only while its sheet is shown. */
function SheetFeedback({Host}: {Host: ComponentType<{sheetId: string}>}) {
    const sheetId = useId();
    useEffect(() => {
        feedbackState.setState(({sheetIds}) => ({sheetIds: [...sheetIds, sheetId]}));
        return () => feedbackState.setState(({sheetIds}) => ({sheetIds: sheetIds.filter(open => open !== sheetId)}));
    }, [sheetId]);
    return (
        <SheetFeedbackContext value={null}>
            <Host sheetId={sheetId} />
        </SheetFeedbackContext>
    );
}

/** A modal: it rises from the foot of a phone and sits in the middle of a wide screen. Mount it to open it. */
export function Sheet({title, onClose, header, footer, padded, children}: Props) {
    const {colors} = useAppTheme();
    const isCentred = useHasRail();
    const {scroller, content, reveal} = useScrollArea();
    const feedbackHost = useContext(SheetFeedbackContext);
    const [openedAt] = useState(Date.now);
    // The second half of a double tap on the button that opened the sheet lands on its backdrop.
    const closeByBackdrop = () => Math.abs(Date.now() - openedAt) > DOUBLE_TAP_MS && onClose();

    return (
        <Modal
            transparent
            visible={useContext(FocusContext)}
            onRequestClose={onClose}
            aria-label={title}
            statusBarTranslucent
            navigationBarTranslucent>
            {/* The screen's own insets end at the tab bar, but a sheet reaches the foot of the window. */}
            <SafeAreaProvider>
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[styles.backdrop, isCentred && styles.centred, {backgroundColor: colors.backdrop}]}>
                    <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={closeByBackdrop} />
                    <SafeAreaView
                        edges={isCentred ? [] : ['bottom']}
                        style={[styles.sheet, isCentred && styles.dialog, {backgroundColor: colors.surface}]}>
                        <View style={styles.top}>
                            <Text variant="titleLarge" role="heading" style={layout.fill}>
                                {title}
                            </Text>
                            <ActionIcon label={t('common.close')} icon="close" onPress={onClose} />
                        </View>
                        {header}
                        <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
                            <View ref={content} style={padded && layout.padded}>
                                <RevealContext value={reveal}>
                                    <ListSectionContext value={null}>{children}</ListSectionContext>
                                </RevealContext>
                            </View>
                        </ScrollView>
                        {footer}
                    </SafeAreaView>
                    {feedbackHost && <SheetFeedback Host={feedbackHost} />}
                </KeyboardAvoidingView>
            </SafeAreaProvider>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: {flex: 1, justifyContent: 'flex-end', alignItems: 'center'},
    centred: {justifyContent: 'center'},
    sheet: {
        paddingBottom: 8,
        width: '100%',
        maxHeight: '88%',
        borderTopLeftRadius: 20,
        borderTopRightRadius: 20,
        overflow: 'hidden',
    },
    dialog: {maxWidth: 560, borderRadius: 20},
    top: {flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4, paddingTop: 8},
});
