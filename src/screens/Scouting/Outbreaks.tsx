import {useMemo} from 'react';
import {View} from 'react-native';
import {Chart} from '../../components/charts/Chart';
import {Legend} from '../../components/charts/Legend';
import {SelectInput} from '../../components/form';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {useParamFilter} from '../../components/lists/useParamFilter';
import {MapView} from '../../components/map/MapView';
import {Hint} from '../../components/text/Hint';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {addDays, daysBetween} from '../../rules/dates';
import {ringAround} from '../../rules/scouting/outbreaks';
import {type ListedOutbreak, listOutbreaks, WEEKS_SHOWN} from '../../services/scouting/outbreaks';
import {listTargets} from '../../services/scouting/targets';
import {layout, useIsWide} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {DateStepper, teamStyles, TeamScreen} from '../Team/TeamScreen';
import {linkedDate} from '../Visits/useAgendaOwner';

const AGES = ['week', 'fortnight', 'older'] as const;
/** More rings than these would hide the map. */
const MOST_RINGS = 20;

const weeksBefore = (until: string, {date}: ListedOutbreak) => Math.max(0, Math.floor(daysBetween(date, until) / 7));
const ageOf = (until: string, outbreak: ListedOutbreak) => Math.min(weeksBefore(until, outbreak), AGES.length - 1);

function ByWeek({until, outbreaks}: {until: string; outbreaks: ListedOutbreak[]}) {
    const {heat} = useAppTheme();
    const weeks = Array.from({length: WEEKS_SHOWN}, (_, at) => WEEKS_SHOWN - 1 - at);
    const label = t('scouting.outbreaks.chart');
    return (
        <View style={layout.padded}>
            <Legend
                items={AGES.map((name, age) => ({
                    label: t(`scouting.outbreaks.ages.${name}`),
                    color: heat[age],
                }))}
            />
            <Hint small>{t('scouting.outbreaks.reach')}</Hint>
            <Chart
                label={label}
                height={130}
                categories={weeks.map(week => formatDate(addDays(until, -7 * week), 'dayMonth'))}
                series={[
                    {
                        label,
                        values: weeks.map(week => outbreaks.filter(one => weeksBefore(until, one) === week).length),
                    },
                ]}
            />
        </View>
    );
}

export default function Outbreaks({targetId, team, ...params}: Routes['Scouting/Outbreaks']) {
    const {go, setParams} = useNavigator();
    const filterBy = useParamFilter();
    const {heat} = useAppTheme();
    const isWide = useIsWide();
    const until = linkedDate(params.until);
    const reading = useRead(listOutbreaks, {until, targetId, team});
    const outbreaks = reading.data;
    const targets = useRead(listTargets).data?.filter(target => target.spreadKm !== null || target.id === targetId);
    // The latest are drawn last, over the others.
    const markers = useMemo(
        () =>
            (outbreaks ?? [])
                .map(one => ({id: one.id, lat: one.lat, lng: one.lng, color: heat[ageOf(until, one)]}))
                .reverse(),
        [outbreaks, until, heat],
    );
    const rings = useMemo(
        () =>
            (outbreaks ?? [])
                .filter(one => one.warnsKm)
                .slice(0, MOST_RINGS)
                .map(one => ({
                    id: `ring ${one.id}`,
                    segments: [ringAround(one, one.warnsKm ?? 0)],
                    color: heat[ageOf(until, one)],
                    width: 2,
                })),
        [outbreaks, until, heat],
    );
    function open(outbreakId: string) {
        const id = outbreaks?.find(one => one.id === outbreakId)?.visitId;
        return id && go('Visits/Detail', {id});
    }
    const map = (
        <MapView
            label={t('scouting.outbreaks.map')}
            markers={markers}
            lines={rings}
            onSelect={open}
            height={isWide ? undefined : 240}
        />
    );

    return (
        <TeamScreen
            filters={
                <>
                    <DateStepper
                        text={t('scouting.outbreaks.until', {date: formatDate(until, 'dayMonth')})}
                        labels={[t('scouting.outbreaks.weekBefore'), t('scouting.outbreaks.weekAfter')]}
                        onStep={weeks => setParams({until: addDays(until, 7 * weeks)})}
                    />
                    <SelectInput
                        {...filterBy('targetId', targetId)}
                        label={t('targets.edit')}
                        options={targets?.map(({id, name}) => ({value: id, label: name}))}
                    />
                </>
            }>
            <View style={layout.panes}>
                <View style={isWide ? teamStyles.list : layout.fill}>
                    <PagedList
                        pages={reading}
                        header={
                            outbreaks?.length ? (
                                <>
                                    {!isWide && map}
                                    <ByWeek until={until} outbreaks={outbreaks} />
                                </>
                            ) : undefined
                        }
                        empty={{
                            icon: 'shield-check-outline',
                            title: t('scouting.outbreaks.empty'),
                            message: t('scouting.outbreaks.emptyHint'),
                        }}
                        row={({id, date, targetName, customerName, agentName}) => (
                            <Row
                                date={date}
                                title={targetName}
                                subtitle={joinDetails(customerName, agentName)}
                                onPress={() => open(id)}
                            />
                        )}
                    />
                </View>
                {isWide && <View style={layout.fill}>{map}</View>}
            </View>
        </TeamScreen>
    );
}
