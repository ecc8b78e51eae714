import {Row} from '../../components/lists/Row';
import {RowsIfAny, Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatInstant} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {forgottenAt} from '../../rules/visits/checkIn';
import {visitsUnderWay} from '../../services/visits/record/checkIn';
import {keptReports} from '../../services/visits/record/reports';
import {followUpsAsked} from '../../services/team/team';
import {shareKeptReport} from './record/useVisitActions';

/** The visit that the user is checked in to, her supervisor's requests, and reports of visits that she cannot open. */
export default function HomeCard() {
    const {go} = useNavigator();
    const underWay = useRead(visitsUnderWay).data ?? [];
    const followUps = useRead(followUpsAsked).data ?? [];
    const kept = useRead(keptReports).data ?? [];

    return (
        <>
            {underWay.map(({id, customerName, checkIn, durationMin, zone}) => {
                const since = checkIn?.time ?? 0;
                const isForgotten = Date.now() > forgottenAt(since, durationMin);
                return (
                    <Section
                        key={id}
                        rows
                        title={t(isForgotten ? 'visits.record.forgotten.title' : 'visits.record.atTheFarm')}>
                        <Row
                            icon={isForgotten ? 'clock-alert-outline' : 'map-marker-check'}
                            tone={isForgotten ? 'warning' : 'good'}
                            title={customerName}
                            subtitle={t('visits.record.checkedInAt', {time: formatInstant(since, zone)})}
                            onPress={() => go('Visits/Detail', {id})}
                        />
                    </Section>
                );
            })}
            <RowsIfAny title={t('team.followUps')}>
                {followUps.map(({id, date, customerName, comment}) => (
                    <Row
                        key={id}
                        date={date}
                        title={customerName}
                        subtitle={comment}
                        onPress={() => go('Visits/Detail', {id})}
                    />
                ))}
            </RowsIfAny>
            <RowsIfAny title={t('visits.record.kept.list')}>
                {kept.map(report => (
                    <Row
                        key={report.visitId}
                        date={report.date}
                        title={report.customerName}
                        subtitle={t('visits.record.shareReport')}
                        onPress={() => shareKeptReport(report)}
                    />
                ))}
            </RowsIfAny>
        </>
    );
}
