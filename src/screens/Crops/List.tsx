import {addAction} from '../../components/controls/commonActions';
import {Glyph} from '../../components/text/Glyph';
import {useCropColor} from '../../components/harvest/CropField';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {SplitView} from '../../components/page/SplitView';
import {useRead} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {Crop} from '../../entities/Crop';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {useNavigator} from '../../navigation/context';
import {listCrops} from '../../services/harvest/catalogue';

function describe(crop: Crop): string {
    const show = planMeasures({}, crop);
    return joinDetails(
        crop.perennial ? t('crops.perennial') : t('harvest.days', {count: crop.cycleDays}),
        crop.usualYieldKgHa !== null && show.yield(crop.usualYieldKgHa),
        crop.priceCents !== null && show.perSack(crop.priceCents),
    );
}

export default function CropList() {
    const {go} = useNavigator();
    const crops = useRead(listCrops);
    const colorOf = useCropColor();
    const add = useMayWrite(Crop) && addAction(t('crops.new'), () => go('Crops/Form'));
    return (
        <SplitView detail="Crops/Detail">
            {(open, selectedId) => (
                <Screen title={t('crops.title')} body="fill" actions={[add]}>
                    <PagedList
                        pages={crops}
                        empty={{icon: 'barley', title: t('crops.empty'), message: t('crops.emptyHint'), actions: [add]}}
                        row={crop => (
                            <Row
                                title={crop.name}
                                subtitle={describe(crop)}
                                leading={<Glyph name="sprout" color={colorOf(crop.id)} />}
                                status={
                                    crop.active
                                        ? crop.priceIsExample && {label: t('crops.example')}
                                        : {label: t('crops.retired')}
                                }
                                syncState={crop.syncState}
                                selected={crop.id === selectedId}
                                onPress={() => open(crop.id)}
                            />
                        )}
                    />
                </Screen>
            )}
        </SplitView>
    );
}
