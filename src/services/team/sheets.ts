import type {SheetExport} from '../../factories/sheets/writeSheet';
import {doseText} from '../../factories/visits/sprayWording';
import {countText, flagText, timeText, verdictText} from '../../factories/visits/visitWording';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {minutesBetween} from '../../rules/visits/checkIn';
import {shownStatus} from '../../rules/visits/status';
import type {Period} from '../../rules/visits/tally';
import {type Scorecard, scorecards} from './scorecard';
import {type TeamFilter, type TeamVisit, visitsInPeriod} from './team';

const percentOf = (share: number | null) => (share === null ? null : Math.round(share * 100));

export async function scorecardSheet(period: Period, team?: string): Promise<SheetExport<Scorecard>> {
    return {
        name: `${t('team.views.Scorecard')} ${period.from} ${period.to}`,
        rows: await scorecards(period, team),
        columns: [
            {title: t('common.agent'), value: row => row.name},
            {title: t('team.title'), value: row => row.team},
            {title: t('team.scores.visits'), value: row => row.visits},
            {title: `${t('team.counts.share')} (%)`, value: row => percentOf(row.kept)},
            {title: `${t('team.scores.coverage')} (%)`, value: row => percentOf(row.coverage)},
            {title: t('team.scores.km'), value: row => row.km},
            {title: t('team.scores.findings'), value: row => row.findings},
            {title: t('team.scores.toAct'), value: row => row.toAct},
            {title: t('team.scores.sales'), value: row => row.salesCents, kind: 'money'},
        ],
    };
}

/** Internal notes are never exported. */
export async function visitSheet(query: Period & TeamFilter): Promise<SheetExport<TeamVisit>> {
    return {
        name: `${t('common.tabs.Visits')} ${query.from} ${query.to}`,
        rows: await visitsInPeriod(query),
        columns: [
            {title: t('common.date'), value: visit => visit.date, kind: 'date'},
            {title: t('common.agent'), value: visit => visit.agentName},
            {title: t('common.customer'), value: visit => visit.customerName},
            {title: t('common.property'), value: visit => visit.propertyName},
            {title: t('team.kind'), value: visit => t(`visits.record.kinds.${visit.kind}`)},
            {title: t('visits.record.purpose'), value: visit => visit.purpose},
            {title: t('common.status'), value: visit => t(`visits.planning.status.${shownStatus(visit, Date.now())}`)},
            {title: t('visits.record.checkInNoun'), value: ({checkIn, zone}) => checkIn && timeText(checkIn, zone)},
            {
                title: t('team.minutes'),
                value: ({checkIn, checkOut}) => checkIn && checkOut && minutesBetween(checkIn.time, checkOut.time),
            },
            {title: t('team.flag'), value: flagText},
            {
                title: t('visits.record.observations'),
                value: ({observations}) =>
                    observations
                        .map(seen => joinDetails(seen.problem, countText(seen), verdictText(seen)))
                        .filter(Boolean)
                        .join('; '),
            },
            {
                title: t('visits.record.recommendations'),
                value: ({sprays, recommendations}) =>
                    [...sprays.flatMap(spray => spray.products), ...recommendations]
                        .map(advice => joinDetails(advice.productName, doseText(advice)))
                        .filter(Boolean)
                        .join('; '),
            },
            {title: t('team.review'), value: ({outcome}) => outcome && t(`team.outcomes.${outcome}`)},
        ],
    };
}
