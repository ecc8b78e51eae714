import {type ComponentRef, createContext, type ReactNode, useContext, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../../locales';
import {usePlace} from '../../navigation/context';
import {PageTitle} from '../../navigation/pageTitle';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {ActionSheet} from '../overlays/ActionSheet';
import {ActionIcon} from '../controls/Buttons';
import {type Actions, givenActions} from '../overlays/feedback';
import {DemoBanner} from '../frame/DemoBanner';
import {KeyboardAvoidingView, KeyboardAwareScrollView} from '../frame/keyboard';
import {ListSectionContext, newSectionList, SectionLinks} from '../detail/SectionLinks';
import {Text} from '../text/Text';
import {RevealContext, useScrollArea} from '../../hooks/useScrollArea';
import {useOptionalSession} from '../../hooks/useSession';

export interface ScreenProps {
    title: string;
    subtitle?: string;
    /** Icons in the top bar; two at most. */
    actions?: Actions;
    /** The rest, in an action sheet. */
    menu?: Actions;
    /** `column` scrolls cards in a readable column, `wide` in a wider one; `fill` is for lists, maps and boards. */
    body?: 'column' | 'wide' | 'fill';
    /** For a long page: a line of links to its sections. */
    hasSectionLinks?: boolean;
    /** Stays at the foot of the screen. */
    footer?: ReactNode;
    children?: ReactNode;
}

/** Set by a split view, which shows the demo's banner once above both panes. */
export const InPaneContext = createContext(false);

/** The strip under the status bar, with the demo's banner. */
export function ScreenTop() {
    const {colors} = useAppTheme();
    const {top} = useSafeAreaInsets();
    const isDemo = useOptionalSession()?.isDemo;
    return <View style={{paddingTop: top, backgroundColor: colors.surface}}>{isDemo && <DemoBanner />}</View>;
}

export function Screen({
    title,
    subtitle,
    actions,
    menu,
    body = 'column',
    hasSectionLinks,
    footer,
    children,
}: ScreenProps) {
    const {canGoBack, back} = usePlace();
    const {colors} = useAppTheme();
    const {bottom} = useSafeAreaInsets();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const {scroller, content, reveal} = useScrollArea<ComponentRef<typeof KeyboardAwareScrollView>>();
    const [sections] = useState(newSectionList);
    // Android's navigator shrinks the screen for the keyboard. On iOS the keyboard would cover Save.
    const isFooterLifted = Platform.OS === 'ios' && !!footer;
    const [footerHeight, setFooterHeight] = useState(0);
    const chrome = {backgroundColor: colors.surface, borderColor: colors.outlineVariant};

    return (
        <KeyboardAvoidingView
            behavior="padding"
            automaticOffset={isFooterLifted}
            enabled={isFooterLifted}
            style={layout.fill}>
            <PageTitle title={title} />
            {!useContext(InPaneContext) && <ScreenTop />}
            <View style={[styles.bar, chrome]}>
                {canGoBack && <ActionIcon repeats label={t('common.back')} icon="arrow-left" onPress={back} />}
                <View style={[layout.fill, styles.titles, !canGoBack && styles.inset]}>
                    <Text variant="titleLarge" role="heading" numberOfLines={2} style={styles.title}>
                        {title}
                    </Text>
                    {!!subtitle && (
                        <Text variant="bodySmall" numberOfLines={1} color={colors.onSurfaceVariant}>
                            {subtitle}
                        </Text>
                    )}
                </View>
                {givenActions(actions).map(action => (
                    <ActionIcon key={action.label} {...action} />
                ))}
                {givenActions(menu).length > 0 && (
                    <ActionIcon label={t('common.moreActions')} onPress={() => setIsMenuOpen(true)} />
                )}
            </View>
            {hasSectionLinks && <SectionLinks list={sections} content={content} reveal={reveal} />}
            {body === 'fill' ? (
                <View style={layout.fill}>{children}</View>
            ) : (
                <KeyboardAwareScrollView
                    ref={scroller}
                    tabIndex={0}
                    bottomOffset={footerHeight}
                    keyboardShouldPersistTaps="handled"
                    style={layout.fill}>
                    <View
                        ref={content}
                        style={[styles.column, body === 'wide' && styles.wide, {paddingBottom: bottom + 24}]}>
                        <RevealContext value={reveal}>
                            <ListSectionContext value={hasSectionLinks ? sections : null}>
                                {children}
                            </ListSectionContext>
                        </RevealContext>
                    </View>
                </KeyboardAwareScrollView>
            )}
            {!!footer && (
                <View
                    onLayout={isFooterLifted ? event => setFooterHeight(event.nativeEvent.layout.height) : undefined}
                    style={[styles.footer, chrome, {paddingBottom: bottom}]}>
                    <View style={[styles.column, body !== 'column' && styles.wide]}>{footer}</View>
                </View>
            )}
            {isMenuOpen && <ActionSheet title={title} actions={menu ?? []} onClose={() => setIsMenuOpen(false)} />}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4, borderBottomWidth: 1},
    titles: {paddingVertical: 4},
    inset: {paddingLeft: 12},
    title: {fontSize: 20, lineHeight: 26, fontWeight: '600'},
    column: {width: '100%', maxWidth: 760, alignSelf: 'center', padding: 12, gap: 12},
    wide: {maxWidth: 1200},
    footer: {borderTopWidth: 1},
});
