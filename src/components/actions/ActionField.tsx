import {TacticalAction} from '../../entities/TacticalAction';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import {listOpenActions} from '../../services/actions/actions';
import {SelectInput, useField} from '../form';
import {useRead, useRecord} from '../../hooks/useRead';

/** Links a visit or order to a tactical action. It stays out of the way while there is none to choose. */
export function ActionField() {
    const field = useField<string | null>('actionId');
    const {data: open = []} = useRead(listOpenActions);
    const {data: chosen} = useRecord(TacticalAction, field.value);
    const options = open.map(({id, title, deadline}) => ({value: id, label: title, detail: formatDate(deadline)}));
    return (
        (open.length > 0 || !!chosen) && (
            <SelectInput
                {...field}
                label={t('actions.one')}
                noneLabel={t('common.noneFeminine')}
                options={options}
                chosenLabel={chosen?.title}
            />
        )
    );
}
