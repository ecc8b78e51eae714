import {type ReactNode, useState} from 'react';
import {Buttons} from '../../../components/controls/Buttons';
import {addAction} from '../../../components/controls/commonActions';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import type {BudgetLine, ProjectCrop} from '../../../entities/projectParts';
import {describePrice} from '../../../factories/projects/budgetTables';
import {cropLabel} from '../../../factories/projects/projectFile';
import {t} from '../../../locales';
import {formatDate, formatMoney, joinDetails} from '../../../locales/format';
import {formatArea, formatYield} from '../../../locales/measures';
import {cropRevenueCents, lineCents, linesByCrop} from '../../../rules/projects/budget';
import {CropSheet, LineSheet, PlansSheet} from './BudgetSheets';
import type {TabProps} from './tab';

function describeLine(line: BudgetLine): string {
    const {category, date, equipment, typed} = line;
    return joinDetails(
        describePrice(line),
        date && formatDate(date),
        !!typed?.fields.length && t('projects.budget.typedOver'),
        joinDetails(equipment?.make, equipment?.model) || t(`projects.categories.${category}`),
    );
}

export function BudgetTab({file, mayEdit}: TabProps) {
    const {project} = file;
    const [sheet, setSheet] = useState<ReactNode>();
    const common = {file, onClose: () => setSheet(null)};
    const editLine = (line: BudgetLine | null) => setSheet(<LineSheet {...common} line={line} />);
    const editCrop = (crop: ProjectCrop | null) => setSheet(<CropSheet {...common} crop={crop} />);

    return (
        <>
            {mayEdit && (
                <Buttons
                    quiet
                    actions={[
                        addAction(t('projects.budget.add'), () => editLine(null)),
                        {
                            label: t('projects.plans.choose'),
                            icon: 'sprout-outline',
                            onPress: () => setSheet(<PlansSheet {...common} />),
                        },
                    ]}
                />
            )}
            {project.lines.length === 0 && (
                <Section title={t('projects.budget.title')} emptyText={t('projects.budget.noLines')} />
            )}
            {linesByCrop(project).map(({crop, lines, totalCents}) => (
                <Section rows key={crop?.key ?? ''} title={crop ? cropLabel(file, crop) : t('projects.budget.general')}>
                    {lines.map((line, index) => (
                        <Row
                            key={index}
                            title={line.description}
                            subtitle={describeLine(line)}
                            value={formatMoney(lineCents(line))}
                            onPress={mayEdit ? () => editLine(line) : undefined}
                        />
                    ))}
                    <Row selected title={t('common.total')} value={formatMoney(totalCents)} />
                </Section>
            ))}
            <Section
                rows
                title={t('projects.crops.title')}
                actions={[mayEdit && addAction(t('projects.crops.add'), () => editCrop(null))]}
                emptyText={project.crops.length === 0 && t('projects.crops.none')}>
                {project.crops.map(crop => (
                    <Row
                        key={crop.key}
                        title={cropLabel(file, crop)}
                        subtitle={joinDetails(
                            formatArea(crop.areaHa),
                            formatYield(crop.yieldKgHa, crop.sackKg),
                            `${formatMoney(crop.priceCents)}/${crop.sackKg} kg`,
                        )}
                        value={formatMoney(cropRevenueCents(crop), 0)}
                        onPress={mayEdit ? () => editCrop(crop) : undefined}
                    />
                ))}
            </Section>
            {sheet}
        </>
    );
}
