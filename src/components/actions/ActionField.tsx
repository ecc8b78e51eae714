import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {TacticalAction} from '../../entities/TacticalAction';
import {useRead, useRecord} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import {fittingActions, workOf} from '../../services/actions/fitting';
import {SelectInput, useField, usePropose} from '../form';

/** Links a visit or order to an action that it fits, and proposes one for a new record. With none, it stays out of the way. */
export function ActionField() {
    const field = useField<string | null>('actionId');
    const propose = usePropose();
    const [id, customerId, date, lines, createdAt] = useWatch({
        name: ['id', 'customerId', 'date', 'lines', 'createdAt'],
    });
    const {data: fitting} = useRead(fittingActions, workOf({id, customerId, date, lines}));
    const {data: chosen} = useRecord(TacticalAction, field.value);
    const [wantsNone, setWantsNone] = useState(false);

    const current = field.value ?? null;
    const isSettled = !fitting || !!createdAt || wantsNone || fitting.some(action => action.id === current);
    const proposed = isSettled ? current : fitting[0]?.id ?? null;
    useEffect(() => {
        if (proposed !== current) {
            propose('actionId', proposed);
        }
    }, [propose, proposed, current]);

    return (
        (!!fitting?.length || !!chosen) && (
            <SelectInput
                {...field}
                label={t('actions.one')}
                noneLabel={t('common.noneFeminine')}
                options={fitting?.map(action => ({
                    value: action.id,
                    label: action.title,
                    detail: formatDate(action.deadline),
                }))}
                chosenLabel={chosen?.title}
                onChosen={value => setWantsNone(value === null)}
            />
        )
    );
}
