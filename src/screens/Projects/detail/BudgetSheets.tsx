import {Buttons} from '../../../components/controls/Buttons';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import {DateField, FieldRow, Form, MoneyField, NumberField, SelectField, TextField} from '../../../components/form';
import {Hint} from '../../../components/text/Hint';
import {Text} from '../../../components/text/Text';
import {type BudgetLine, budgetLine, type ProjectCrop} from '../../../entities/projectParts';
import {cropLabel, type ProjectFile} from '../../../factories/projects/projectFile';
import {t} from '../../../locales';
import {formatMoney} from '../../../locales/format';
import {areaUnit, massUnit, yieldUnit} from '../../../locales/measures';
import {newId} from '../../../lib/ids';
import {lineCents} from '../../../rules/projects/budget';
import {DEFAULT_SACK_KG} from '../../../rules/units';
import {replaceCrop, replaceLine} from '../../../services/projects/budget';
import {fillFromPlans} from '../../../services/projects/plans';
import {CategoryField, PlansField} from '../parts/fields';

interface Props {
    file: ProjectFile;
    onClose(): void;
}

function RemoveButton({remove, onClose}: {remove(): Promise<() => unknown>; onClose(): void}) {
    const onPress = async () => {
        notifyWithUndo(t('common.deleted'), await remove());
        onClose();
    };
    return <Buttons quiet actions={[{label: t('common.remove'), destructive: true, onPress}]} />;
}

function LineTotal({typed}: {typed: Partial<BudgetLine>}) {
    const line = budgetLine.pick({quantity: true, unitPriceCents: true}).safeParse(typed).data;
    return line ? <Text variant="titleMedium">{formatMoney(lineCents(line))}</Text> : null;
}

export function LineSheet({file, line, onClose}: Props & {line: BudgetLine | null}) {
    const {id, crops, kind} = file.project;
    const hasCrops = kind === 'cropCosts' && crops.length > 0;
    const blank = {
        category: 'other',
        description: '',
        unit: '',
        quantity: 1,
        unitPriceCents: null,
        date: null,
        cropKey: hasCrops ? crops[0].key : null,
    };
    return (
        <Form
            title={t('projects.budget.line')}
            draftKey={`project/${id}/line/${JSON.stringify(line)}`}
            load={() => (line ? {...line, unitPriceCents: line.unitPriceCents || null} : blank) as BudgetLine}
            save={typed => replaceLine(id, line, typed)}
            figure={typed => <LineTotal typed={typed} />}
            onClose={onClose}>
            <TextField name="description" label={t('projects.budget.description')} />
            <CategoryField name="category" />
            {hasCrops && (
                <SelectField
                    name="cropKey"
                    label={t('common.crop')}
                    noneLabel={t('projects.budget.general')}
                    options={crops.map(crop => ({value: crop.key, label: cropLabel(file, crop)}))}
                />
            )}
            <FieldRow>
                <NumberField name="quantity" label={t('projects.budget.quantity')} />
                <TextField name="unit" label={t('projects.budget.unit')} />
                <MoneyField name="unitPriceCents" label={t('projects.budget.unitPrice')} />
                <DateField name="date" label={t('common.date')} />
            </FieldRow>
            {line && <RemoveButton remove={() => replaceLine(id, line, null)} onClose={onClose} />}
        </Form>
    );
}

export function CropSheet({file, crop, onClose}: Props & {crop: ProjectCrop | null}) {
    const {id, season, kind} = file.project;
    const blank = () => ({
        key: newId(),
        season,
        name: '',
        areaHa: null,
        yieldKgHa: null,
        priceCents: null,
        costsCents: null,
        harvestDate: null,
    });
    return (
        <Form
            title={t('common.crop')}
            draftKey={`project/${id}/crop/${crop?.key}`}
            load={() => (crop ?? blank()) as ProjectCrop}
            save={typed => replaceCrop(id, crop, typed)}
            onClose={onClose}>
            <TextField name="name" label={t('common.name')} />
            <FieldRow>
                <NumberField name="areaHa" label={t('projects.crops.area')} unit={areaUnit()} />
                <NumberField
                    name="yieldKgHa"
                    label={t('projects.crops.yield')}
                    unit={yieldUnit(massUnit(crop?.sackKg))}
                />
                <MoneyField
                    name="priceCents"
                    label={t('projects.crops.price')}
                    hint={`${crop?.sackKg ?? DEFAULT_SACK_KG} kg`}
                />
                <DateField name="harvestDate" label={t('projects.crops.harvest')} />
            </FieldRow>
            {kind !== 'cropCosts' && <MoneyField name="costsCents" label={t('projects.crops.costs')} />}
            {crop && <RemoveButton remove={() => replaceCrop(id, crop, null)} onClose={onClose} />}
        </Form>
    );
}

export function PlansSheet({file: {project}, onClose}: Props) {
    const keptIds = project.crops.filter(crop => crop.planMarks).map(crop => crop.key);
    return (
        <Form
            title={t('projects.plans.title')}
            draftKey={`project/${project.id}/plans`}
            load={() => ({planIds: keptIds})}
            save={({planIds}) => fillFromPlans(project.id, planIds)}
            onClose={onClose}>
            <Hint>{t('projects.plans.replaces')}</Hint>
            <PlansField customerId={project.customerId} keptIds={keptIds} />
        </Form>
    );
}
