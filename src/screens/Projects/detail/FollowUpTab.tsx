import {useState} from 'react';
import {Banner} from '../../../components/detail/Banner';
import {t} from '../../../locales';
import {hasBeenApproved} from '../../../rules/projects/stages';
import {Inspections} from './Inspections';
import {Milestones} from './Milestones';
import {Contract, type EntryDraft, EntrySheet, Instalments, Spending} from './Money';
import type {TabProps} from './tab';

export function FollowUpTab({file}: TabProps) {
    const {project} = file;
    const [entry, setEntry] = useState<EntryDraft>();
    if (!hasBeenApproved(project) && !file.events.some(event => event.move === 'approve')) {
        return (
            <>
                {project.stage !== 'closed' && <Banner>{t('projects.contract.afterApproval')}</Banner>}
                <Milestones file={file} />
            </>
        );
    }
    return (
        <>
            {project.type === 'financing' && <Contract file={file} edit={setEntry} />}
            <Milestones file={file} />
            <Inspections file={file} />
            <Instalments file={file} edit={setEntry} />
            <Spending file={file} edit={setEntry} />
            {entry && <EntrySheet file={file} entry={entry} onClose={() => setEntry(undefined)} />}
        </>
    );
}
