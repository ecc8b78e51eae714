import {Meter} from '../../components/charts/Meter';
import type {RowProps} from '../../components/lists/Row';
import type {StatusProps} from '../../components/detail/Status';
import {t} from '../../locales';
import {type ActionRow, stateOf} from '../../services/actions/actions';
import {today} from '../../services/session/clock';
import {currentSession} from '../../services/session';

const TONES = {running: 'info', overdue: 'bad', reached: 'good', closed: 'neutral'} as const;

export function actionStatus(action: ActionRow): StatusProps {
    const state = stateOf(action, today());
    return {label: t(`actions.states.${state}`), tone: TONES[state]};
}

export function actionRow(action: ActionRow): RowProps {
    const {deadline, title, progress, goalCount, syncState} = action;
    return {
        date: deadline,
        title,
        subtitle: t(currentSession().actor.role === 'agent' ? 'actions.yoursOf' : 'actions.of', {
            done: progress,
            target: goalCount,
        }),
        status: actionStatus(action),
        syncState,
        children: <Meter label={t('actions.progress')} fraction={progress / goalCount} />,
    };
}
