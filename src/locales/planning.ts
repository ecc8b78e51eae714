import type {Texts} from './keys';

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
            'Last seen {{count}} day ago; class {{class}} is every {{cadence}}',
            'Última visita há {{count}} dia; classe {{class}} é a cada {{cadence}}',
        ],
        cadence_other: [
            'Last seen {{count}} days ago; class {{class}} is every {{cadence}}',
            'Última visita há {{count}} dias; classe {{class}} é a cada {{cadence}}',
        ],
        missed: ['Visit missed on {{date}}', 'Visita não realizada em {{date}}'],
        task: ['Task due {{date}}: {{text}}', 'Tarefa para {{date}}: {{text}}'],
    },
    errors: {
        notJson: ['This file is not JSON.', 'Este arquivo não é JSON.'],
        inFile: ['{{path}}: {{problem}}', '{{path}}: {{problem}}'],
    },
} satisfies Texts;
