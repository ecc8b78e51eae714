import {RowsIfAny} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {today} from '../../services/session/clock';
import {listNeeds} from '../../services/insights/needs';
import {currentSeasons} from '../../services/insights/signals';
import {NeedRow} from './NeedRow';

const SHOWN = 3;

/** On the customer's page and in the briefing before a visit. */
export default function OpportunitiesCard({customerId}: {customerId: string}) {
    const {go} = useNavigator();
    const {data: needs = []} = useRead(listNeeds, {
        customerId,
        seasons: currentSeasons(today()),
        today: today(),
        shown: 'open',
    });
    return (
        <RowsIfAny
            title={t('opportunities.title')}
            actions={[
                needs.length > SHOWN && {
                    label: t('common.seeAll'),
                    onPress: () => go('Insights/Opportunities', {customerId}),
                },
            ]}>
            {needs.slice(0, SHOWN).map(need => (
                <NeedRow key={need.id} need={need} ofCustomer />
            ))}
        </RowsIfAny>
    );
}
