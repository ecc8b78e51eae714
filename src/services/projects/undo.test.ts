import {describeUndo} from '../../../testing/undo';
import {openSampleWorkspace} from '../../../testing/workspace';
import {Milestone, Project, ProjectDocument, ProjectEntry, ProjectTemplate} from '../../entities';
import {db, removeRecord, sql} from '../database';
import {replaceCrop, replaceLine} from './budget';
import {fillFromPlans} from './plans';

const any = async (random, entity, condition = sql`1`) =>
    random.pick(await db.find(entity, sql`${condition} ORDER BY id`));
const IS_IDEA = sql`stage = 'idea'`;
const OF_AN_IDEA = sql`customerId IN (SELECT customerId FROM project WHERE ${IS_IDEA})`;
const onIdea = change => async random => change(await any(random, Project, IS_IDEA), random);
const removing = (entity, condition?) => async random =>
    removeRecord(entity, (await any(random, entity, condition)).id);

describeUndo(
    'projects',
    {
        'removing a budget line': onIdea(({id, lines}, random) => replaceLine(id, random.pick(lines), null)),
        'removing a crop': onIdea(({id, crops}) => replaceCrop(id, crops[0] ?? null, null)),
        'updating from plans': onIdea(({id, crops}) =>
            fillFromPlans(
                id,
                crops.slice(1).map(crop => crop.key),
            ),
        ),
        'deleting an idea': removing(Project, IS_IDEA),
        'deleting a milestone': removing(Milestone, OF_AN_IDEA),
        'deleting a document': removing(ProjectDocument, OF_AN_IDEA),
        'deleting a disbursement or spending': removing(ProjectEntry),
        'deleting a template': removing(ProjectTemplate),
    },
    {seeds: 2, open: () => openSampleWorkspace({customers: 32})},
);
