import {StyleSheet} from 'react-native';
import {memoize} from '../lib/lists';

/**
 * A colour of the theme as a registered style. In a browser that is one class, where an inline colour is parsed and
 * set again on every element, so the parts that a screen draws by the hundred use these.
 */
function registered<Property extends 'color' | 'backgroundColor' | 'borderColor'>(property: Property) {
    return memoize(color => StyleSheet.create({paint: {[property]: color}}).paint as Record<Property, string>);
}

export const inkOf = registered('color');
export const groundOf = registered('backgroundColor');
export const edgeOf = registered('borderColor');
