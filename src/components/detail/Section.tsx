import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {edgeOf, groundOf} from '../../styles/paint';
import {RADIUS, TOUCH_TARGET, useAppTheme} from '../../styles/theme';
import {ActionButton, ActionIcon} from '../controls/Buttons';
import {type Actions, givenActions} from '../overlays/feedback';
import {Hint} from '../text/Hint';
import {useListedSection} from './SectionLinks';
import {Text} from '../text/Text';

interface Props {
    title?: string;
    /** One with an icon shows as the icon; one without, as its label. */
    actions?: Actions;
    /** For Rows and Tables, which bring their own padding. */
    rows?: boolean;
    /** Shown in place of the children when it is given. */
    emptyText?: string | false;
    children?: ReactNode;
}

/** One titled card of a detail page or form. */
export function Section({title, actions, rows, emptyText, children}: Props) {
    const {colors} = useAppTheme();
    const view = useListedSection(title);
    return (
        <View ref={view} style={[styles.card, groundOf(colors.surface), edgeOf(colors.outlineVariant)]}>
            {!!title && (
                <View style={styles.top}>
                    <Text
                        variant="titleMedium"
                        role="heading"
                        aria-level={2}
                        style={[layout.fill, layout.strong, styles.title]}>
                        {title}
                    </Text>
                    {givenActions(actions).map(action =>
                        action.icon ? (
                            <ActionIcon key={action.label} {...action} />
                        ) : (
                            <ActionButton key={action.label} {...action} mode="text" />
                        ),
                    )}
                </View>
            )}
            <View style={[(!rows || !!emptyText) && layout.padded, !!title && styles.underTitle]}>
                {emptyText ? <Hint>{emptyText}</Hint> : children}
            </View>
        </View>
    );
}

/** A section of rows that is left out while it has none. */
export function RowsIfAny(props: Pick<Props, 'title' | 'actions'> & {children: ReactNode[]}) {
    return props.children.length > 0 && <Section rows {...props} />;
}

const styles = StyleSheet.create({
    card: {borderRadius: RADIUS, borderWidth: 1, overflow: 'hidden'},
    top: {flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET, paddingLeft: 16, paddingRight: 4},
    title: {paddingVertical: 8},
    underTitle: {paddingTop: 0},
});
