import {useFormContext} from 'react-hook-form';
import {addAction} from '../../components/controls/commonActions';
import {Banner} from '../../components/detail/Banner';
import {Section} from '../../components/detail/Section';
import {FieldRow, Form, NumberField, SelectField} from '../../components/form';
import {EmptyState} from '../../components/lists/EmptyState';
import {Row} from '../../components/lists/Row';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Hint} from '../../components/text/Hint';
import {type DoseChoices, doseChoices} from '../../entities/HarvestPlan';
import {useReadToEdit} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {useNavigator} from '../../navigation/context';
import {formatQuantity} from '../../services/harvest/wording';
import {dosesFor, productsFor, proposedChoices, putDosesOnPlan} from '../../services/soil/doses';
import {NEEDS, needsOf} from '../../services/soil/needs';
import {type PlanSoil, planSoil} from '../../services/soil/planSoil';
import {layout} from '../../styles/layout';

function Choices({soil}: {soil: PlanSoil}) {
    const {setValue} = useFormContext();

    function takePrnt(id: string | null) {
        const prntPct = soil.products.get(id ?? '')?.prntPct;
        if (prntPct) {
            setValue('prntPct', prntPct);
        }
    }

    return (
        <Section title={t('soil.doses.products')}>
            <FieldRow basis={240}>
                {NEEDS.map(need => (
                    <SelectField
                        key={need}
                        name={need}
                        label={t(`soil.doses.needs.${need}`)}
                        noneLabel={t('soil.doses.noProduct')}
                        options={productsFor(need, soil).map(({id, name}) => ({value: id, label: name}))}
                        onChosen={need === 'lime' ? takePrnt : undefined}
                    />
                ))}
            </FieldRow>
            <FieldRow basis={130}>
                <NumberField name="targetSaturation" label={t('soil.doses.target')} suffix="%" />
                <NumberField name="prntPct" label={t('soil.prnt')} suffix="%" />
            </FieldRow>
            {NEEDS.some(need => productsFor(need, soil).length === 0) && <Hint>{t('soil.doses.productsHint')}</Hint>}
        </Section>
    );
}

function Workings({soil, choices}: {soil: PlanSoil; choices: DoseChoices}) {
    const doses = dosesFor(soil, choices);
    return (
        <>
            <Section rows title={t('soil.doses.result')} emptyText={doses.length === 0 && t('soil.doses.nothing')}>
                {doses.map(({product, doseHa, workings}) => (
                    <Row key={product.id} title={product.name} value={`${formatQuantity(doseHa, product.doseUnit)}/ha`}>
                        {workings.length > 0 && <Hint>{workings.join('\n')}</Hint>}
                    </Row>
                ))}
                {soil.parts.length > 1 && (
                    <Hint small style={layout.padded}>
                        {t('soil.doses.averaged')}
                    </Hint>
                )}
            </Section>
            {soil.parts.map(part => {
                const needs = needsOf(part, soil, choices);
                const title = joinDetails(
                    part.name,
                    planMeasures(soil.plan).area(part.areaHa),
                    part.topsoil && formatDate(part.topsoil.date),
                );
                return (
                    <Section rows key={part.plotId} title={title} emptyText={!needs && t('soil.doses.leftOut')}>
                        {part.isOld && <Row icon="alert-outline" tone="warning" title={t('soil.doses.oldHint')} />}
                        {NEEDS.map(need => (
                            <Row key={need} title={t(`soil.doses.needs.${need}`)}>
                                <Hint>{needs?.[need].working}</Hint>
                            </Row>
                        ))}
                    </Section>
                );
            })}
        </>
    );
}

function DosesForm({soil}: {soil: PlanSoil}) {
    const {go, back} = useNavigator();
    const {plan, crop} = soil;
    if (!soil.parts.some(part => part.topsoil)) {
        const add = addAction(t('soil.new'), () => go('Soil/Form', {propertyId: plan.propertyId}));
        return (
            <Screen title={t('soil.doses.title')}>
                <EmptyState icon="flask-outline" title={t('soil.doses.none')} actions={[add]} />
            </Screen>
        );
    }
    return (
        <Form
            title={t('soil.doses.title')}
            subtitle={joinDetails(crop.name, plan.season)}
            menu={[{label: t('soil.tables.title'), icon: 'table', onPress: () => go('Crops/Detail', {id: crop.id})}]}
            draftKey={`plan/${plan.id}/doses`}
            load={() => proposedChoices(soil)}
            saveLabel={t('soil.doses.apply')}
            save={choices => putDosesOnPlan(plan.id, choices)}
            onSaved={undo => {
                back();
                notifyWithUndo(t('harvest.inputs.replaced'), undo);
            }}>
            {choices => (
                <>
                    {soil.wasCorrected && <Banner>{t('soil.doses.corrected')}</Banner>}
                    <Choices soil={soil} />
                    {doseChoices.safeParse(choices).success && <Workings soil={soil} choices={choices} />}
                </>
            )}
        </Form>
    );
}

export default function Doses({planId}: {planId: string}) {
    return (
        <Loaded reading={useReadToEdit(planSoil, planId)} screenTitle={t('soil.doses.title')}>
            {soil => <DosesForm soil={soil} />}
        </Loaded>
    );
}
