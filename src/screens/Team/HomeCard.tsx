import {Row} from '../../components/lists/Row';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {datesOf} from '../../rules/visits/tally';
import {today} from '../../services/session/clock';
import {COUNT_LIMIT} from '../../services/database';
import {countTeamDay, countToReview} from '../../services/team/team';

export default function HomeCard() {
    const {go} = useNavigator();
    const count = useRead(countToReview, {...datesOf('last7', today()), filter: 'waiting'}).data;
    const day = useRead(countTeamDay, today()).data;
    return (
        !!(count || day?.total) && (
            <Section title={t('team.title')} rows>
                {!!day?.total && (
                    <Row
                        icon="map-marker-multiple-outline"
                        title={t('team.inTheFieldToday')}
                        subtitle={t('visits.agenda.doneOf', day)}
                        onPress={() => go('Team/Agenda')}
                    />
                )}
                {!!count && (
                    <Row
                        icon="clipboard-check-outline"
                        title={
                            count < COUNT_LIMIT
                                ? t('team.waiting', {count})
                                : t('team.manyWaiting', {least: COUNT_LIMIT})
                        }
                        subtitle={t('team.periods.last7')}
                        onPress={() => go('Team/Reviews', {period: 'last7'})}
                    />
                )}
            </Section>
        )
    );
}
