import type {Texts} from './keys';

export const settings = {
    title: ['Settings', 'Configurações'],
    tables: ['Units, discounts and rates', 'Unidades, descontos e valores'],
    organization: ['Organisation', 'Organização'],
    country: ['Country code', 'Código do país'],
    countryHint: [
        'Two letters. With BR, tax IDs are checked as CPF or CNPJ.',
        'Duas letras. Com BR, CPF e CNPJ são validados.',
    ],
    currency: ['Currency code', 'Código da moeda'],
    unknownCountry: ['No country has this code. Try BR, PY or AR.', 'Nenhum país tem este código. Tente BR, PY ou AR.'],
    unknownCurrency: [
        'No currency has this code. Try BRL, PYG or USD.',
        'Nenhuma moeda tem este código. Tente BRL, PYG ou USD.',
    ],
    currencyHint: [
        'Three letters, such as BRL. Amounts are not converted.',
        'Três letras, como BRL. Os valores não são convertidos.',
    ],
    units: ['Units', 'Unidades'],
    areaUnit: ['Area', 'Área'],
    massUnit: ['Grain', 'Grãos'],
    discounts: ['Discount table', 'Tabela de descontos'],
    discountsHint: [
        'A crop can have its own values. Receipts already made keep theirs.',
        'Cada cultura pode ter valores próprios. Os romaneios já feitos não mudam.',
    ],
    moistureBase: ['Moisture base', 'Umidade base'],
    moistureFactor: ['Moisture factor', 'Fator de umidade'],
    impurityBase: ['Impurity base', 'Impureza base'],
    creditAndTrips: ['Credit and trips', 'Crédito e viagens'],
    defaultLimit: ['Default credit limit', 'Limite de crédito padrão'],
    defaultLimitHint: ['For customers with no limit of their own.', 'Para clientes sem limite próprio.'],
    referenceCrop: ['Reference crop', 'Cultura de referência'],
    referenceCropHint: [
        'The credit score uses its price in the crop catalogue.',
        'A pontuação de crédito usa o preço dela no cadastro de culturas.',
    ],
    cropPrice: ['Its price: {{price}} a sack', 'Preço: {{price}} a saca'],
    noCropPrice: [
        'It has no price yet, so that rule is skipped.',
        'Ela ainda não tem preço, então a regra é ignorada.',
    ],
    editCrop: ['Edit the crop’s price', 'Editar o preço da cultura'],
} satisfies Texts;
