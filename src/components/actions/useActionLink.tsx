import {type ReactNode, useState} from 'react';
import type {SalesOrder} from '../../entities/SalesOrder';
import type {Visit} from '../../entities/Visit';
import {useRead} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {t} from '../../locales';
import {fittingActions, type Linkable, workOf} from '../../services/actions/fitting';
import {RecordForm} from '../form';
import type {Action} from '../overlays/feedback';
import {ActionField} from './ActionField';

/** For a visit or order that has no form any more: the menu's entry that links it to an action, and its sheet. */
export function useActionLink(entity: typeof SalesOrder | typeof Visit, record: Linkable): [Action | false, ReactNode] {
    const [isOpen, setIsOpen] = useState(false);
    const {data: fitting = []} = useRead(fittingActions, workOf(record));
    const isOffered = useMayWrite(entity) && (fitting.length > 0 || !!record.actionId);
    return [
        isOffered && {label: t('actions.link'), icon: 'flag-outline', onPress: () => setIsOpen(true)},
        isOpen && (
            <RecordForm
                entity={entity}
                id={record.id}
                draftKey={null}
                title={t('actions.link')}
                onClose={() => setIsOpen(false)}>
                <ActionField />
            </RecordForm>
        ),
    ];
}
