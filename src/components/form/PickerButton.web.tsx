import {useRef} from 'react';
import {View} from 'react-native';
import {ActionIcon} from '../controls/Buttons';
import type {PickerButtonProps} from './PickerButton';

const unseen = {position: 'absolute', inset: 0, width: '100%', visibility: 'hidden'} as const;

export function PickerButton({mode, label, value, onPick}: PickerButtonProps) {
    const input = useRef<HTMLInputElement>(null);
    return (
        <View>
            <input
                ref={input}
                type={mode}
                value={value}
                style={unseen}
                onChange={({target}) => target.value && onPick(target.value)}
            />
            <ActionIcon
                label={label}
                icon={mode === 'date' ? 'calendar' : 'clock-outline'}
                onPress={() => input.current?.showPicker()}
            />
        </View>
    );
}
