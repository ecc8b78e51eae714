import {describeUndo} from '../../../testing/undo';
import {Visit} from '../../entities';
import {addDays} from '../../rules/dates';
import {db, removeRecord, sql} from '../database';
import {today} from '../session/clock';
import {cancelVisit, changeVisit, moveDay} from './agenda/scheduling';

const planned = async random => random.pick(await db.find(Visit, sql`status = 'planned' ORDER BY id`));
const someDay = random => addDays(today(), random.int(0, 20));
const someReach = random => random.pick(['one', 'later']);

describeUndo('visits', {
    cancelling: async random => cancelVisit((await planned(random)).id, 'Rain', someReach(random)),
    moving: async random => changeVisit((await planned(random)).id, {date: someDay(random)}, someReach(random)),
    deleting: async random => removeRecord(Visit, (await planned(random)).id),
    async 'moving a day'(random) {
        const {agentId, date} = await planned(random);
        return moveDay(agentId, date, someDay(random));
    },
});
