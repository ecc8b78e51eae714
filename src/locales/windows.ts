import type {Texts} from './keys';

export const windows = {
    title: ['Planting windows', 'Janelas de plantio'],
    none: ['No planting windows yet', 'Nenhuma janela de plantio ainda'],
    noneHint: [
        'Import a ZARC table or type a window, and each plan’s planting date is checked against it.',
        'Importe uma tabela do ZARC ou digite uma janela, e a data de plantio de cada plano será conferida.',
    ],
    import: ['Import ZARC table', 'Importar tabela do ZARC'],
    importHint: [
        'The ministry’s ZARC risk table as it is published (CSV), of which your municipalities and crops are kept; or a smaller table of your own, with the ten-day periods dec1 to dec36.',
        'A tábua de risco do ZARC como o ministério publica (CSV), da qual ficam os seus municípios e culturas; ou uma tabela menor, sua, com os decêndios dec1 a dec36.',
    ],
    new: ['New window', 'Nova janela'],
    edit: ['Planting window', 'Janela de plantio'],
    searchTowns: ['Search by municipality', 'Buscar por município'],
    secondCrop: ['Second crop', 'Segunda safra (safrinha)'],
    secondCropOf: ['{{crop}}, second crop', '{{crop}} 2ª safra'],
    cultivarGroup: ['Cultivar group', 'Grupo da cultivar'],
    group: ['Group {{group}}', 'Grupo {{group}}'],
    soil: ['Soil class', 'Classe de solo'],
    soils: {
        sandy: ['Sandy', 'Arenoso'],
        medium: ['Medium texture', 'Textura média'],
        clay: ['Clay', 'Argiloso'],
    },
    water: ['Irrigation', 'Irrigação'],
    waters: {rainfed: ['Rainfed', 'Sequeiro'], irrigated: ['Irrigated', 'Irrigado']},
    managementLevel: ['Management level', 'Nível de manejo'],
    any: ['Any', 'Qualquer'],
    notKnown: ['Not known', 'Não informado'],
    periods: ['Risk by ten-day period', 'Risco por decêndio'],
    periodsHint: [
        'Choose a risk, then tap the periods that have it.',
        'Escolha um risco e toque nos decêndios correspondentes.',
    ],
    riskToMark: ['Risk to mark', 'Risco a marcar'],
    risk: ['{{risk}}% risk', 'Risco de {{risk}}%'],
    neverOpen: ['Not recommended', 'Não indicado'],
    example: ['Example', 'Exemplo'],
    exampleHint: ['example values, not the official ZARC', 'valores de exemplo, não o ZARC oficial'],
    tableOf: ['table of {{season}}', 'tabela de {{season}}'],
    keys: {
        state: ['state', 'UF'],
        cultivarGroup: ['cultivar group', 'grupo da cultivar'],
        soil: ['soil class', 'classe de solo'],
        water: ['irrigation', 'irrigação'],
        managementLevel: ['management level', 'nível de manejo'],
        variant: ['climate or management', 'clima ou manejo'],
    },
    inside: ['Inside the planting window: {{risk}}% risk.', 'Dentro da janela de plantio: risco de {{risk}}%.'],
    outside: ['Outside the planting window ({{spans}}).', 'Fora da janela de plantio ({{spans}}).'],
    depends: [
        'The risk on this date depends on {{keys}}: {{outcomes}}.',
        'O risco nesta data depende de {{keys}}: {{outcomes}}.',
    ],
    orOutside: ['or outside the window', 'ou fora da janela'],
    noMunicipality: [
        'Planting window not checked: the property has no municipality.',
        'Janela de plantio não conferida: a propriedade não tem município.',
    ],
    noTable: [
        'Planting window not checked: there is none for this crop in {{town}}.',
        'Janela de plantio não conferida: não há nenhuma para esta cultura em {{town}}.',
    ],
    only: {
        second: [
            'Planting window not checked: {{town}} has windows for this only as a second crop. If it is one, tick “Second crop of the season”.',
            'Janela de plantio não conferida: {{town}} só tem janelas de segunda safra para esta cultura. Se for o caso, marque “Segunda safra”.',
        ],
        first: [
            'Planting window not checked: {{town}} has windows for this only as a first crop.',
            'Janela de plantio não conferida: {{town}} só tem janelas de primeira safra para esta cultura.',
        ],
    },
    noRow: [
        'Planting window not checked: none for {{town}} matches the plan’s {{keys}}.',
        'Janela de plantio não conferida: nenhuma de {{town}} corresponde ao plano em {{keys}}.',
    ],
    noPeriods: ['Mark at least one period.', 'Marque pelo menos um decêndio.'],
    exists: [
        'There is already a window for this crop, municipality and case. Edit that one.',
        'Já existe uma janela para esta cultura, município e caso. Edite-a.',
    ],
    unknownCrop: ['“{{name}}” is not in the crop catalogue.', '“{{name}}” não está no catálogo de culturas.'],
    unknownColumn: [
        'The column “{{column}}” is not understood, and it may tell one window from another. Match it under Columns, or delete it from the file.',
        'A coluna “{{column}}” não foi reconhecida e pode distinguir uma janela de outra. Associe-a em Colunas ou exclua-a do arquivo.',
    ],
    unknownKey: [
        'Nothing can be imported, because a key in row {{row}} is not understood. {{message}}',
        'Nada pode ser importado, pois um código da linha {{row}} não foi reconhecido. {{message}}',
    ],
    missingKey: [
        'A row of the ministry’s table needs its cycle and its soil. Import the file as it was published.',
        'Uma linha da tábua do ministério precisa do ciclo e do solo. Importe o arquivo como foi publicado.',
    ],
    cutShort: [
        'Some of this row’s periods are empty. Was the file cut short?',
        'Alguns decêndios desta linha estão vazios. O arquivo foi cortado?',
    ],
    notAYear: ['“{{value}}” is not a year.', '“{{value}}” não é um ano.'],
    notATable: [
        'This file has no columns for the crop and the municipality, so it is not a ZARC table.',
        'Este arquivo não tem colunas de cultura e município; não é uma tabela do ZARC.',
    ],
    noTowns: [
        'Give your properties their municipalities first: only those are kept from a table this large.',
        'Informe antes o município das propriedades: de uma tabela deste tamanho, só eles são aproveitados.',
    ],
    nothingKept: [
        'No row is of your municipalities and crops. Check how your properties’ municipalities are spelt.',
        'Nenhuma linha é dos seus municípios e culturas. Confira a grafia dos municípios das propriedades.',
    ],
    otherTowns: [
        'Rows left out, of municipalities where you have no property: {{count}}',
        'Linhas ignoradas, de municípios onde você não tem propriedades: {{count}}',
    ],
    otherCrops: [
        'Crops left out, as they are not in use here ({{count}}): {{names}}',
        'Culturas ignoradas, por não estarem em uso aqui ({{count}}): {{names}}',
    ],
    contradicts: [
        'Row {{row}} gives other risks for the same case.',
        'A linha {{row}} traz outros riscos para o mesmo caso.',
    ],
} satisfies Texts;
