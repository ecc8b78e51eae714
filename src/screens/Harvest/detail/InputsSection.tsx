import {useState} from 'react';
import {addAction, editAction} from '../../../components/controls/commonActions';
import {ActionSheet} from '../../../components/overlays/ActionSheet';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import {Hint} from '../../../components/text/Hint';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {joinDetails} from '../../../locales/format';
import {planMeasures} from '../../../locales/planMeasures';
import {useNavigator} from '../../../navigation/context';
import type {Undo} from '../../../services/database';
import {listPackages} from '../../../services/harvest/catalogue';
import {atCataloguePrices} from '../../../services/harvest/costing';
import type {PlanDetail} from '../../../services/harvest/detail';
import {applyPackage, changePlan} from '../../../services/harvest/editing';
import {describeInput, inputsInOrder} from '../../../services/harvest/wording';

export function InputsSection({detail, mayPlan}: {detail: PlanDetail; mayPlan: boolean}) {
    const {plan, products} = detail;
    const {go} = useNavigator();
    const [isChoosing, setIsChoosing] = useState(false);
    const {data: packages = []} = useRead(listPackages, plan.cropId);
    const show = planMeasures(plan, plan.crop);
    const repriced = atCataloguePrices(plan.inputs, products);
    const isStale = repriced.some((line, index) => line.packPriceCents !== plan.inputs[index].packPriceCents);

    const tell = (undo: Undo) => notifyWithUndo(t('harvest.inputs.replaced'), undo);

    return (
        <>
            <Section
                rows
                title={t('harvest.inputs.title')}
                emptyText={plan.inputs.length === 0 && t('harvest.inputs.empty')}
                actions={[
                    mayPlan && {label: t('harvest.inputs.usePackage'), onPress: () => setIsChoosing(true)},
                    mayPlan && editAction(t('harvest.inputs.edit'), () => go('Harvest/Inputs', {id: plan.id})),
                ]}>
                {inputsInOrder(plan.inputs).map((line, index) => {
                    const {name, dose, dates, quantity, packs, cost} = describeInput(line, detail);
                    return (
                        <Row key={index} title={name} subtitle={joinDetails(dose, dates)} value={cost}>
                            <Hint small>{joinDetails(quantity, packs)}</Hint>
                        </Row>
                    );
                })}
                {mayPlan && isStale && (
                    <Row
                        icon="update"
                        tone="info"
                        title={t('harvest.inputs.reprice')}
                        onPress={async () => tell((await changePlan(plan.id, {inputs: repriced})).undo)}
                    />
                )}
            </Section>
            {isChoosing && (
                <ActionSheet
                    title={t('crops.packages')}
                    onClose={() => setIsChoosing(false)}
                    actions={[
                        ...packages.map(({id, name, centsPerHa}) => ({
                            label: joinDetails(name, show.moneyPerArea(centsPerHa)),
                            icon: 'package-variant-closed',
                            onPress: async () => tell(await applyPackage(plan.id, id)),
                        })),
                        addAction(t('crops.newPackage'), () => go('Crops/Package', {cropId: plan.cropId})),
                    ]}
                />
            )}
        </>
    );
}
