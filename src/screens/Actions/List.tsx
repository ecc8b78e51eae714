import {DocumentList} from '../../components/trade/DocumentList';
import {StatusChips} from '../../components/trade/StatusChips';
import type {SheetExport} from '../../factories/sheets/writeSheet';
import {useSession} from '../../hooks/useSession';
import {TacticalAction} from '../../entities/TacticalAction';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {type ActionRow, listActions} from '../../services/actions/actions';
import {actionRow, actionStatus} from './actionRow';

export default function List({status}: Routes['Actions/List']) {
    const {go} = useNavigator();
    const isAgent = useSession().user.role === 'agent';
    return (
        <DocumentList
            entity={TacticalAction}
            title={t('actions.title')}
            detail="Actions/Detail"
            add={{label: t('actions.add'), onPress: () => go('Actions/Form')}}
            empty={{icon: 'bullseye-arrow', title: t('actions.empty'), message: t('actions.emptyHint')}}
            list={listActions}
            filter={{status}}
            isFiltered={!!status}
            withoutSearch
            rowOf={actionRow}
            sheetOf={async (rows): Promise<SheetExport<ActionRow>> => ({
                name: t('actions.title'),
                rows,
                columns: [
                    {title: t('actions.name'), value: action => action.title},
                    {title: t('actions.deadline'), value: action => action.deadline, kind: 'date'},
                    {title: t('common.status'), value: action => actionStatus(action).label},
                    {title: t('actions.counts'), value: action => t(`actions.goals.${action.goal}`)},
                    {title: t('actions.target'), value: action => action.goalCount},
                    {title: t(isAgent ? 'actions.yourProgress' : 'actions.progress'), value: action => action.progress},
                ],
            })}>
            <StatusChips statuses={['open', 'closed'] as const} labelOf={each => t(`actions.filters.${each}`)} />
        </DocumentList>
    );
}
