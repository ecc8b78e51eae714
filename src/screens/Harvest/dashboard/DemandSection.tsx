import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {NotLoaded} from '../../../components/page/Loaded';
import type {Reading} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {formatMoney, formatNumber, joinDetails} from '../../../locales/format';
import type {InputDemand} from '../../../services/harvest/dashboard';
import {formatQuantity} from '../../../services/harvest/wording';
import type {FilterParams} from '../filterParams';

const MAX_SHOWN = 40;

export function DemandSection({
    reading,
    openPlans,
}: {
    reading: Reading<InputDemand>;
    openPlans(narrowing: FilterParams): void;
}) {
    const demand = reading.data?.byProduct ?? [];
    return (
        <Section
            rows
            title={t('harvest.dashboard.byProduct')}
            emptyText={reading.data?.byProduct.length === 0 && t('harvest.dashboard.noDemand')}>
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
