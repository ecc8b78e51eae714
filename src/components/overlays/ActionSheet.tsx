import {Platform} from 'react-native';
import {type Actions, attempt, givenActions} from './feedback';
import {Row} from '../lists/Row';
import {Sheet} from './Sheet';

// On iOS a picker or share sheet that opens over a closing modal is closed along with it.
const IOS_CLOSING_MS = 250;

export function ActionSheet({title, actions, onClose}: {title: string; actions: Actions; onClose(): void}) {
    return (
        <Sheet title={title} onClose={onClose}>
            {givenActions(actions)
                .filter(action => !action.disabled)
                .map(({label, icon, destructive, onPress}) => (
                    <Row
                        key={label}
                        title={label}
                        icon={icon}
                        tone={destructive ? 'bad' : undefined}
                        onPress={() => {
                            onClose();
                            if (Platform.OS === 'ios') {
                                setTimeout(() => attempt(onPress), IOS_CLOSING_MS);
                            } else {
                                void attempt(onPress);
                            }
                        }}
                    />
                ))}
        </Sheet>
    );
}
