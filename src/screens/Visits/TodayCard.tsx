import {StyleSheet, View} from 'react-native';
import {Buttons} from '../../components/controls/Buttons';
import {Hint} from '../../components/text/Hint';
import {Loaded} from '../../components/page/Loaded';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {loadDay} from '../../services/visits/agenda/agenda';
import {today} from '../../services/session/clock';
import {layout} from '../../styles/layout';
import {DayRows} from './DayRows';
import {dayHeadline, keptVisits} from './dayTexts';
import {usePlanningLinks} from './usePlanningLinks';

export default function TodayCard() {
    const {go} = useNavigator();
    const links = usePlanningLinks();
    const reading = useRead(loadDay, useSession().user.id, today());
    const route = {label: t('visits.route.open'), icon: 'map-marker-path', onPress: () => go('Visits/Route')};
    return (
        <Section title={t('visits.agenda.todaysVisits')} rows actions={[links.newVisit()]}>
            <Loaded reading={reading}>
                {day => (
                    <>
                        <View style={[layout.padded, styles.lead]}>
                            <Hint>{keptVisits(day).length > 0 ? dayHeadline(day) : t('visits.agenda.noneToday')}</Hint>
                            <Buttons
                                quiet={day.plan.stops.length === 0}
                                actions={[day.plan.stops.length > 0 && route, links.due()]}
                            />
                        </View>
                        <DayRows day={{...day, visits: keptVisits(day)}} />
                    </>
                )}
            </Loaded>
        </Section>
    );
}

const styles = StyleSheet.create({lead: {paddingTop: 0, paddingBottom: 12}});
