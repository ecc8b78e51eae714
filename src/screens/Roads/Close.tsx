import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Buttons} from '../../components/controls/Buttons';
import {ReasonSheet} from '../../components/form';
import {MapView} from '../../components/map/MapView';
import {attempt, notifyWithUndo} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Hint} from '../../components/text/Hint';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import type {LatLng} from '../../rules/geo';
import {roadNear} from '../../services/roads/basemap';
import {closeRoad} from '../../services/roads/localKnowledge';
import {workplaces} from '../../services/roads/pack';
import {type AgendaDay, loadDay} from '../../services/visits/agenda/agenda';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {drawnRouteOf, useRouteScene} from '../Visits/RouteMap';
import {linkedDate, useAgendaOwner} from '../Visits/useAgendaOwner';

function RoadChooser({plan}: Pick<AgendaDay, 'plan'>) {
    const {back} = useNavigator();
    const {colors} = useAppTheme();
    const [road, setRoad] = useState<Awaited<ReturnType<typeof roadNear>>>();
    const [tapped, setTapped] = useState<LatLng>();
    const [isAskingWhy, setAskingWhy] = useState(false);
    const {data: places} = useRead(workplaces);
    const scene = useRouteScene(
        useMemo(() => [drawnRouteOf(plan)], [plan]),
        plan.working,
    );

    async function choose(point: LatLng) {
        const found = await roadNear(point);
        setRoad(found);
        setTapped(found?.point ?? point);
    }

    return (
        <Screen
            title={t('roads.closures.add')}
            body="fill"
            footer={
                <Buttons
                    centred
                    actions={[{label: t('roads.closures.close'), disabled: !road, onPress: () => setAskingWhy(true)}]}
                />
            }>
            <View style={layout.padded}>
                <Hint>{t(road === null ? 'roads.closures.missed' : 'roads.closures.hint')}</Hint>
            </View>
            <MapView
                label={t('roads.closures.tap')}
                markers={
                    road
                        ? [
                              {...road.point, id: 'chosen', label: '!', color: colors.error, isAside: true},
                              ...scene.markers,
                          ]
                        : scene.markers
                }
                lines={
                    road
                        ? [
                              ...scene.lines,
                              {id: 'chosen', segments: [road.line], color: colors.error, width: 5, isAside: true},
                          ]
                        : scene.lines
                }
                near={places?.[0]}
                // From afar a finger covers several roads, some too small to be drawn.
                closeUp={tapped}
                onPress={point => void attempt(() => choose(point))}
            />
            {isAskingWhy && road && (
                <ReasonSheet
                    title={t('roads.closures.add')}
                    saveLabel={t('common.save')}
                    isOptional
                    save={async reason => {
                        const undo = await closeRoad(road.point, reason);
                        back();
                        notifyWithUndo(t('roads.closures.closed'), undo);
                    }}
                    onClose={() => setAskingWhy(false)}
                />
            )}
        </Screen>
    );
}

export default function Close(params: Routes['Roads/Close']) {
    const reading = useRead(loadDay, useAgendaOwner(params.agentId).agentId, linkedDate(params.date));
    return (
        <Loaded reading={reading} screenTitle={t('roads.closures.add')}>
            {({plan}) => <RoadChooser plan={plan} />}
        </Loaded>
    );
}
