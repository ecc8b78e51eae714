import {Organization, User} from '../src/entities';
import {newId} from '../src/lib/ids';
import type {Role} from '../src/rules/roles';
import {buildSample, storeSample} from '../src/sample';
import {emptySample, type Sample, type SampleOptions} from '../src/sample/sample';
import {openStore} from '../src/services/database/store';
import {beginSession, endSession} from '../src/services/session';

export async function openWorkspace(sample: Sample) {
    await endSession();
    const store = await openStore(newId());
    await storeSample(store, sample);
    const withRole = (role: Role) => sample.all(User).filter(user => user.role === role);
    const [agent, otherAgent] = withRole('agent');
    const [[admin], [supervisor], [analyst]] = [withRole('admin'), withRole('supervisor'), withRole('analyst')];
    const users = {agent, otherAgent, admin, supervisor, analyst};
    const actAs = (who: keyof typeof users) => beginSession(store, users[who].id);
    await actAs('agent');
    return {store, sample, users, actAs};
}

/** A real database with an organisation and a user of each role, and nothing else. The agent is signed in. */
export function openEmptyWorkspace() {
    const sample = emptySample({seed: 1, customers: 0, now: Date.now()});
    sample.add(Organization, {id: sample.orgId, name: 'Test co-operative'});
    (['admin', 'supervisor', 'analyst', 'agent', 'agent'] as const).forEach((role, index) =>
        sample.add(User, {name: `${role} ${index}`, email: `${role}${index}@example.com`, role}),
    );
    return openWorkspace(sample);
}

/** A real, writable database holding a made-up organisation. The agent is signed in. */
export function openSampleWorkspace(options: Partial<SampleOptions> = {}) {
    return openWorkspace(buildSample({seed: 1, customers: 40, now: Date.now(), ...options}));
}
