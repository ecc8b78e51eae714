import type {Texts} from './keys';

export const home = {
    hello: ['Hello, {{name}}', 'Olá, {{name}}'],
    firstRoute: {
        title: ['Your first route', 'Sua primeira rota'],
        steps: {
            customers: ['Bring in your growers', 'Cadastre os produtores'],
            places: ['Put their farms on the map', 'Localize as propriedades'],
            day: ['Plan a day of visits', 'Agende um dia de visitas'],
            route: ['Put the stops in order', 'Ordene as paradas'],
        },
        hints: {
            customers: ['The spreadsheet that you already have will do.', 'A planilha que você já tem serve.'],
            places: [
                'Use GPS, paste a map link, or import latitudes and longitudes.',
                'Use o GPS, cole um link de mapa ou importe latitudes e longitudes.',
            ],
            day: ['Whoever has not been visited yet is due.', 'Quem ainda não foi visitado já aparece na lista.'],
            route: ['You get the distance and each arrival time.', 'Você vê a distância e o horário de cada chegada.'],
        },
        import: ['Import a spreadsheet', 'Importar planilha'],
        type: ['Type one in', 'Digitar um'],
        place: ['Place a farm', 'Localizar uma'],
        choose: ['Choose whom to visit', 'Escolher quem visitar'],
        done: ['Done', 'Feito'],
        hide: ['Hide this guide', 'Ocultar este guia'],
        hidden: ['Guide hidden', 'Guia ocultado'],
    },
    startersInOtherLanguage: [
        'The starter crops, project templates and credit lines are named in another language. Translating renames them for everyone.',
        'As culturas, os modelos de projeto e as linhas de crédito iniciais estão em outro idioma. A tradução vale para todos.',
    ],
    translate: ['Translate', 'Traduzir'],
    groups: {
        catalogues: ['Catalogues and tables', 'Cadastros e tabelas'],
        organization: ['Organisation', 'Organização'],
        device: ['This device', 'Este aparelho'],
    },
} satisfies Texts;
