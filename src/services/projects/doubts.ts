import {Project} from '../../entities/Project';
import {ProjectContract} from '../../entities/ProjectContract';
import {addMonths, dateAt} from '../../rules/dates';
import {defineDoubt, oddDate} from '../doubts/doubt';

export const contractDoubts = defineDoubt(ProjectContract, async (contract, reader, today) => {
    const project = await reader.require(Project, contract.projectId);
    const span = {from: addMonths(dateAt(project.createdAt), -6), to: today};
    return [oddDate('answeredOn', contract.answeredOn, span), oddDate('signedOn', contract.signedOn, span)];
});
