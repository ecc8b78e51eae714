import {useState} from 'react';
import {Banner} from '../../../components/detail/Banner';
import {Section} from '../../../components/detail/Section';
import {notify} from '../../../components/overlays/feedback';
import {Form, TextField} from '../../../components/form';
import {Sheet} from '../../../components/overlays/Sheet';
import {t} from '../../../locales';
import {type MoveName, MOVES} from '../../../rules/projects/stages';
import type {ProjectView} from '../../../services/projects/projectFile';
import {moveProject} from '../../../services/projects/projects';
import {Findings, Gaps} from './Gaps';

export function MoveSheet({file, move, onClose}: {file: ProjectView; move: MoveName; onClose(): void}) {
    // Sync may bring a newer version while the sheet is open; the decision is about the one that was read.
    const [seen] = useState(file.project);
    if (move === 'submit' && file.gaps.length > 0) {
        return (
            <Sheet title={t('projects.missing')} onClose={onClose}>
                <Gaps file={file} onLeave={onClose} />
            </Sheet>
        );
    }
    const label = t(`projects.moves.${move}`);
    const milestones = file.milestones.filter(milestone => milestone.progressPct < 100).length;
    const reports = file.visits.filter(visit => visit.status !== 'planned').length - file.inspections.length;
    return (
        <Form
            title={label}
            saveLabel={label}
            draftKey={`project/${seen.id}/move/${move}`}
            load={() => ({reason: ''})}
            save={({reason}) => moveProject(seen, move, reason)}
            onSaved={() => notify(t(`projects.moved.${move}`))}
            onClose={onClose}>
            {(move === 'submit' || move === 'approve') && file.findings.length > 0 && (
                <Section rows title={t('lender.desk.sendAnyway')}>
                    <Findings file={file} onLeave={onClose} />
                </Section>
            )}
            {move === 'submit' && <Banner>{t('projects.submitHint')}</Banner>}
            {move === 'complete' && milestones + reports > 0 && (
                <Banner tone="warning">{t('projects.stillOpen', {milestones, reports})}</Banner>
            )}
            {MOVES[move].to === 'closed' && !!file.account?.owedCents && (
                <Banner tone="warning">{t('projects.stillOwed', {owedCents: file.account.owedCents})}</Banner>
            )}
            {MOVES[move].to === 'closed' && <Banner>{t('projects.closingHint')}</Banner>}
            <TextField
                name="reason"
                label={t(MOVES[move].needsReason ? 'common.reason' : 'projects.comment')}
                multiline
            />
        </Form>
    );
}
