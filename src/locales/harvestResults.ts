import type {Texts} from './keys';

export const harvestResults = {
    title: ['Harvest results', 'Resultados da colheita'],
    view: ['Compare', 'Comparar'],
    views: {
        cultivar: ['By cultivar', 'Por cultivar'],
        date: ['By planting', 'Por plantio'],
        plot: ['By plot', 'Por talhão'],
    },
    empty: ['Nothing harvested in {{season}} yet', 'Nada colhido em {{season}} ainda'],
    emptyHint: [
        'Record a plan’s harvest, or choose an earlier season.',
        'Registre a colheita de um plano ou escolha uma safra anterior.',
    ],
    againstPlan: ['Planned against actual', 'Planejado e realizado'],
    planned: ['Planned', 'Planejado'],
    actual: ['Actual', 'Realizado'],
    difference: ['Difference', 'Diferença'],
    together: ['weighed together', 'pesados juntos'],
    lost: ['{{area}} lost, not counted', '{{area}} perdidos, fora da média'],
} satisfies Texts;
