import {View} from 'react-native';
import {FieldLabel} from '../form';
import {Chips, type ChipsProps} from './Chips';

/** Chips under their label, as a form's fields are. */
export function LabelledChips<Value>(props: ChipsProps<Value>) {
    return (
        <View>
            <FieldLabel>{props.label}</FieldLabel>
            <Chips {...props} />
        </View>
    );
}
