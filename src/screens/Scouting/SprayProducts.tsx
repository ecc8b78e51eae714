import {useFieldArray, useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import {ActionIcon} from '../../components/controls/Buttons';
import {Chips} from '../../components/controls/Chips';
import {LabelledChips} from '../../components/controls/LabelledChips';
import {Section} from '../../components/detail/Section';
import {NumberField} from '../../components/form';
import {ProductInput} from '../../components/products/ProductField';
import {intervalsText, perArea, rangeText, totalText} from '../../factories/visits/sprayWording';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {type OfferedProduct, offerOf, sprayGuide} from '../../services/scouting/sprays';
import {layout} from '../../styles/layout';
import type {SprayValues} from './sprayValues';

export function SprayProducts({values: {cropId, products, areaHa}}: {values: SprayValues}) {
    const {setValue} = useFormContext();
    const {fields, append, remove, replace} = useFieldArray({name: 'products'});
    const guide = useRead(sprayGuide, cropId).data;
    const {mixes = [], products: offered = []} = guide ?? {};
    const chosenIds = products.map(product => product.productId);

    function add(product?: OfferedProduct | null) {
        if (product && !chosenIds.includes(product.productId)) {
            append(product, {shouldFocus: false});
        }
    }
    const toggle = (id: string) =>
        chosenIds.includes(id) ? remove(chosenIds.indexOf(id)) : add(offered.find(({productId}) => productId === id));
    function takeMix(at: number) {
        replace(mixes[at].products);
        if (mixes[at].waterLHa) {
            setValue('waterLHa', mixes[at].waterLHa);
        }
    }
    function hintFor(product: OfferedProduct) {
        const leaflet = guide?.leaflets.find(({productId}) => productId === product.productId);
        const total = totalText({...product, areaHa});
        return joinDetails(
            total && `${t('common.total')} ${total}`,
            ...(leaflet ? [rangeText(leaflet), intervalsText(leaflet)] : [guide && t('sprays.noLeaflet')]),
        );
    }

    return (
        <Section title={t('sprays.products')}>
            {mixes.length > 0 && (
                <LabelledChips
                    scrolls
                    label={t('sprays.mixes.title')}
                    options={mixes.map(({name}, at) => ({value: at, label: name}))}
                    value={null}
                    onPress={takeMix}
                />
            )}
            {offered.length > 0 && (
                <Chips
                    label={t('sprays.products')}
                    options={offered.map(({productId, productName}) => ({value: productId, label: productName}))}
                    value={chosenIds}
                    onPress={toggle}
                />
            )}
            <ProductInput
                compact
                label={t('sprays.otherProduct')}
                value={null}
                onChange={() => {}}
                onChosen={product => add(product && offerOf(product, guide?.usualDoses[product.id]))}
            />
            {fields.map(
                ({id}, at) =>
                    products[at] && (
                        <View key={id} style={layout.row}>
                            <View style={layout.fill}>
                                <NumberField
                                    name={`products.${at}.dosePerHa`}
                                    label={products[at].productName}
                                    unit={perArea(products[at].doseUnit)}
                                    hint={hintFor(products[at])}
                                />
                            </View>
                            <ActionIcon
                                label={t('sprays.removeProduct', {name: products[at].productName})}
                                icon="close"
                                onPress={() => remove(at)}
                            />
                        </View>
                    ),
            )}
        </Section>
    );
}
