import type {CSSProperties} from 'react';
import {StyleSheet} from 'react-native';
import type {BareTextProps} from './BareText';

/** react-native-web's own way from styles to a class and what is left inline. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

/**
 * Half of a screen's elements are texts, and none of them is pressed, measured or nested. react-native-web's Text
 * prepares each for all three, so here a text is its element and nothing more.
 */
export function BareText({style, numberOfLines, selectable, testID, role, children, ...aria}: BareTextProps) {
    const clamp = numberOfLines && (numberOfLines === 1 ? styles.oneLine : styles.clamped);
    const [className, inline] = resolve([clamp, style, selectable && styles.selectable]);
    const Element = role === 'heading' ? (`h${aria['aria-level'] ?? 1}` as const) : 'div';
    return (
        <Element
            role={role}
            aria-hidden={aria['aria-hidden']}
            aria-level={aria['aria-level']}
            aria-live={aria['aria-live']}
            data-testid={testID}
            className={`text ${className}`}
            style={clamp === styles.clamped ? {...inline, WebkitLineClamp: numberOfLines} : inline ?? undefined}>
            {children}
        </Element>
    );
}

const styles = StyleSheet.create({
    oneLine: {maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap'} as object,
    clamped: {display: '-webkit-box', maxWidth: '100%', overflow: 'clip', WebkitBoxOrient: 'vertical'} as object,
    selectable: {userSelect: 'text'},
});
