import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {type ComponentProps, memo} from 'react';
import {useAppTheme} from '../../styles/theme';

type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

/** An icon. It is decoration: the text or control beside it carries the name. */
export const Glyph = memo(({name, size = 24, color}: {name: string; size?: number; color?: string}) => {
    const {colors} = useAppTheme();
    return (
        <MaterialDesignIcons aria-hidden name={name as IconName} size={size} color={color ?? colors.onSurfaceVariant} />
    );
});
