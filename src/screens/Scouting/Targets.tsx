import {addAction} from '../../components/controls/commonActions';
import {useCrops} from '../../components/harvest/CropField';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Hint} from '../../components/text/Hint';
import {Target} from '../../entities/Target';
import {inCountUnit} from '../../factories/visits/visitWording';
import {useRead} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {PRESENCE} from '../../rules/scouting/verdict';
import {listTargets} from '../../services/scouting/targets';

function levelText({fromStage, untilStage, countUnit, grain, seed}: Target['levels'][number]): string {
    return joinDetails(
        grain === PRESENCE ? t('targets.onPresence') : inCountUnit(grain, countUnit),
        seed !== null && t('targets.forSeed', {level: seed}),
        fromStage && t('targets.from', {stage: fromStage}),
        untilStage && t('targets.before', {stage: untilStage}),
    );
}

export default function Targets() {
    const {go} = useNavigator();
    const mayEdit = useMayWrite(Target);
    const crops = useCrops();
    const {data: targets, error} = useRead(listTargets);
    const data =
        targets &&
        crops?.flatMap(crop => targets.filter(({cropId}) => cropId === crop.id).map(target => ({...target, crop})));
    const add = mayEdit && addAction(t('targets.add'), () => go('Scouting/Target', {}));

    return (
        <Screen title={t('targets.title')} body="fill" actions={[add]}>
            <PagedList
                pages={{data, error}}
                sectionOf={target => target.crop.name}
                empty={{icon: 'bug-outline', title: t('targets.empty'), actions: [add]}}
                row={({id, name, kind, levels, source, revisedOn, spreadKm, isExample, active}) => (
                    <Row
                        title={name}
                        subtitle={levels.map(levelText).join('\n') || t('targets.noLevel')}
                        status={active ? isExample && {label: t('targets.example')} : {label: t('targets.retired')}}
                        onPress={mayEdit ? () => go('Scouting/Target', {id}) : undefined}>
                        <Hint small>
                            {joinDetails(
                                t(`targets.kinds.${kind}`),
                                spreadKm !== null && t('targets.warnsWithin', {km: spreadKm}),
                                source,
                                revisedOn && t('targets.revisedOn', {date: formatDate(revisedOn)}),
                            )}
                        </Hint>
                    </Row>
                )}
            />
        </Screen>
    );
}
