import {type Actions, attempt, givenActions} from './feedback';
import {Row} from './Row';
import {Sheet} from './Sheet';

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
                            void attempt(onPress);
                        }}
                    />
                ))}
        </Sheet>
    );
}
