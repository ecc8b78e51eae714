import {CheckField, FieldRow, MoneyField, NumberField, RecordForm, TextField} from '../../components/form';
import {RepeatedFields} from '../../components/harvest/RepeatedFields';
import {Hint} from '../../components/text/Hint';
import {Section} from '../../components/detail/Section';
import {Crop} from '../../entities/Crop';
import {t} from '../../locales';
import {planMeasures} from '../../locales/planMeasures';
import {DEFAULT_SACK_KG} from '../../rules/units';
import {saveCrop} from '../../services/harvest/catalogue';

export default function CropForm({id}: {id?: string}) {
    return (
        <RecordForm
            entity={Crop}
            id={id}
            title={t(id ? 'crops.edit' : 'crops.new')}
            save={(crop, changes) => saveCrop(crop.id, id ? changes : crop)}>
            {crop => (
                <>
                    <Section>
                        <TextField name="name" label={t('common.name')} />
                        <FieldRow>
                            <NumberField name="cycleDays" label={t('crops.cycleDays')} />
                            <NumberField name="sackKg" label={t('crops.sack')} suffix="kg" />
                        </FieldRow>
                        <FieldRow>
                            <MoneyField
                                name="priceCents"
                                label={t('crops.pricePerSack')}
                                hint={crop.priceIsExample ? t('crops.example') : undefined}
                            />
                            <NumberField
                                name="usualYieldKgHa"
                                label={t('crops.usualYield')}
                                unit={planMeasures({}, {sackKg: crop.sackKg || DEFAULT_SACK_KG}).units.yield}
                            />
                        </FieldRow>
                        <FieldRow>
                            <NumberField name="thousandGrainG" label={t('crops.thousandGrain')} suffix="g" />
                            <NumberField name="targetSaturation" label={t('soil.doses.target')} suffix="%" />
                        </FieldRow>
                        <CheckField name="perennial" label={t('crops.perennial')} hint={t('crops.perennialHint')} />
                        {!!id && <CheckField name="active" label={t('crops.inUse')} hint={t('crops.inUseHint')} />}
                    </Section>
                    <Section title={t('crops.stages')}>
                        <Hint>{t('crops.stagesHint')}</Hint>
                        <RepeatedFields
                            name="stages"
                            addLabel={t('crops.addStage')}
                            blank={{code: '', name: '', day: null, key: false}}>
                            {path => (
                                <>
                                    <FieldRow basis={120}>
                                        <TextField
                                            name={path('code')}
                                            label={t('crops.stageCode')}
                                            autoCapitalize="characters"
                                        />
                                        <NumberField name={path('day')} label={t('crops.stageDay')} />
                                        <TextField name={path('name')} label={t('crops.stageName')} />
                                    </FieldRow>
                                    <CheckField name={path('key')} label={t('crops.keyStage')} />
                                </>
                            )}
                        </RepeatedFields>
                    </Section>
                    <Section title={t('crops.discounts')}>
                        <Hint>{t('crops.discountsHint')}</Hint>
                        <FieldRow>
                            <NumberField name="moistureBase" label={t('crops.moistureBase')} suffix="%" />
                            <NumberField name="moistureFactor" label={t('crops.moistureFactor')} />
                            <NumberField name="impurityBase" label={t('crops.impurityBase')} suffix="%" />
                        </FieldRow>
                    </Section>
                </>
            )}
        </RecordForm>
    );
}
