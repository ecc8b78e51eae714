import {SalesOrder} from '../../entities/SalesOrder';
import {TacticalAction} from '../../entities/TacticalAction';
import {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {addDays, instantAt, weekdayOf} from '../../rules/dates';
import {MORNING_MINUTE, type ReminderSource} from '../reminders/source';
import {currentSession} from '../session';
import {listOverdueActions} from './actions';

/** One on the morning after an unmet deadline, and then each Monday until the action is closed. */
export const overdueActions: ReminderSource = {
    tables: [TacticalAction, Visit, SalesOrder],
    async find({days}) {
        const actions =
            currentSession().actor.role === 'analyst' ? [] : await listOverdueActions(days[days.length - 1]);
        return actions.flatMap(({id, title, deadline}) =>
            days
                .filter(day => day === addDays(deadline, 1) || (day > deadline && weekdayOf(day) === 1))
                .map(day => ({
                    id: `action-${id}-${day}`,
                    at: instantAt(day, MORNING_MINUTE),
                    title: t('actions.overdueOne'),
                    body: title,
                })),
        );
    },
};
