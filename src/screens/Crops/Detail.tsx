import {addAction, editAction} from '../../components/controls/commonActions';
import {Banner} from '../../components/detail/Banner';
import {Facts} from '../../components/detail/Figures';
import {Loaded} from '../../components/page/Loaded';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {Summary} from '../../components/detail/Summary';
import {useRead, useRecord} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {Crop} from '../../entities/Crop';
import {InputPackage} from '../../entities/InputPackage';
import {t} from '../../locales';
import {formatDate, formatNumber, joinDetails} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {useNavigator} from '../../navigation/context';
import {inOrder} from '../../rules/harvest/stages';
import {listPackages} from '../../services/harvest/catalogue';
import {Cultivars} from './Cultivars';
import {NutrientTables} from './NutrientTables';

const shown = (value: number | null, unit: string) => value !== null && `${formatNumber(value)}${unit}`;

function Packages({crop}: {crop: Crop}) {
    const {go} = useNavigator();
    const {data: packages} = useRead(listPackages, crop.id);
    const mayEdit = useMayWrite(InputPackage);
    return (
        <Section
            rows
            title={t('crops.packages')}
            emptyText={packages?.length === 0 && t('crops.noPackages')}
            actions={[mayEdit && addAction(t('crops.newPackage'), () => go('Crops/Package', {cropId: crop.id}))]}>
            {packages?.map(recipe => (
                <Row
                    key={recipe.id}
                    icon="package-variant-closed"
                    title={recipe.name}
                    subtitle={joinDetails(
                        t('crops.products', {count: recipe.lines.length}),
                        planMeasures({}).moneyPerArea(recipe.centsPerHa),
                    )}
                    syncState={recipe.syncState}
                    onPress={mayEdit ? () => go('Crops/Package', {id: recipe.id}) : undefined}
                />
            ))}
        </Section>
    );
}

function CropPage({crop}: {crop: Crop}) {
    const {go} = useNavigator();
    const show = planMeasures({}, crop);
    const edit = useMayWrite(Crop) && editAction(t('common.edit'), () => go('Crops/Form', {id: crop.id}));
    return (
        <Screen title={t('common.crop')} actions={[edit]}>
            <Summary
                title={crop.name}
                statuses={[
                    {label: t(crop.perennial ? 'crops.perennial' : 'crops.annual'), tone: 'good'},
                    !crop.active && {label: t('crops.retired')},
                ]}
                syncState={crop.syncState}
                figures={[
                    {label: t('crops.cycle'), value: t('harvest.days', {count: crop.cycleDays})},
                    {label: t('crops.sack'), value: `${formatNumber(crop.sackKg)} kg`},
                    crop.usualYieldKgHa !== null && {
                        label: t('crops.usualYield'),
                        value: show.yield(crop.usualYieldKgHa),
                    },
                    crop.priceCents !== null && {
                        label: t('crops.price'),
                        value: show.perSack(crop.priceCents),
                        note: crop.priceDate ? formatDate(crop.priceDate) : undefined,
                    },
                ]}>
                <Facts
                    facts={[
                        [t('crops.thousandGrain'), shown(crop.thousandGrainG, ' g')],
                        [t('soil.doses.target'), shown(crop.targetSaturation, '%')],
                        [t('crops.moistureBase'), shown(crop.moistureBase, '%')],
                        [t('crops.moistureFactor'), shown(crop.moistureFactor, '')],
                        [t('crops.impurityBase'), shown(crop.impurityBase, '%')],
                    ]}
                />
            </Summary>
            {crop.priceIsExample && <Banner>{t('crops.exampleHint')}</Banner>}
            <Packages crop={crop} />
            <Cultivars cropId={crop.id} />
            <NutrientTables cropId={crop.id} />
            <Section rows title={t('crops.stages')} emptyText={crop.stages.length === 0 && t('crops.noStages')}>
                {inOrder(crop.stages).map(stage => (
                    <Row
                        key={stage.code}
                        title={`${stage.code} · ${stage.name}`}
                        subtitle={t('crops.onDay', {day: stage.day})}
                        status={stage.key && {label: t('crops.keyStage'), tone: 'info'}}
                    />
                ))}
            </Section>
        </Screen>
    );
}

export default function CropDetail({id}: {id: string}) {
    return (
        <Loaded reading={useRecord(Crop, id)} screenTitle={t('common.crop')}>
            {crop => <CropPage crop={crop} />}
        </Loaded>
    );
}
