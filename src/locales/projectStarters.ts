import type {Texts} from './keys';

export const projectStarters = {
    names: {
        cropCosts: ['Crop costs', 'Custeio agrícola'],
        machine: ['Machine', 'Máquina'],
        irrigation: ['Irrigation', 'Irrigação'],
        storage: ['Storage', 'Armazenagem'],
        soil: ['Soil correction', 'Correção do solo'],
        advisory: ['Advisory', 'Assistência técnica'],
    },
    plans: {
        cropCosts: [
            'Growing the crops listed below, from soil preparation to harvest, with the inputs and dates of the budget. Pests and diseases are treated according to field scouting.',
            'Condução das lavouras abaixo, do preparo do solo à colheita, com os insumos e as datas do orçamento. Pragas e doenças são tratadas conforme o monitoramento de campo.',
        ],
        machine: [
            'Purchase of the machine in the budget, for the applicant’s own fields, so that field work is done in time and less of it is hired.',
            'Aquisição da máquina do orçamento, para as lavouras do proponente, a fim de fazer as operações no tempo certo e contratar menos serviços.',
        ],
        irrigation: [
            'Installation of an irrigation system, within the flow allowed by the water permit, to steady yields in dry spells.',
            'Implantação de sistema de irrigação, dentro da vazão outorgada, para estabilizar a produtividade nos veranicos.',
        ],
        storage: [
            'Building of on-farm grain drying and storage, to cut freight and losses and to choose when to sell.',
            'Construção de secagem e armazenagem de grãos na propriedade, para reduzir fretes e perdas e escolher o momento da venda.',
        ],
        soil: [
            'Correction of soil acidity at the rates given by the soil test, with new samples after the next harvest.',
            'Correção da acidez do solo nas doses indicadas pela análise, com nova amostragem após a próxima colheita.',
        ],
        advisory: [
            'Technical advice through the season: a diagnosis, visits at the crop’s key stages and a review of the results.',
            'Assistência técnica durante a safra: diagnóstico, visitas nos estádios-chave da cultura e avaliação dos resultados.',
        ],
    },
    lines: {
        seed: ['Seed', 'Sementes'],
        fertiliser: ['Fertiliser', 'Fertilizantes'],
        protection: ['Crop protection', 'Defensivos'],
        fieldWork: ['Planting, spraying and harvest', 'Plantio, pulverização e colheita'],
        machine: ['Machine', 'Máquina'],
        freight: ['Freight and delivery', 'Frete e entrega técnica'],
        equipment: ['Equipment', 'Equipamentos'],
        civilWorks: ['Civil and electrical works', 'Obras civis e elétricas'],
        assembly: ['Assembly', 'Montagem'],
        lime: ['Lime', 'Calcário'],
        spreading: ['Spreading', 'Distribuição'],
        sampling: ['Soil sampling and tests', 'Amostragem e análises de solo'],
        advice: ['Technical advice', 'Assistência técnica'],
    },
    papers: {
        identity: ['Identity and tax ID', 'Identidade e CPF/CNPJ'],
        landTitle: ['Land title or lease', 'Matrícula ou contrato de arrendamento'],
        ruralRegistry: ['Rural registry receipt (CAR)', 'Recibo do CAR'],
        soilTest: ['Soil test', 'Análise de solo'],
        insurance: ['Insurance policy', 'Apólice de seguro'],
        quote: ['Supplier’s quote', 'Orçamento do fornecedor'],
        design: ['Engineering design', 'Projeto de engenharia'],
        waterPermit: ['Water permit', 'Outorga de água'],
        licence: ['Environmental licence', 'Licença ambiental'],
        agreement: ['Service agreement', 'Contrato de prestação de serviços'],
    },
    milestones: {
        planting: ['Planting', 'Plantio'],
        cropInspection: ['Crop inspection', 'Vistoria da lavoura'],
        harvest: ['Harvest', 'Colheita'],
        delivery: ['Delivery', 'Entrega'],
        finalInspection: ['Final inspection', 'Vistoria final'],
        civilWorks: ['Civil works', 'Obras civis'],
        assembly: ['Assembly and tests', 'Montagem e testes'],
        sampling: ['Soil sampling', 'Amostragem de solo'],
        spreading: ['Spreading', 'Distribuição'],
        diagnosis: ['Diagnosis', 'Diagnóstico'],
        review: ['Season review', 'Avaliação da safra'],
    },
    sources: {
        family: [
            'Conditions after Pronaf in 2023 (MCR 10-2). The rate and ceiling are made up.',
            'Condições do Pronaf em 2023 (MCR 10-2). A taxa e o teto são fictícios.',
        ],
        medium: [
            'Conditions after Pronamp in 2025/26. The rate and ceiling are made up.',
            'Condições do Pronamp em 2025/26. A taxa e o teto são fictícios.',
        ],
    },
    creditLines: {
        cropCosts: ['Crop costs', 'Custeio'],
        family: ['Family farming crops', 'Custeio da agricultura familiar'],
        medium: ['Medium growers’ crops', 'Custeio do médio produtor'],
        machines: ['Machines', 'Máquinas'],
        works: ['Storage and irrigation', 'Armazenagem e irrigação'],
    },
} satisfies Texts;
