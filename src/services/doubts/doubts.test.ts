import {expect, test, vi} from 'vitest';
import {openProjectWorkspace} from '../../../testing/projects';
import {ProjectContract} from '../../entities';
import {addDays} from '../../rules/dates';
import {db, updateRecord} from '../database';
import {today} from '../session/clock';
import {questioning} from '.';

test('a doubtful save is refused by its field on "no", kept on "yes", and not asked about again', async () => {
    const {approved, sign} = await openProjectWorkspace();
    const project = await approved();
    const signAhead = () => sign(project, {signedOn: addDays(today(), 45)});
    const [no, yes] = [vi.fn(async () => false), vi.fn(async () => true)];

    await expect(questioning(no, signAhead)).rejects.toMatchObject({problems: [{path: 'signedOn'}]});
    expect((await db.find(ProjectContract)).filter(({projectId}) => projectId === project.id)).toEqual([]);

    const {id} = await questioning(yes, signAhead);
    await questioning(yes, () => updateRecord(ProjectContract, id, {note: 'Checked'}));
    expect(yes).toHaveBeenCalledTimes(1);
    expect(await db.require(ProjectContract, id)).toMatchObject({signedOn: addDays(today(), 45), note: 'Checked'});
});
