import {removeAction} from '../../components/controls/commonActions';
import {Section} from '../../components/detail/Section';
import {Row} from '../../components/lists/Row';
import {useShownSoFar} from '../../components/lists/useShownSoFar';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {openImagery} from '../../device/map';
import type {Entity} from '../../entities/core/entity';
import {LegCorrection} from '../../entities/LegCorrection';
import {ROAD_PACK_ID, RoadPack} from '../../entities/RoadPack';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {formatDuration, formatKm, joinDetails} from '../../locales/format';
import {actsAs, FIELD_STAFF} from '../../rules/roles';
import {removeRecord} from '../../services/database';
import {packSummary} from '../../services/roads/loadRoads';
import {listCorrections} from '../../services/roads/localKnowledge';
import {Closures} from './Closures';
import {ImagerySection} from './ImagerySection';
import {PackSection} from './PackSection';

const removal = (entity: Entity, id: string, done: string) => async () =>
    notifyWithUndo(done, await removeRecord(entity, id));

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
    const remove = removeAction(t('roads.pack.remove'), removal(RoadPack, ROAD_PACK_ID, t('roads.pack.removed')));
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
