import {StyleSheet} from 'react-native';
import {inkOf} from '../../styles/paint';
import {lightTheme, useAppTheme} from '../../styles/theme';
import {BareText, type BareTextProps} from '../frame/BareText';

const fonts = StyleSheet.create({...lightTheme.fonts});
// Both languages run left to right, also in a line that begins with a name in Arabic or Hebrew.
const {leftToRight} = StyleSheet.create({leftToRight: {writingDirection: 'ltr', textAlign: 'left'}});

export interface TextProps extends BareTextProps {
    variant?: `${keyof typeof fonts}`;
    /** One of the theme's. */
    color?: string;
}

/** Paper's type scale as registered styles. Paper's own Text sets it inline, on every element. */
export function Text({variant = 'default', color, style, ...props}: TextProps) {
    const {colors} = useAppTheme();
    return <BareText {...props} style={[fonts[variant], leftToRight, inkOf(color ?? colors.onSurface), style]} />;
}
