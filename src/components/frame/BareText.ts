import type {TextProps} from 'react-native';

export {Text as BareText} from 'react-native';

export type BareTextProps = Pick<
    TextProps,
    'children' | 'style' | 'numberOfLines' | 'selectable' | 'testID' | 'aria-hidden'
> & {role?: 'heading' | 'alert'; 'aria-level'?: 1 | 2 | 3; 'aria-live'?: 'polite'};
