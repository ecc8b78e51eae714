import {useWatch} from 'react-hook-form';
import {Buttons} from '../../../components/controls/Buttons';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import {
    ChoiceField,
    DateField,
    FieldRow,
    Form,
    MoneyField,
    NumberField,
    SelectField,
    TextField,
} from '../../../components/form';
import {Hint} from '../../../components/text/Hint';
import {Text} from '../../../components/text/Text';
import {type BudgetLine, budgetLine, INSURANCE_KINDS, type ProjectCrop} from '../../../entities/projectParts';
import {EQUIPMENT_FIELDS} from '../../../factories/projects/budgetTables';
import {cropLabel, type ProjectFile} from '../../../factories/projects/projectFile';
import {useRead} from '../../../hooks/useRead';
import {optionsOf, t} from '../../../locales';
import {formatMoney} from '../../../locales/format';
import {areaUnit, massUnit, yieldUnit} from '../../../locales/measures';
import {newId} from '../../../lib/ids';
import {lineCents} from '../../../rules/projects/budget';
import {DEFAULT_SACK_KG} from '../../../rules/units';
import {replaceCrop, replaceLine} from '../../../services/projects/budget';
import {fillFromPlans, previewFromPlans} from '../../../services/projects/plans';
import {propertyChoices} from '../../../services/projects/projects';
import {CategoryField, PlansField} from '../parts/fields';
import {Changes} from './Changes';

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
    const {id, crops, kind, asks} = file.project;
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
            {(asks.includes('equipment') || line?.equipment) && (
                <FieldRow basis={200}>
                    {EQUIPMENT_FIELDS.map(field => (
                        <TextField key={field} name={`equipment.${field}`} label={t(`lender.equipment.${field}`)} />
                    ))}
                </FieldRow>
            )}
            {line && <RemoveButton remove={() => replaceLine(id, line, null)} onClose={onClose} />}
        </Form>
    );
}

function InsuranceFields() {
    const options = optionsOf('lender.sheet.insurances', INSURANCE_KINDS);
    const hasPolicy = useWatch({name: 'insurance.kind'}) === 'insurer';
    return (
        <>
            <ChoiceField name="insurance.kind" label={t('finance.insurance')} options={options} />
            {hasPolicy && <TextField name="insurance.policy" label={t('lender.sheet.policy')} />}
        </>
    );
}

export function CropSheet({file, crop, onClose}: Props & {crop: ProjectCrop | null}) {
    const {id, season, kind, asks, customerId, propertyIds} = file.project;
    const blank = () => ({
        key: newId(),
        season,
        name: '',
        areaHa: null,
        yieldKgHa: null,
        priceCents: null,
        costsCents: null,
        plantDate: null,
        harvestDate: null,
        propertyId: propertyIds.length === 1 ? propertyIds[0] : null,
    });
    const {data: properties} = useRead(propertyChoices, customerId);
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
            </FieldRow>
            <FieldRow>
                <DateField name="plantDate" label={t('lender.sheet.planting')} />
                <DateField name="harvestDate" label={t('projects.crops.harvest')} />
            </FieldRow>
            {!crop?.planMarks && !crop?.plotIds.length && (
                <SelectField name="propertyId" label={t('common.property')} options={properties} />
            )}
            {kind === 'cropCosts' && (asks.includes('cropSheets') || !!crop?.insurance?.kind) && <InsuranceFields />}
            {kind !== 'cropCosts' && <MoneyField name="costsCents" label={t('projects.crops.costs')} />}
            {crop && <RemoveButton remove={() => replaceCrop(id, crop, null)} onClose={onClose} />}
        </Form>
    );
}

function PlansPreview({projectId}: {projectId: string}) {
    const {data: changes} = useRead(previewFromPlans, projectId, useWatch({name: 'planIds'}));
    return (
        changes && (
            <>
                <Text variant="titleMedium">{t('projects.plans.preview')}</Text>
                <Changes changes={changes} />
            </>
        )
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
            onSaved={undo => notifyWithUndo(t('projects.plans.updated'), undo)}
            onClose={onClose}>
            <Hint>{t('projects.plans.replaces')}</Hint>
            <PlansField customerId={project.customerId} keptIds={keptIds} />
            <PlansPreview projectId={project.id} />
        </Form>
    );
}
