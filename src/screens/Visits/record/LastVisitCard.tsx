import {View} from 'react-native';
import {Hint} from '../../../components/text/Hint';
import {ListHeading} from '../../../components/lists/PagedList';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {SprayRow} from '../../../components/scouting/SprayRow';
import {Text} from '../../../components/text/Text';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {formatDate, joinDetails} from '../../../locales/format';
import type {Slots} from '../../../navigation/area';
import {useNavigator} from '../../../navigation/context';
import {daysBetween} from '../../../rules/dates';
import {today} from '../../../services/session/clock';
import {loadHistory} from '../../../services/visits/record/visitFile';
import {layout} from '../../../styles/layout';
import {ObservationRow, RecommendationRow} from './rows';

export default function LastVisitCard({visitId}: Slots['briefing']) {
    const {go} = useNavigator();
    const history = useRead(loadHistory, visitId).data;
    if (!history) {
        return null;
    }
    const {last, lastAdvice} = history;
    const visit = last?.visit;

    return (
        <Section rows title={t('visits.record.lastVisit')} emptyText={!visit && t('visits.record.firstVisit')}>
            {!!visit && (
                <>
                    <Row
                        date={visit.date}
                        title={visit.purpose || t('visits.record.kinds.visit')}
                        subtitle={joinDetails(
                            visit.date === today()
                                ? t('common.today')
                                : t('visits.record.daysAgo', {count: daysBetween(visit.date, today())}),
                            last.agent.name,
                        )}
                        onPress={() => go('Visits/Detail', {id: visit.id})}
                    />
                    {!!(visit.notes || visit.internalNotes) && (
                        <View style={layout.padded}>
                            {!!visit.notes && <Text variant="bodyMedium">{visit.notes}</Text>}
                            {!!visit.internalNotes && (
                                <Hint>{`${t('visits.record.internalNotes')}: ${visit.internalNotes}`}</Hint>
                            )}
                        </View>
                    )}
                    {visit.observations.map(seen => (
                        <ObservationRow key={seen.id} seen={seen} file={last} />
                    ))}
                    {!!lastAdvice && (
                        <ListHeading>{t('visits.record.advisedOn', {date: formatDate(lastAdvice.date)})}</ListHeading>
                    )}
                    {lastAdvice?.sprays.map(spray => (
                        <SprayRow key={spray.id} visit={lastAdvice} spray={spray} />
                    ))}
                    {lastAdvice?.recommendations.map(advice => (
                        <RecommendationRow key={advice.id} advice={advice} file={last} />
                    ))}
                </>
            )}
        </Section>
    );
}
