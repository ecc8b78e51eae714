import type {Texts} from './keys';

export const projectPapers = {
    applicant: ['Applicant', 'Proponente'],
    taxId: ['Tax ID', 'CPF/CNPJ'],
    phone: ['Phone', 'Telefone'],
    land: ['Land', 'Imóveis'],
    municipality: ['Municipality', 'Município'],
    landRegistry: ['Land registry number', 'Matrícula'],
    ruralRegistry: ['Rural registry (CAR)', 'Registro no CAR'],
    notGiven: ['Not given', 'Não informado'],
    plots: ['Plots', 'Talhões'],
    tenures: {owned: ['owned', 'próprio'], rented: ['rented', 'arrendado']},
    coordinates: ['Coordinates (WGS 84)', 'Coordenadas (WGS 84)'],
    place: ['Property or plot', 'Imóvel ou talhão'],
    point: ['Point', 'Ponto'],
    latitude: ['Latitude', 'Latitude'],
    longitude: ['Longitude', 'Longitude'],
    thinned: [
        'At most {{limit}} points of each boundary are printed. The spreadsheet and the KML hold them all.',
        'São impressos até {{limit}} pontos de cada perímetro. A planilha e o KML trazem todos.',
    ],
    position: ['Position at check-in', 'Posição no check-in'],
    typedIn: ['typed in', 'digitada'],
    photos: ['Photos', 'Fotos'],
    signatures: ['Signatures', 'Assinaturas'],
    declaration: [
        'We state that the information in this project is true to the best of our knowledge.',
        'Declaramos que as informações deste projeto são verdadeiras, conforme nosso conhecimento.',
    ],
    draft: ['Draft', 'Minuta'],
    draftNote: [
        'Draft: this project has not been submitted and may still change.',
        'Minuta: este projeto não foi enviado e ainda pode mudar.',
    ],
    dossier: ['Dossier', 'Dossiê'],
    attachments: ['Attachments', 'Anexos'],
    receipts: ['Receipts', 'Comprovantes'],
    fileNotHere: [
        '{{name}} is not on this device. Sync, then try again.',
        '{{name}} não está neste aparelho. Sincronize e tente de novo.',
    ],
    formats: {
        pdf: ['Dossier (PDF)', 'Dossiê (PDF)'],
        zip: ['Everything (zip)', 'Pacote completo (zip)'],
        xlsx: ['Tables (XLSX)', 'Tabelas (XLSX)'],
        kml: ['Financed areas (KML)', 'Glebas (KML)'],
        rings: ['Coordinate sheet (XLSX)', 'Planilha de coordenadas (XLSX)'],
    },
    formatHints: {
        pdf: ['One document for the lender, ready to sign.', 'Um documento para o financiador, pronto para assinar.'],
        zip: [
            'The dossier, the tables, the land as KML and every attachment.',
            'O dossiê, as tabelas, as áreas em KML e todos os anexos.',
        ],
        xlsx: ['Budget, schedule, cash flow and coordinates.', 'Orçamento, cronograma, fluxo de caixa e coordenadas.'],
        kml: [
            'Closed and simplified, for the lender’s system.',
            'Fechadas e simplificadas, para o sistema do financiador.',
        ],
        rings: [
            'The same areas point by point, with the change in area.',
            'As mesmas glebas ponto a ponto, com a variação de área.',
        ],
    },
} satisfies Texts;
