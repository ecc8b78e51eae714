import type {Texts} from './keys';

export const boundaries = {
    title: ['Import boundaries', 'Importar limites'],
    intro: ['Bring in fields from a file', 'Traga talhões de um arquivo'],
    formats: [
        'KML or KMZ from Google Earth, GeoJSON, a GPX track, a terminal’s ISOXML, SIGEF’s CSV, or a zipped shapefile such as the land registry’s (CAR).',
        'KML ou KMZ do Google Earth, GeoJSON, trilha GPX, ISOXML do monitor, CSV do SIGEF ou shapefile em zip, como o do CAR.',
    ],
    choose: ['Choose a file', 'Escolher arquivo'],
    chooseAnother: ['Choose another file', 'Escolher outro arquivo'],
    reading: ['Reading boundaries', 'Lendo os limites'],
    saving: ['Saving plots', 'Salvando os talhões'],
    layer: ['Layer', 'Camada'],
    importAs: ['Import as', 'Importar como'],
    asBoundary: ['Property boundary', 'Limite da propriedade'],
    map: ['Map of the boundaries in the file', 'Mapa dos limites do arquivo'],
    chosen: ['{{chosen}} of {{found}} chosen · {{area}}', '{{chosen}} de {{found}} escolhidos · {{area}}'],
    chooseAll: ['Choose all', 'Marcar todos'],
    chooseNone: ['Choose none', 'Desmarcar todos'],
    pickYours: [
        'This file covers many farms. Tap this customer’s on the map or in the list.',
        'Este arquivo cobre muitos imóveis. Toque nos deste cliente no mapa ou na lista.',
    ],
    updates: ['Updates {{name}}', 'Atualiza {{name}}'],
    replacesBoundary: [
        'This replaces the property’s present boundary.',
        'Isto substitui o limite atual da propriedade.',
    ],
    farAway: [
        'What you chose lies {{distance}} from this property. Is it the right file?',
        'O que você escolheu fica a {{distance}} desta propriedade. É o arquivo certo?',
    ],
    abroad: [
        'What you chose lies outside your country. The file may have latitude and longitude swapped.',
        'O que você escolheu fica fora do seu país. O arquivo pode ter latitude e longitude invertidas.',
    ],
    tooManyToMerge: [
        'Fields with over {{limit}} points in all cannot be merged into one boundary. Choose fewer, or import them as plots.',
        'Áreas com mais de {{limit}} pontos no total não podem ser unidas em um só limite. Escolha menos ou importe como talhões.',
    ],
    notTaken_one: ['{{count}} item could not be taken.', '{{count}} item não pôde ser aproveitado.'],
    notTaken_other: ['{{count}} items could not be taken.', '{{count}} itens não puderam ser aproveitados.'],
    seeWhy: ['See why', 'Ver motivo'],
    notTakenTitle: ['Not taken', 'Não aproveitados'],
    importPlots_one: ['Import {{count}} plot', 'Importar {{count}} talhão'],
    importPlots_other: ['Import {{count}} plots', 'Importar {{count}} talhões'],
    useAsBoundary: ['Use as boundary', 'Usar como limite'],
    imported_one: ['{{count}} plot imported', '{{count}} talhão importado'],
    imported_other: ['{{count}} plots imported', '{{count}} talhões importados'],
    unknownFormat: [
        'This is not a boundary file. Use KML, KMZ, GeoJSON, GPX or a shapefile zipped with its .dbf and .prj.',
        'Este não é um arquivo de limites. Use KML, KMZ, GeoJSON, GPX ou um shapefile em zip com o .dbf e o .prj.',
    ],
    emptyFile: ['This file is empty.', 'Este arquivo está vazio.'],
    noneFound: ['No boundary was found in this file.', 'Nenhum limite foi encontrado neste arquivo.'],
    noneUsable: [
        'No boundary that can be used was found in this file. {{where}} — {{message}}',
        'Nenhum limite aproveitável foi encontrado neste arquivo. {{where}} — {{message}}',
    ],
    noProjection: [
        'The coordinates are in metres, and the file does not state their projection. Zip the shapefile with its .prj file, or export it in latitude and longitude (WGS 84).',
        'As coordenadas estão em metros, e o arquivo não informa a projeção. Compacte o shapefile junto com o .prj, ou exporte em latitude e longitude (WGS 84).',
    ],
    unknownProjection: [
        'The coordinates are not in degrees, and cannot be converted from the projection “{{name}}”. Export the file in latitude and longitude (WGS 84).',
        'As coordenadas não estão em graus e não podem ser convertidas da projeção “{{name}}”. Exporte o arquivo em latitude e longitude (WGS 84).',
    ],
    unshifted: [
        'The file is on an old datum and does not say how to shift it, so the fields may lie up to a few hundred metres from their place. Their areas are right. For exact places, export the file in SIRGAS 2000 or WGS 84.',
        'O arquivo usa um datum antigo e não informa como convertê-lo, então os talhões podem ficar até algumas centenas de metros fora do lugar. As áreas estão certas. Para a posição exata, exporte o arquivo em SIRGAS 2000 ou WGS 84.',
    ],
    mended: [
        'A sliver where the line crossed itself was mended in: {{names}}.',
        'Uma lasca onde a linha se cruzava foi corrigida em: {{names}}.',
    ],
    badCoordinate: [
        'The coordinate “{{value}}” cannot be read. Coordinates need a decimal point, as in -53.45,-24.95.',
        'Não foi possível ler a coordenada “{{value}}”. As coordenadas usam ponto decimal, como em -53.45,-24.95.',
    ],
    badJson: [
        'This GeoJSON is damaged or incomplete: {{detail}}',
        'Este GeoJSON está danificado ou incompleto: {{detail}}',
    ],
    damaged: ['This file is damaged. Export it again.', 'Este arquivo está danificado. Exporte-o de novo.'],
    cutShort: [
        'This file is incomplete. Download or export it again.',
        'Este arquivo está incompleto. Baixe-o ou exporte-o de novo.',
    ],
    damagedZip: [
        '{{name}} is damaged, incomplete or locked with a password.',
        '{{name}} está danificado, incompleto ou protegido por senha.',
    ],
    zipTooLarge: [
        'A zip can hold at most {{files}} files and {{size}} MB. Zip only the layer that you need.',
        'Um zip pode ter no máximo {{files}} arquivos e {{size}} MB. Compacte só a camada de que você precisa.',
    ],
    zipTooDeep: [
        'Zips can be nested at most {{limit}} deep. Unzip the outer one first.',
        'São aceitos no máximo {{limit}} níveis de zip. Descompacte o de fora antes.',
    ],
    tooManyFeatures: [
        'A layer can have at most {{limit}} features. Export only the ones that you need.',
        'Uma camada pode ter no máximo {{limit}} feições. Exporte só as de que você precisa.',
    ],
    tooManyPoints: [
        'A layer can have at most {{limit}} points. Export only the fields that you need.',
        'Uma camada pode ter no máximo {{limit}} pontos. Exporte só os talhões de que você precisa.',
    ],
    ownEntities: [
        'This file declares XML entities of its own, which are not read. Open it in Google Earth and save it again.',
        'Este arquivo declara entidades XML próprias, que não são lidas. Abra-o no Google Earth e salve de novo.',
    ],
    feature: ['Feature {{number}}', 'Feição {{number}}'],
    unnamed: ['Plot {{number}}', 'Talhão {{number}}'],
    skipped: {
        point: ['It is a point, not a boundary.', 'É um ponto, não um limite.'],
        openLine: ['It is a line that does not end where it starts.', 'É uma linha que não termina onde começa.'],
        empty: ['It has no outline of 3 or more points.', 'Não tem um contorno de 3 ou mais pontos.'],
        unreadable: ['Its coordinates cannot be read.', 'Não foi possível ler as coordenadas.'],
    },
} satisfies Texts;
