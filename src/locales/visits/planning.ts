import type {Texts} from '../keys';

export const planning = {
    status: {
        planned: ['Planned', 'Agendada'],
        in_progress: ['In progress', 'Em andamento'],
        done: ['Done', 'Realizada'],
        missed: ['Missed', 'Não realizada'],
        cancelled: ['Cancelled', 'Cancelada'],
    },
    reasons: {
        never: ['Never visited', 'Nunca visitado'],
        cadence_one: [
            'Last seen {{count}} day ago; due every {{cadence}} days',
            'Última visita há {{count}} dia; prevista a cada {{cadence}} dias',
        ],
        cadence_other: [
            'Last seen {{count}} days ago; due every {{cadence}} days',
            'Última visita há {{count}} dias; prevista a cada {{cadence}} dias',
        ],
        missed: ['Visit missed on {{date}}', 'Visita não realizada em {{date}}'],
        task: ['Task due {{date}}: {{text}}', 'Tarefa para {{date}}: {{text}}'],
    },
    calendar: {
        window: ['Arrive between {{from}} and {{to}}', 'Chegar entre {{from}} e {{to}}'],
        call: ['Call: {{name}}', 'Ligação: {{name}}'],
        visit: ['Visit: {{name}}', 'Visita: {{name}}'],
    },
    errors: {
        endBeforeStart: ['The day must end after it starts.', 'O expediente deve terminar depois de começar.'],
        lunchOutside: ['Lunch must fall within working hours.', 'O almoço deve ficar dentro do expediente.'],
        untilTooSoon: ['The series would end before its first visit.', 'A série terminaria antes da primeira visita.'],
        untilTooFar: ['A series can run for a year at most.', 'Uma série pode durar no máximo um ano.'],
        seriesExists: ['These repeating visits are already planned.', 'Estas visitas recorrentes já estão agendadas.'],
        past: [
            'This day is over. Choose today or later, or log a late entry.',
            'Este dia já passou. Escolha hoje ou depois, ou lance uma visita já feita.',
        ],
        notPlanned: ['This visit is no longer planned.', 'Esta visita não está mais agendada.'],
        sameDay: ['Choose another day.', 'Escolha outro dia.'],
        agendaChanged: [
            'The agenda changed after this plan was made. Plan again.',
            'A agenda mudou depois deste planejamento. Planeje de novo.',
        ],
        notJson: ['This file is not JSON.', 'Este arquivo não é JSON.'],
        inFile: ['{{path}}: {{problem}}', '{{path}}: {{problem}}'],
    },
} satisfies Texts;
