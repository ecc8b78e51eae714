import type {Texts} from './keys';

export const scouting = {
    target: ['What you looked for', 'O que você procurou'],
    forSeed: ['Seed crop', 'Lavoura de semente'],
    presence: ['Is it there?', 'Está presente?'],
    found: ['Found', 'Encontrado'],
    notFound: ['Not found', 'Não encontrado'],
    verdicts: {
        act: ['Action level reached', 'Nível de ação atingido'],
        near: ['Near the action level', 'Perto do nível de ação'],
        below: ['Below the action level', 'Abaixo do nível de ação'],
    },
    present: ['Found: act', 'Encontrado: controlar'],
    level: ['level {{level}}', 'nível {{level}}'],
    seedLevel: ['seed level {{level}}', 'nível para semente {{level}}'],
    actAt: ['Act at {{level}}.', 'Controlar com {{level}}.'],
    chooseStage: ['Choose the stage to get a verdict.', 'Escolha o estádio para ter o parecer.'],
    noLevelNow: ['No action level applies at this stage.', 'Nenhum nível de ação vale neste estádio.'],
    meanOf_one: ['1 point', '1 ponto'],
    meanOf_other: ['mean of {{count}} points', 'média de {{count}} pontos'],
    tooFewPoints: ['only {{taken}} of {{needed}} points', 'só {{taken}} de {{needed}} pontos'],
    counter: {
        open: ['Count point by point', 'Contar ponto a ponto'],
        point: ['Point {{number}}', 'Ponto {{number}}'],
        more: ['One more', 'Mais um'],
        fiveMore: ['Five more', 'Mais cinco'],
        fewer: ['One fewer', 'Menos um'],
        next: ['Next point', 'Próximo ponto'],
        back: ['Recount the last point', 'Recontar o último ponto'],
        mean: ['Mean', 'Média'],
        toGo: ['Points to go', 'Pontos que faltam'],
        noPosition: ['No GPS fix: points are kept without a position.', 'Sem GPS: os pontos ficam sem posição.'],
        large: [
            'Over {{area}}: sample it in parts, each as an observation.',
            'Mais de {{area}}: amostre por partes, uma em cada observação.',
        ],
    },
    comeBack: {
        near: [
            '{{target}}: near the action level. Count again by {{date}}.',
            '{{target}}: perto do nível de ação. Conte de novo até {{date}}.',
        ],
        act: ['{{target}}: check the treatment by {{date}}.', '{{target}}: confira o controle até {{date}}.'],
        book: ['Book it', 'Agendar'],
        bringForward: ['Bring the next visit forward', 'Antecipar a próxima visita'],
    },
    due: {
        act: ['{{target}} at the action level on {{date}}', '{{target}} no nível de ação em {{date}}'],
        near: ['{{target}} near the action level on {{date}}', '{{target}} perto do nível de ação em {{date}}'],
        nearbyToday: ['{{target}} found {{km}} km away, today', 'Foco de {{target}} a {{km}} km, hoje'],
        nearby_one: ['{{target}} found {{km}} km away, yesterday', 'Foco de {{target}} a {{km}} km, ontem'],
        nearby_other: [
            '{{target}} found {{km}} km away, {{count}} days ago',
            'Foco de {{target}} a {{km}} km, há {{count}} dias',
        ],
    },
    outbreaks: {
        title: ['Outbreaks', 'Focos'],
        map: ['Map of outbreaks', 'Mapa dos focos'],
        chart: ['Findings by week', 'Focos por semana'],
        until: ['Until {{date}}', 'Até {{date}}'],
        weekBefore: ['A week earlier', 'Uma semana antes'],
        weekAfter: ['A week later', 'Uma semana depois'],
        ages: {
            week: ['Last 7 days', 'Últimos 7 dias'],
            fortnight: ['8 to 14 days', 'De 8 a 14 dias'],
            older: ['Older', 'Mais antigos'],
        },
        empty: ['No outbreaks in these weeks', 'Nenhum foco nestas semanas'],
        emptyHint: [
            'One appears when a visit finds a target that warns the neighbours.',
            'Um foco aparece quando uma visita encontra um alvo que alerta os vizinhos.',
        ],
        summary_one: ['{{count}} finding in 14 days, on {{date}}', '{{count}} foco em 14 dias, em {{date}}'],
        summary_other: [
            '{{count}} findings in 14 days, the latest on {{date}}',
            '{{count}} focos em 14 dias, o último em {{date}}',
        ],
    },
    errors: {
        unknownTarget: [
            '“{{name}}” is not among this crop’s targets.',
            '“{{name}}” não está entre os alvos desta cultura.',
        ],
        unknownStage: ['This crop has no such stage.', 'Esta cultura não tem esse estádio.'],
        stageOrder: ['This stage must come after the first.', 'Este estádio deve vir depois do primeiro.'],
        appliedOn: ['Choose a day from the visit’s up to today.', 'Escolha um dia entre o da visita e hoje.'],
        applied: [
            'This spray is recorded as applied. Take that back first.',
            'Esta pulverização consta como aplicada. Desfaça isso primeiro.',
        ],
    },
} satisfies Texts;
