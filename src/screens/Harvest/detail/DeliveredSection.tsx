import {BarList} from '../../../components/charts/BarList';
import {Section} from '../../../components/detail/Section';
import {sumOf} from '../../../lib/lists';
import {t} from '../../../locales';
import {formatDate, formatPercent} from '../../../locales/format';
import {planMeasures} from '../../../locales/planMeasures';
import {useNavigator} from '../../../navigation/context';
import type {PlanDetail} from '../../../services/harvest/detail';

export function DeliveredSection({detail: {plan, receipts}}: {detail: PlanDetail}) {
    const {go} = useNavigator();
    if (receipts.length === 0 && plan.status !== 'harvested') {
        return null;
    }
    const show = planMeasures(plan, plan.crop);
    const kg = sumOf(receipts, receipt => receipt.netKg);
    const bar = {
        label: t('harvest.delivered.of', {delivered: show.mass(kg), expected: show.mass(plan.currentKg)}),
        amount: kg,
        onPress: () => go('Receipts/List', {planId: plan.id}),
        text: plan.currentKg > 0 ? formatPercent(kg / plan.currentKg) : '',
        detail:
            receipts.length === 0
                ? t('harvest.delivered.none')
                : t('harvest.delivered.receipts', {count: receipts.length, date: formatDate(receipts[0].date)}),
    };
    return (
        <Section rows title={t('harvest.delivered.title')}>
            <BarList bars={[bar]} full={plan.currentKg} />
        </Section>
    );
}
