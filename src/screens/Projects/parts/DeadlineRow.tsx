import {Row} from '../../../components/lists/Row';
import {t} from '../../../locales';
import {formatMoney, joinDetails} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {today} from '../../../services/session/clock';
import type {ProjectAlert} from '../../../services/projects/alerts';

export function DeadlineRow({alert}: {alert: ProjectAlert}) {
    const {go} = useNavigator();
    const {kind, subject, amountCents, projectId} = alert;
    return (
        <Row
            date={alert.date}
            title={t(`projects.alerts.${kind}`, {subject, amount: formatMoney(amountCents ?? 0)})}
            subtitle={joinDetails(alert.customerName, alert.title)}
            status={
                alert.date < today() && {
                    label: t(kind === 'paper' ? 'projects.papers.expired' : 'projects.milestones.late'),
                    tone: 'bad',
                }
            }
            onPress={() =>
                kind === 'report'
                    ? go('Projects/Inspection', {visitId: alert.id})
                    : go('Projects/Detail', {id: projectId, tab: kind === 'paper' ? 'documents' : 'followUp'})
            }
        />
    );
}
