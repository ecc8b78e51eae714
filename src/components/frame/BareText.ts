import type {TextProps} from 'react-native';

export {Text as BareText} from 'react-native';

export type BareTextProps = Pick<
    TextProps,
    'children' | 'style' | 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'testID' | 'aria-hidden'
> & {role?: 'heading' | 'alert' | 'status'; 'aria-level'?: 1 | 2 | 3; 'aria-live'?: 'polite'};
