import {Row} from '../../../components/lists/Row';
import type {StatusProps} from '../../../components/detail/Status';
import type {Project} from '../../../entities/Project';
import {standingOf} from '../../../factories/projects/facts';
import {t} from '../../../locales';
import {formatMoney, joinDetails} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import type {ProjectCard} from '../../../services/projects/pipeline';

export const KIND_ICONS = {
    cropCosts: 'sprout-outline',
    investment: 'tractor-variant',
    technical: 'clipboard-pulse-outline',
};

const TONES = {idea: 'neutral', submitted: 'warning', approved: 'info', executing: 'good', closed: 'neutral'} as const;

export function stageStatus(project: Pick<Project, 'stage' | 'outcome'>): StatusProps {
    return {label: standingOf(project), tone: project.outcome === 'rejected' ? 'bad' : TONES[project.stage]};
}

export const daysWaiting = (card: ProjectCard) =>
    card.stage !== 'closed' && t('projects.days', {count: card.daysInStage});

export function ProjectRow({card, hidesCustomer}: {card: ProjectCard; hidesCustomer?: boolean}) {
    const {go} = useNavigator();
    return (
        <Row
            icon={KIND_ICONS[card.kind]}
            title={card.title}
            subtitle={joinDetails(hidesCustomer ? card.season : card.customerName, daysWaiting(card))}
            value={formatMoney(card.budgetCents, 0)}
            status={stageStatus(card)}
            syncState={card.syncState}
            onPress={() => go('Projects/Detail', {id: card.id})}
        />
    );
}
