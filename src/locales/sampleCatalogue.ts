import type {Texts} from './keys';

export const sampleCatalogue = {
    products: {
        soySeed: ['Soybean seed VV 6410', 'Semente de soja VV 6410'],
        earlySoySeed: ['Soybean seed VV 5917', 'Semente de soja VV 5917'],
        midSoySeed: ['Soybean seed VV 6280', 'Semente de soja VV 6280'],
        lateMaizeSeed: ['Maize seed VV 3155', 'Semente de milho VV 3155'],
        maizeSeed: ['Maize seed VV 3020', 'Semente de milho VV 3020'],
        wheatSeed: ['Wheat seed VV Serrano', 'Semente de trigo VV Serrano'],
        beanSeed: ['Carioca bean seed', 'Semente de feijão carioca'],
        npkSoy: ['NPK 02-20-20', 'NPK 02-20-20'],
        npkCereal: ['NPK 10-15-15', 'NPK 10-15-15'],
        urea: ['Urea 46%', 'Ureia 46%'],
        potash: ['Potassium chloride', 'Cloreto de potássio'],
        lime: ['Dolomitic lime', 'Calcário dolomítico'],
        gypsum: ['Gypsum', 'Gesso agrícola'],
        glyphosate: ['Glyphosate 480', 'Glifosato 480'],
        atrazine: ['Atrazine 500', 'Atrazina 500'],
        fungicide: ['Triazole + strobilurin fungicide', 'Fungicida triazol + estrobilurina'],
        mancozeb: ['Mancozeb 750', 'Mancozebe 750'],
        insecticide: ['Stink bug insecticide', 'Inseticida para percevejos'],
        inoculant: ['Bradyrhizobium inoculant', 'Inoculante Bradyrhizobium'],
        oil: ['Mineral oil', 'Óleo mineral'],
    },
    madeUp: ['Made-up example', 'Exemplo fictício'],
    packs: {
        bag: ['{{size}} kg bag', 'sc {{size}} kg'],
        can: ['{{size}} L can', 'galão {{size}} L'],
        box: ['box of {{size}} doses', 'cx {{size}} doses'],
        tonne: ['t', 't'],
    },
    packages: {
        soybean: ['Standard soybean', 'Soja padrão'],
        highInputSoybean: ['High-input soybean', 'Soja alta tecnologia'],
        maize: ['Second-crop maize', 'Milho safrinha'],
        wheat: ['Standard wheat', 'Trigo padrão'],
        beans: ['Wet-season beans', 'Feijão das águas'],
        coffee: ['Bearing coffee', 'Café em produção'],
    },
    costs: {
        machines: ['Machines and diesel', 'Máquinas e diesel'],
        labour: ['Labour, freight and insurance', 'Mão de obra, frete e seguro'],
    },
    campaigns: {
        rust: ['Scout soybean for rust', 'Monitoramento de ferrugem na soja'],
        rustBrief: [
            'Check the lower canopy, note the severity and agree on the next spraying.',
            'Avaliar o baixeiro, registrar a severidade e combinar a próxima aplicação.',
        ],
        fungicide: ['Fungicide: close the season', 'Fungicida: fechar a safra'],
        prospects: ['Introduce the co-op to new growers', 'Apresentar a cooperativa a novos produtores'],
    },
    guarantees: {
        pledge: ['Pledge of the soybean crop', 'Penhor da safra de soja'],
        note: ['Crop delivery note, guaranteed by the spouse', 'CPR física e aval do cônjuge'],
        mortgage: ['Second mortgage and a crop pledge', 'Hipoteca de 2º grau e penhor da safra'],
    },
    remarks: {
        goodPayer: [
            'I know the farm. Well kept, and always paid on time.',
            'Conheço a área. Lavoura bem conduzida e sempre pagou em dia.',
        ],
        weakGuarantees: ['The guarantees do not cover the amount.', 'Garantias insuficientes para o valor pedido.'],
        noReceipt: ['The photo of the lunch receipt is missing.', 'Falta a foto do comprovante do almoço.'],
    },
    trips: {
        visits: ['Technical visits', 'Visitas técnicas'],
        scouting: ['Pest scouting', 'Monitoramento de pragas'],
        proposals: ['Delivering proposals', 'Entrega de propostas'],
    },
    access: {
        chapel: [
            'Second gate after the chapel. Dogs loose: sound the horn.',
            'Segunda porteira depois da capela. Cães soltos: buzine.',
        ],
        dirtRoad: [
            '3 km of dirt road from the highway; slippery after rain.',
            '3 km de estrada de chão desde a rodovia; escorrega depois da chuva.',
        ],
        dryer: [
            'Enter by the grain dryer. The gate key is with the caretaker.',
            'Entrar pelo secador. A chave da porteira fica com o caseiro.',
        ],
    },
} satisfies Texts;
