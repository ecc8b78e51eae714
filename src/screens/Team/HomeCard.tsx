import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useRead} from '../../components/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {datesOf} from '../../rules/farm/tally';
import {today} from '../../services/clock';
import {COUNT_LIMIT} from '../../services/database';
import {countToReview} from '../../services/farm/team';

export default function HomeCard() {
    const {go} = useNavigator();
    const count = useRead(countToReview, {...datesOf('last7', today()), filter: 'waiting'}).data;
    return (
        !!count && (
            <Section rows>
                <Row
                    icon="clipboard-check-outline"
                    tone="info"
                    title={
                        count < COUNT_LIMIT ? t('team.waiting', {count}) : t('team.manyWaiting', {least: COUNT_LIMIT})
                    }
                    subtitle={t('team.periods.last7')}
                    onPress={() => go('Team/Reviews', {period: 'last7'})}
                />
            </Section>
        )
    );
}
