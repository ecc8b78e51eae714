import {useAppTheme} from '../../styles/theme';
import {Text, type TextProps} from './Text';

/** Secondary text. */
export function Hint({small, ...props}: TextProps & {small?: boolean}) {
    const {colors} = useAppTheme();
    return <Text variant={small ? 'bodySmall' : 'bodyMedium'} color={colors.onSurfaceVariant} {...props} />;
}
