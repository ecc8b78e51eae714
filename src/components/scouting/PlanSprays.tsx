import {amountText} from '../../factories/visits/sprayWording';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import {plannedAgainstApplied} from '../../services/scouting/planSprays';
import {Banner} from '../detail/Banner';
import {Section} from '../detail/Section';
import {Table} from '../lists/Table';
import {SprayRow} from './SprayRow';

/** For a harvest plan's page. It shows nothing until a spray has been advised for the crop. */
export function PlanSprays({planId}: {planId: string}) {
    const sprayed = useRead(plannedAgainstApplied, planId).data;
    if (!sprayed?.advised.length) {
        return null;
    }
    const {advised, lines, harvestDate} = sprayed;
    const {date: safe, unknownFor} = sprayed.safeHarvest;
    const [isTooEarly, isUnsure] = [!!safe && harvestDate < safe, unknownFor.length > 0];
    const safety = [
        safe && t(isUnsure ? 'sprays.plan.notBefore' : 'sprays.plan.safe', {date: formatDate(safe)}),
        isTooEarly && t('sprays.plan.tooEarly', {date: formatDate(harvestDate)}),
        isUnsure && t('sprays.plan.unknown', {products: unknownFor.join(', ')}),
    ].filter(Boolean);

    return (
        <>
            {safety.length > 0 && (
                <Banner tone={isTooEarly ? 'bad' : isUnsure ? 'warning' : 'info'}>{safety.join(' ')}</Banner>
            )}
            <Section rows title={t('sprays.plan.title')}>
                {lines.length > 0 && (
                    <Table
                        label={t('sprays.plan.title')}
                        items={lines}
                        columns={[
                            {title: t('visits.record.product'), isText: true, width: 140, cell: line => line.name},
                            ...(['planned', 'applied'] as const).map(key => ({
                                title: t(`sprays.plan.${key}`),
                                width: 90,
                                cell: (line: (typeof lines)[number]) => amountText(line[key], line.doseUnit) || '–',
                            })),
                        ]}
                    />
                )}
                {advised.map(advice => (
                    <SprayRow key={advice.spray.id} {...advice} />
                ))}
            </Section>
        </>
    );
}
