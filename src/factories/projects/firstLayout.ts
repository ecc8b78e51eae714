import {t} from '../../locales';
import {formatNumber} from '../../locales/format';
import {verticesOf} from '../../rules/geo';
import {lineCents} from '../../rules/projects/budget';
import {groupTitle, pricedGroups} from './budgetTables';
import {type Blocks, column, note, titled} from './figureTable';
import {landMap, propertyBlocks} from './landPages';
import type {ProjectFile} from './projectFile';
import {areasOf, coordinatesTable} from './tables';

// A lender may hold the paper of a version that was submitted in this layout, so it must print the same again.

const MAX_PRINTED_POINTS = 60;

export function landOnOneMap(file: ProjectFile): Blocks {
    const isThinned = areasOf(file).some(({boundary}) => verticesOf(boundary).length > MAX_PRINTED_POINTS);
    return [
        ...file.properties.flatMap(property => propertyBlocks(file, property)),
        landMap(file),
        ...titled(coordinatesTable(file, MAX_PRINTED_POINTS)),
        isThinned && note(t('projectPapers.thinned', {limit: MAX_PRINTED_POINTS})),
    ];
}

export function budgetByDate(file: ProjectFile): Blocks {
    return pricedGroups(file.project).flatMap(group =>
        titled({
            title: groupTitle(file, group),
            columns: [
                column('projects.budget.description', 'text'),
                column('projects.budget.category', 'text'),
                column('common.date', 'date'),
                column('projects.budget.quantity', 'quantity'),
                column('projects.budget.unit', 'text'),
                column('projects.budget.unitPrice'),
                column('common.total'),
            ],
            rows: group.lines.map(line => [
                line.description,
                t(`projects.categories.${line.category}`),
                ...[line.date, formatNumber(line.quantity, 4), line.unit, line.unitPriceCents, lineCents(line)],
            ]),
            total: [t('common.total'), null, null, null, null, null, group.totalCents],
        }),
    );
}
