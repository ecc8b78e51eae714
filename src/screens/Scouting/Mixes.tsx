import {useCrops} from '../../components/harvest/CropField';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {removeWithUndo} from '../../components/overlays/removeWithUndo';
import {Screen} from '../../components/page/Screen';
import {SprayMix} from '../../entities/SprayMix';
import {doseText} from '../../factories/visits/sprayWording';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {listMixes} from '../../services/scouting/sprays';

export default function Mixes() {
    const crops = useCrops();
    return (
        <Screen title={t('sprays.mixes.title')} body="fill">
            <PagedList
                pages={useRead(listMixes)}
                empty={{icon: 'spray', title: t('sprays.mixes.empty'), message: t('sprays.mixes.emptyHint')}}
                row={({id, name, cropId, products, syncState}) => (
                    <Row
                        title={joinDetails(name, crops?.find(crop => crop.id === cropId)?.name)}
                        subtitle={products.map(product => `${product.productName}: ${doseText(product)}`).join('\n')}
                        syncState={syncState}
                        actions={[
                            {
                                label: t('sprays.removeProduct', {name}),
                                icon: 'delete-outline',
                                onPress: () => removeWithUndo(SprayMix, id),
                            },
                        ]}
                    />
                )}
            />
        </Screen>
    );
}
