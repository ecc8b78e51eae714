// Columns that the customer list and the harvest plan sheet share.
import {taxIdColumn, textColumn} from '../../factories/sheets/textColumns';

export const CUSTOMER_ALIASES = `cliente, customer, produtor, cooperado, associado, grower, farmer, client, producer,
    nome cliente, nome produtor, nome cooperado, nome associado, customer name, client name, grower name, farmer name,
    nome, name, nome completo, full name, razao social, nome razao social, produtor rural, agricultor, proprietario,
    clientes, customers, produtores, cliente produtor`;

export const PROPERTY_ALIASES = `fazenda, farm, nome propriedade, nome fazenda, property name, farm name, imovel,
    nome imovel, imovel rural, propriedade rural, sitio, propriedade fazenda`;

/** The ways to head a code's column: `Cód. cliente`, `Customer ID`. */
export const codeAliases = (...subjects: string[]) =>
    subjects
        .flatMap(subject => ['codigo', 'cod', 'cd', 'code', 'id'].map(word => `${word} ${subject}, ${word}${subject}`))
        .join();

export const CUSTOMER_CODE_ALIASES = codeAliases(
    'cliente',
    'produtor',
    'cooperado',
    'associado',
    'parceiro',
    'customer',
    'grower',
    'member',
);

export const GROWER_COLUMNS = {
    taxId: taxIdColumn(),
    owner: textColumn(['Agent', 'Consultor'], {
        aliases: `vendedor, responsavel, tecnico, agronomo, representante, rtv, consultor tecnico, tecnico responsavel,
            owner, field agent, sales rep, adviser, agent email, owner email, email consultor, agente`,
    }),
    municipality: textColumn(['Municipality', 'Município'], {
        aliases: 'cidade, city, town, county, municipio uf, cidade uf, municipio propriedade',
        example: 'Cascavel',
    }),
    state: textColumn(['State', 'UF'], {aliases: 'estado, province', example: 'PR'}),
};

export const FARM_NUMBER_COLUMNS = {
    propertyCode: textColumn(['Property code', 'Código da propriedade'], {
        aliases: `${codeAliases('propriedade', 'fazenda', 'property', 'farm')}, property erp code`,
    }),
    landRegistry: textColumn(['Land registry number', 'Matrícula do imóvel'], {
        aliases: 'matricula propriedade, matricula, matriculas, title number, land title',
    }),
    ruralRegistry: textColumn(['Rural registry (CAR)', 'CAR'], {
        aliases: 'cadastro ambiental, recibo car, codigo car, registro car, inscricao car, sicar, cod car, cod imovel',
    }),
};
