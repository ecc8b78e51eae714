import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {NotLoaded} from '../../../components/page/Loaded';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {formatMoney, formatNumber, joinDetails} from '../../../locales/format';
import {demandByProduct} from '../../../services/harvest/dashboard';
import type {PlanFilter} from '../../../services/harvest/filter';
import {formatQuantity} from '../../../services/harvest/wording';
import type {FilterParams} from '../filterParams';

const MAX_SHOWN = 40;

/** It starts out of view and is the slowest to sum, so it has a read of its own. */
export function DemandSection({filter, openPlans}: {filter: PlanFilter; openPlans(narrowing: FilterParams): void}) {
    const reading = useRead(demandByProduct, filter);
    const demand = reading.data ?? [];
    return (
        <Section
            rows
            title={t('harvest.dashboard.byProduct')}
            emptyText={reading.data?.length === 0 && t('harvest.dashboard.noDemand')}>
            {(!reading.data || !!reading.error) && <NotLoaded {...reading} />}
            {demand.slice(0, MAX_SHOWN).map(({productId, name, unit, doseUnit, quantity, packs, valueCents}) => (
                <Row
                    key={productId}
                    title={name}
                    subtitle={joinDetails(formatQuantity(quantity, doseUnit), `${formatNumber(packs)} × ${unit}`)}
                    value={formatMoney(valueCents, 0)}
                    onPress={() => openPlans({productId, label: name})}
                />
            ))}
            {demand.length > MAX_SHOWN && (
                <Row
                    icon="dots-horizontal"
                    title={t('harvest.dashboard.moreProducts', {count: demand.length - MAX_SHOWN})}
                />
            )}
        </Section>
    );
}
