import {useFormContext} from 'react-hook-form';
import {CustomerField} from '../../components/customers/CustomerField';
import {Section} from '../../components/detail/Section';
import {DateField, FieldRow, NumberField, RecordForm, SelectField, TextField} from '../../components/form';
import {FormFigure} from '../../components/harvest/FormFigure';
import {attempt} from '../../components/overlays/feedback';
import {PropertyField} from '../../components/properties/PropertyField';
import {Hint} from '../../components/text/Hint';
import {Property} from '../../entities/Property';
import {SoilAnalysis} from '../../entities/SoilAnalysis';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import type {Routes} from '../../navigation/routes';
import {CHARGE_UNITS, cmolcPer, type Ion, ION_UNITS, type IonUnit, saturationsOf} from '../../rules/soil/analysis';
import {fromStored, toStored} from '../../rules/units';
import {getRecord} from '../../services/database';
import {loadLand} from '../../services/harvest/land';
import {soleProperty} from '../../services/harvest/newPlan';
import {today} from '../../services/session/clock';
import {formatMeasure, ionUnit, measureName, type SoilMeasure} from '../../services/soil/wording';

const TYPED_IN = {
    chargeUnit: ['calcium', 'magnesium', 'aluminium', 'acidity'],
    potassiumUnit: ['potassium', 'sodium'],
} as const;

function PlaceFields({analysis}: {analysis: SoilAnalysis}) {
    const {setValue} = useFormContext();
    const plots = useRead(loadLand, analysis.propertyId).data?.land.plots ?? [];

    function chooseProperty(id: string | null) {
        setValue('propertyId', id);
        setValue('plotId', null);
    }

    return (
        <Section>
            <CustomerField
                disabled={!!analysis.createdAt}
                onChosen={id => attempt(async () => chooseProperty(await soleProperty(id)))}
            />
            <FieldRow basis={240}>
                <PropertyField customerId={analysis.customerId} onChosen={chooseProperty} />
                <SelectField
                    name="plotId"
                    label={t('properties.plot')}
                    noneLabel={t('harvest.wholeProperty')}
                    options={plots.map(({id, name}) => ({value: id, label: name}))}
                />
            </FieldRow>
            <DateField name="date" label={t('soil.sampledOn')} />
            <FieldRow basis={130}>
                <NumberField name="depthFromCm" label={t('soil.depthFrom')} suffix="cm" />
                <NumberField name="depthToCm" label={t('soil.depthTo')} suffix="cm" />
                <TextField name="sample" label={t('soil.sample')} />
                <TextField name="laboratory" label={t('soil.laboratory')} />
            </FieldRow>
        </Section>
    );
}

function IonFields({analysis, unitField}: {analysis: SoilAnalysis; unitField: keyof typeof TYPED_IN}) {
    const {setValue} = useFormContext();
    const unit = analysis[unitField];
    const isCharge = unitField === 'chargeUnit';

    /** The figures were copied from the report, so they stay as typed and take the new unit. */
    function reread(chosen: IonUnit) {
        for (const field of [...TYPED_IN[unitField], ...(isCharge ? (['statedCec'] as const) : [])]) {
            const [stored, ion] = [analysis[field], field as Ion];
            setValue(field, stored && toStored(fromStored(stored, cmolcPer(unit, ion)), cmolcPer(chosen, ion)));
        }
    }

    return (
        <>
            <SelectField
                name={unitField}
                label={t(`soil.${unitField}`)}
                options={(isCharge ? CHARGE_UNITS : ION_UNITS).map(value => ({value, label: ionUnit(value).label}))}
                onChosen={chosen => reread(chosen as IonUnit)}
            />
            <FieldRow basis={150}>
                {TYPED_IN[unitField].map(field => (
                    <NumberField
                        key={field}
                        name={field}
                        label={measureName(field)}
                        unit={ionUnit(unit, field as Ion)}
                    />
                ))}
            </FieldRow>
        </>
    );
}

const resultField = (measure: SoilMeasure, suffix?: string, name: string = measure) => (
    <NumberField name={name} label={measureName(measure)} suffix={suffix} />
);

function Derived({analysis}: {analysis: SoilAnalysis}) {
    const {cec, baseSaturation} = saturationsOf(analysis);
    const isWhole = cec > 0 && analysis.acidity !== null;
    return (
        <FormFigure
            label={`${measureName('cec')} ${formatMeasure('cec', isWhole ? cec : null)}`}
            value={`V ${formatMeasure('baseSaturation', isWhole ? baseSaturation : null)}`}
        />
    );
}

export default function AnalysisForm({id, propertyId, plotId}: Routes['Soil/Form']) {
    async function initial() {
        const property = await getRecord(Property, propertyId);
        return {date: today(), ...(property && {customerId: property.customerId, propertyId, plotId: plotId ?? null})};
    }

    return (
        <RecordForm
            entity={SoilAnalysis}
            id={id}
            title={t(id ? 'soil.one' : 'soil.new')}
            initial={initial}
            figure={analysis => <Derived analysis={analysis} />}>
            {analysis => (
                <>
                    <PlaceFields analysis={analysis} />
                    <Section>
                        <IonFields analysis={analysis} unitField="chargeUnit" />
                        <IonFields analysis={analysis} unitField="potassiumUnit" />
                    </Section>
                    <Section title={t('soil.others')}>
                        <FieldRow basis={130}>
                            {resultField('pMehlich', 'mg/dm³')}
                            {resultField('pResin', 'mg/dm³')}
                            {resultField('clayPct', '%')}
                            {resultField('organicMatterPct', '%')}
                            {resultField('ph')}
                        </FieldRow>
                    </Section>
                    <Section title={t('soil.stated')}>
                        <Hint>{t('soil.statedHint')}</Hint>
                        <FieldRow basis={200}>
                            <NumberField
                                name="statedCec"
                                label={measureName('cec')}
                                unit={ionUnit(analysis.chargeUnit)}
                            />
                            {resultField('baseSaturation', '%', 'statedBaseSaturation')}
                            {resultField('alSaturation', '%', 'statedAlSaturation')}
                        </FieldRow>
                    </Section>
                </>
            )}
        </RecordForm>
    );
}
