import type {Texts} from './keys';

export const sheets = {
    empty: ['This file is empty.', 'Este arquivo está vazio.'],
    noRows: [
        'This sheet has column names but no rows under them.',
        'Esta planilha tem cabeçalho, mas nenhuma linha abaixo dele.',
    ],
    notASpreadsheet: [
        'This is not a spreadsheet. If Excel opens it, save it from there as XLSX or CSV.',
        'Isto não é uma planilha. Se o Excel abrir o arquivo, salve por lá como XLSX ou CSV.',
    ],
    unreadable: [
        'This file is damaged, has a password or is not a spreadsheet. Save it again as XLSX or CSV, with no password.',
        'Este arquivo está danificado, tem senha ou não é uma planilha. Salve de novo como XLSX ou CSV, sem senha.',
    ],
    tooLarge: [
        'This file is over {{limit}} MB. Split it into smaller ones.',
        'Este arquivo passa de {{limit}} MB. Divida-o em arquivos menores.',
    ],
    unzipsTooLarge: [
        'This workbook holds over {{limit}} MB once unpacked. Copy the rows that you need into a new one.',
        'Esta pasta de trabalho passa de {{limit}} MB depois de aberta. Copie as linhas necessárias para uma nova.',
    ],
    tooManyRows: [
        'This sheet has over {{limit}} rows. Split it into smaller ones.',
        'Esta planilha passa de {{limit}} linhas. Divida-a em planilhas menores.',
    ],
    tooManyColumns: ['This sheet has over {{limit}} columns.', 'Esta planilha passa de {{limit}} colunas.'],
    openQuote: [
        'Row {{row}} has a quotation mark (") out of place. Remove it, or save the file as XLSX.',
        'A linha {{row}} tem aspas (") fora do lugar. Remova-as ou salve o arquivo como XLSX.',
    ],
    missingColumns: [
        'No column was found for: {{missing}}. The columns in this file are: {{found}}.',
        'Nenhuma coluna encontrada para: {{missing}}. As colunas deste arquivo são: {{found}}.',
    ],
    shifted: [
        'This row has more cells than the header. A value with “{{separator}}” in it needs quotation marks.',
        'Esta linha tem mais células que o cabeçalho. Um valor que contém “{{separator}}” precisa de aspas.',
    ],
    formulaError: ['The formula in this cell failed ({{value}}).', 'A fórmula desta célula deu erro ({{value}}).'],
    notANumber: ['“{{value}}” is not a number.', '“{{value}}” não é um número.'],
    notADate: ['“{{value}}” is not a full date ({{order}}).', '“{{value}}” não é uma data completa ({{order}}).'],
    notAChoice: ['“{{value}}” is not one of: {{choices}}.', '“{{value}}” não é uma das opções: {{choices}}.'],
    unknownUnit: ['The unit “{{unit}}” is not known.', 'A unidade “{{unit}}” não é conhecida.'],
    badTaxId: ['“{{value}}” is not a valid CPF or CNPJ.', '“{{value}}” não é um CPF ou CNPJ válido.'],
    taxIdRounded: [
        'Excel rounded this number to {{value}}. Format the column as text and save again, or save as XLSX.',
        'O Excel arredondou este número para {{value}}. Formate a coluna como texto e salve de novo, ou salve como XLSX.',
    ],
    halfPosition: [
        'Give both the latitude and the longitude, or neither.',
        'Informe a latitude e a longitude, ou nenhuma das duas.',
    ],
    cancelled: ['Cancelled. Nothing was saved.', 'Cancelado. Nada foi salvo.'],
    nothingSaved: ['Nothing was saved. Row {{row}}: {{message}}', 'Nada foi salvo. Linha {{row}}: {{message}}'],
    row: ['Row {{row}}', 'Linha {{row}}'],
    sheet: ['Sheet', 'Aba'],
    dates: ['Dates', 'Datas'],
    dayFirst: ['Day/month/year', 'Dia/mês/ano'],
    monthFirst: ['Month/day/year', 'Mês/dia/ano'],
    asDecimal: ['{{value}} has decimals', '{{value}} tem casas decimais'],
    asThousands: ['{{value}} is in thousands', '{{value}} está na casa dos milhares'],
    why: {
        otherFigure: [
            '{{value}} was read to agree with {{example}} in the same file.',
            '{{value}} foi lido de acordo com {{example}}, do mesmo arquivo.',
        ],
        separator: [
            '{{value}} could be read two ways. It was read as is usual in files separated by “{{separator}}”.',
            '{{value}} pode ser lido de duas formas. Foi lido como é comum em arquivos separados por “{{separator}}”.',
        ],
        country: [
            '{{value}} could be read two ways. It was read as is usual in your country.',
            '{{value}} pode ser lido de duas formas. Foi lido como é comum no seu país.',
        ],
        otherDate: [
            '{{value}} was read to agree with {{example}} in the same file.',
            '{{value}} foi lida de acordo com {{example}}, do mesmo arquivo.',
        ],
        usualDate: [
            '{{value}} could be read two ways, and no other date settles it. Day first is the usual order.',
            '{{value}} pode ser lida de duas formas, e nenhuma outra data esclarece. O usual é o dia primeiro.',
        ],
        organizationUnit: [
            'The header names no unit, so the organisation’s was taken.',
            'O cabeçalho não diz a unidade; foi usada a da organização.',
        ],
        alqueire: ['The header does not say which alqueire.', 'O cabeçalho não diz qual alqueire.'],
        typicalYield: [
            'The header names no unit. It was chosen to fit a typical figure of {{value}}.',
            'O cabeçalho não diz a unidade. Ela foi escolhida pelo valor típico de {{value}}.',
        ],
        otherSheets: [
            'Only “{{sheet}}” was read. These have the same columns and can be imported next: {{others}}.',
            'Só a aba “{{sheet}}” foi lida. Estas têm as mesmas colunas e podem ser importadas depois: {{others}}.',
        ],
    },
} satisfies Texts;
