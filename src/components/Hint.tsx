import type {TextProps} from 'react-native';
import {Text} from 'react-native-paper';
import {useAppTheme} from '../styles/theme';

/** Secondary text. */
export function Hint({style, small, children, ...props}: TextProps & {small?: boolean}) {
    const {colors} = useAppTheme();
    return (
        <Text {...props} variant={small ? 'bodySmall' : 'bodyMedium'} style={[{color: colors.onSurfaceVariant}, style]}>
            {children}
        </Text>
    );
}
