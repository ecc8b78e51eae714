import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {DateTime} from 'luxon';
import {useState} from 'react';
import {Platform} from 'react-native';
import {t} from '../../locales';
import {currentLanguage} from '../../locales/language';
import {ActionIcon, Buttons} from '../controls/Buttons';
import {Sheet} from '../overlays/Sheet';

export interface PickerButtonProps {
    mode: 'date' | 'time';
    label: string;
    /** `2027-01-31` or `14:30`. */
    value: string;
    onPick(value: string): void;
}

const FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

/** Opens the platform's own calendar or clock. */
export function PickerButton({mode, label, value, onPick}: PickerButtonProps) {
    const [turned, setTurned] = useState<Date | null>(null);
    const pick = (date: Date) => onPick(DateTime.fromJSDate(date).toFormat(FORMATS[mode]));

    function open() {
        const start = DateTime.fromISO(value).toJSDate();
        if (Platform.OS === 'android') {
            DateTimePickerAndroid.open({mode, value: start, is24Hour: true, onValueChange: (_, date) => pick(date)});
        } else {
            setTurned(start);
        }
    }

    function finish(date: Date) {
        pick(date);
        setTurned(null);
    }

    return (
        <>
            <ActionIcon label={label} icon={mode === 'date' ? 'calendar' : 'clock-outline'} onPress={open} />
            {turned && (
                <Sheet padded title={label} onClose={() => setTurned(null)}>
                    <DateTimePicker
                        mode={mode}
                        display={mode === 'date' ? 'inline' : 'spinner'}
                        locale={currentLanguage()}
                        value={turned}
                        onValueChange={(_, date) => setTurned(date)}
                    />
                    <Buttons actions={[{label: t('common.done'), onPress: () => finish(turned)}]} />
                </Sheet>
            )}
        </>
    );
}
