import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useRead} from '../../components/useRead';
import {t} from '../../locales';
import {formatInstant} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {forgottenAt} from '../../rules/farm/checkIn';
import {visitsUnderWay} from '../../services/farm/checkIn';
import {keptReports} from '../../services/farm/reports';
import {followUpsAsked} from '../../services/farm/team';
import {shareKeptReport} from './parts/useVisitActions';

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
                    <Section key={id} rows title={t(isForgotten ? 'farm.forgotten.title' : 'farm.atTheFarm')}>
                        <Row
                            icon={isForgotten ? 'clock-alert-outline' : 'map-marker-check'}
                            tone={isForgotten ? 'warning' : 'good'}
                            title={customerName}
                            subtitle={t('farm.checkedInAt', {time: formatInstant(since, zone)})}
                            onPress={() => go('Visits/Detail', {id})}
                        />
                    </Section>
                );
            })}
            {followUps.length > 0 && (
                <Section rows title={t('team.followUps')}>
                    {followUps.map(({id, date, customerName, comment}) => (
                        <Row
                            key={id}
                            date={date}
                            title={customerName}
                            subtitle={comment}
                            onPress={() => go('Visits/Detail', {id})}
                        />
                    ))}
                </Section>
            )}
            {kept.length > 0 && (
                <Section rows title={t('farm.kept.list')}>
                    {kept.map(report => (
                        <Row
                            key={report.visitId}
                            date={report.date}
                            title={report.customerName}
                            subtitle={t('farm.shareReport')}
                            onPress={() => shareKeptReport(report)}
                        />
                    ))}
                </Section>
            )}
        </>
    );
}
