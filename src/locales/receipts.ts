import type {Texts} from './keys';

export const receipts = {
    title: ['Receipts', 'Romaneios'],
    deliveries: ['Deliveries', 'Entregas'],
    one: ['Receipt', 'Romaneio'],
    add: ['New receipt', 'Novo romaneio'],
    edit: ['Edit receipt', 'Editar romaneio'],
    empty: ['No receipts yet', 'Nenhum romaneio ainda'],
    emptyHint: [
        'Record each load of grain that a customer delivers.',
        'Registre cada carga de grãos que o cliente entregar.',
    ],
    weighing: ['Weighing', 'Pesagem'],
    gross: ['Gross weight', 'Peso bruto'],
    tare: ['Tare', 'Tara'],
    moisture: ['Moisture', 'Umidade'],
    impurity: ['Impurity', 'Impureza'],
    load: ['Gross less tare', 'Bruto menos tara'],
    moistureDiscount: [
        'Moisture discount (base {{base}}%, factor {{factor}})',
        'Desconto de umidade (base {{base}}%, fator {{factor}})',
    ],
    impurityDiscount: ['Impurity discount (base {{base}}%)', 'Desconto de impureza (base {{base}}%)'],
    net: ['Net weight', 'Peso líquido'],
    warehouse: ['Warehouse', 'Armazém'],
    plan: ['Harvest plan', 'Plano de safra'],
    openPlan: ['Open the harvest plan', 'Abrir o plano de safra'],
    ticket: ['Ticket photo', 'Foto do tíquete'],
    grossNotAboveTare: ['The gross weight must be above the tare.', 'O peso bruto deve ser maior que a tara.'],
    nothingLeft: [
        'The discounts leave no net weight. Check the moisture and impurity.',
        'Os descontos não deixam peso líquido. Confira umidade e impureza.',
    ],
    otherPlan: ['This plan is of another crop or season.', 'Este plano é de outra cultura ou safra.'],
    ticketNumber: ['Ticket number', 'Número do tíquete'],
    ticketTwice: ['Ticket {{ticket}} has already been recorded.', 'O tíquete {{ticket}} já foi registrado.'],
    beforePlanting: ['This plan is planted after that date.', 'Este plano é plantado depois dessa data.'],
    tooHeavy: [
        '{{tonnes}} tonnes is more than a truck carries.',
        '{{tonnes}} toneladas é mais do que um caminhão leva.',
    ],
    sameWeights: [
        'This customer already has a receipt with these weights on that day.',
        'Este cliente já tem um romaneio com estes pesos nesse dia.',
    ],
} satisfies Texts;
