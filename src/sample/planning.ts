import {User} from '../entities/User';
import {WorkProfile, workProfileId} from '../entities/WorkProfile';
import {TOWNS} from './land';
import type {Sample} from './sample';

export function addPlanning(sample: Sample): void {
    const agents = sample.all(User).filter(user => user.role === 'agent');
    agents.forEach((agent, index) => {
        const {lat, lng} = TOWNS[index % TOWNS.length];
        sample.add(WorkProfile, {id: workProfileId(agent.id), agentId: agent.id, base: {lat, lng, manual: true}});
    });
}
