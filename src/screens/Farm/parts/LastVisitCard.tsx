import {View} from 'react-native';
import {Hint} from '../../../components/Hint';
import {ListHeading} from '../../../components/PagedList';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useRead} from '../../../components/useRead';
import {t} from '../../../locales';
import {formatDate, joinDetails} from '../../../locales/format';
import type {Slots} from '../../../navigation/area';
import {useNavigator} from '../../../navigation/context';
import {daysBetween} from '../../../rules/dates';
import {today} from '../../../services/clock';
import {loadHistory} from '../../../services/farm/visitFile';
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
        <Section rows title={t('farm.lastVisit')} emptyText={!visit && t('farm.firstVisit')}>
            {!!visit && (
                <>
                    <Row
                        date={visit.date}
                        title={visit.purpose || t('farm.kinds.visit')}
                        subtitle={joinDetails(
                            visit.date === today()
                                ? t('common.today')
                                : t('farm.daysAgo', {count: daysBetween(visit.date, today())}),
                            last.agent.name,
                        )}
                        onPress={() => go('Visits/Detail', {id: visit.id})}
                    />
                    {!!(visit.notes || visit.internalNotes) && (
                        <View style={layout.padded}>
                            {!!visit.notes && <Text variant="bodyMedium">{visit.notes}</Text>}
                            {!!visit.internalNotes && (
                                <Hint>{`${t('farm.internalNotes')}: ${visit.internalNotes}`}</Hint>
                            )}
                        </View>
                    )}
                    {visit.observations.map(seen => (
                        <ObservationRow key={seen.id} seen={seen} file={last} />
                    ))}
                    {!!lastAdvice && (
                        <ListHeading>{t('farm.advisedOn', {date: formatDate(lastAdvice.date)})}</ListHeading>
                    )}
                    {lastAdvice?.recommendations.map(advice => (
                        <RecommendationRow key={advice.id} advice={advice} file={last} />
                    ))}
                </>
            )}
        </Section>
    );
}
