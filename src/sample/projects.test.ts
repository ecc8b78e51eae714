import {expect, it} from 'vitest';
import {CreditLine, Project} from '../entities';
import {contentGaps} from '../entities/projectReadiness';
import {STAGES} from '../rules/projects/stages';
import {buildSample} from './index';

it.each(['2027-03-31', '2027-07-01', '2028-11-15'])('has a sound project at each stage on %s', day => {
    const sample = buildSample({seed: 1, customers: 40, now: Date.parse(`${day}T15:00Z`)});
    const projects = sample.all(Project);
    expect(new Set(projects.map(project => project.stage))).toEqual(new Set(STAGES));
    expect(projects.flatMap(project => contentGaps(project, sample.all(CreditLine)))).toEqual([]);
});
