import {Section} from '../../components/detail/Section';
import {Row} from '../../components/lists/Row';
import {useShownSoFar} from '../../components/lists/useShownSoFar';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {openImagery} from '../../device/map';
import type {Entity} from '../../entities/core/entity';
import {LegCorrection} from '../../entities/LegCorrection';
import {RoadClosure} from '../../entities/RoadClosure';
import {ROAD_PACK_ID, RoadPack} from '../../entities/RoadPack';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {formatDuration, formatInstant, formatKm, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {actsAs, FIELD_STAFF} from '../../rules/roles';
import {removeRecord} from '../../services/database';
import {packSummary} from '../../services/roads/loadRoads';
import {listClosures, listCorrections} from '../../services/roads/localKnowledge';
import {ImagerySection} from './ImagerySection';
import {PackSection} from './PackSection';

const removal = (entity: Entity, id: string, done: string) => async () =>
    notifyWithUndo(done, await removeRecord(entity, id));

function Closures({mayEdit}: {mayEdit: boolean}) {
    const {go} = useNavigator();
    const {data: closures} = useRead(listClosures);
    const {shown, more} = useShownSoFar(closures?.length ?? 0);
    return (
        <Section
            rows
            title={t('roads.closures.title')}
            actions={[mayEdit && {label: t('roads.closures.add'), icon: 'plus', onPress: () => go('Roads/Close', {})}]}>
            {closures?.length === 0 && <Row title={t('roads.closures.none')} />}
            {closures?.slice(0, shown).map(({id, reason, authorName, updatedAt}) => (
                <Row
                    key={id}
                    title={reason || t('roads.closures.closed')}
                    subtitle={joinDetails(authorName, formatInstant(updatedAt))}
                    actions={[
                        mayEdit && {
                            label: t('roads.closures.reopen'),
                            icon: 'delete-outline',
                            onPress: removal(RoadClosure, id, t('roads.closures.reopened')),
                        },
                    ]}
                />
            ))}
            {more}
        </Section>
    );
}

function Corrections({mayEdit}: {mayEdit: boolean}) {
    const {data: corrections = []} = useRead(listCorrections);
    const {shown, more} = useShownSoFar(corrections.length);
    return (
        corrections.length > 0 && (
            <Section rows title={t('roads.legs.title')}>
                {corrections.slice(0, shown).map(({id, title, km, minutes}) => (
                    <Row
                        key={id}
                        title={title}
                        subtitle={joinDetails(formatKm(km), formatDuration(minutes))}
                        actions={[
                            mayEdit && {
                                label: t('roads.legs.forget'),
                                icon: 'delete-outline',
                                onPress: removal(LegCorrection, id, t('roads.legs.forgotten')),
                            },
                        ]}
                    />
                ))}
                {more}
            </Section>
        )
    );
}

export default function Overview() {
    const {user, isDemo} = useSession();
    const reading = useRead(packSummary);
    const mayEdit = actsAs(user.role, FIELD_STAFF);
    const remove = {
        label: t('roads.pack.remove'),
        icon: 'delete-outline',
        destructive: true,
        onPress: removal(RoadPack, ROAD_PACK_ID, t('roads.pack.removed')),
    };
    return (
        <Screen title={t('roads.title')} menu={[user.role === 'admin' && !!reading.data && remove]}>
            <Loaded reading={{...reading, data: reading.data === undefined ? undefined : {pack: reading.data}}}>
                {({pack}) => (
                    <>
                        <PackSection pack={pack} />
                        {pack && <Closures mayEdit={mayEdit} />}
                        <Corrections mayEdit={mayEdit} />
                        {!!openImagery && !isDemo && <ImagerySection />}
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
