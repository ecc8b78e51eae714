import type {TextProps} from 'react-native';

export {Text as BareText} from 'react-native';

/** Only phones call `onLayout`. */
export type BareTextProps = Pick<
    TextProps,
    'children' | 'style' | 'numberOfLines' | 'selectable' | 'testID' | 'aria-hidden' | 'onLayout'
> & {role?: 'heading' | 'alert'; 'aria-level'?: 1 | 2 | 3; 'aria-live'?: 'polite'};
