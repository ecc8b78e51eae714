import {Customer} from '../entities/Customer';
import {Organization} from '../entities/Organization';
import {User} from '../entities/User';
import {addDays} from '../rules/dates';
import {starterCropId} from '../rules/harvest/starterCrops';
import type {Role} from '../rules/roles';
import {fold} from '../lib/text';
import type {Sample} from './sample';

const CUSTOMERS_PER_AGENT = 200;

const GIVEN_NAMES = `Adelar Adriana Alceu Amélia Antônio Beatriz Benedito Carla Célio Cláudia Dalva Décio Edésio Eliane
    Elói Fábio Fátima Genésio Gilmar Helena Hélio Inês Irineu Ivone Jair Joana João Laércio Lúcia Luiz Márcia Mário
    Nair Nélson Odete Osmar Paulo Raquel Renato Rosângela Sérgio Sônia Tereza Valdir Vera Vilson Wilma Zélia`.split(
    /\s+/,
);
const FAMILY_NAMES = `Albuquerque Amaral Baldissera Barbosa Becker Bortolini Camargo Cardoso Casagrande Dalmolin Dias
    Fachini Ferreira Fontana Gasparin Gonçalves Guimarães Hoffmann Kaminski Klein Kowalski Lazzari Lima Machado Marchetti
    Meneghel Moraes Müller Nakamura Nogueira Oliveira Pagliosa Pereira Piovesan Rech Ribeiro Rossato Sartori Schmidt
    Silveira Simões Tanaka Teixeira Tomazini Vargas Weber Zanella Zimmermann`.split(/\s+/);
const TEAMS = ['Cascavel', 'Toledo', 'Corbélia', 'Santa Tereza', 'Catanduvas'];
const OTHER_BUYERS = ['Cerealista Boa Safra', 'Armazéns Rio Claro', 'Moinho do Vale'];

function addTeam(sample: Sample): User[] {
    const addUser = (name: string, role: Role, registration = '', team = '') =>
        sample.add(User, {name, role, registration, team, email: `${fold(name).replace(/ /g, '.')}@example.com`});

    addUser('Marta Siqueira', 'admin');
    addUser('Rogério Antunes', 'supervisor', 'CREA-PR 000001/D');
    addUser('Denise Yamada', 'analyst');
    const named = ['Ana Paula Ferraz', 'Bruno Lazzarotto'];
    const agents = Math.max(named.length, Math.round(sample.customers / CUSTOMERS_PER_AGENT));
    return Array.from({length: agents}, (_, index) => {
        const name = `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${
            FAMILY_NAMES[Math.floor(index / GIVEN_NAMES.length)]
        }`;
        const registration = `CREA-PR ${String(index + 2).padStart(6, '0')}/D`;
        return addUser(named[index] ?? name, 'agent', registration, TEAMS[index % TEAMS.length]);
    });
}

export function addPeople(sample: Sample): void {
    const {random} = sample;
    sample.add(Organization, {
        id: sample.orgId,
        name: 'Cooperativa Vale Verde',
        massUnit: 'sack',
        kmRateCents: 120,
        referenceCropId: starterCropId('soybean'),
        defaultCreditLimitCents: 800_000_00,
    });
    const agents = addTeam(sample);

    for (let index = 0; index < sample.customers; index++) {
        const status = index % 12 === 10 ? 'inactive' : index % 7 === 6 ? 'prospect' : 'active';
        const middleName = index >= 100 ? ` ${random.pick(FAMILY_NAMES)}` : '';
        sample.add(Customer, {
            name: `${random.pick(GIVEN_NAMES)}${middleName} ${random.pick(FAMILY_NAMES)}`,
            erpCode: String(1001 + index),
            phone: `(45) 90000-${String(index % 10_000).padStart(4, '0')}`,
            status,
            class: random.pick(['A', 'B', 'B', 'C', 'C'] as const),
            ownerId: agents[index % agents.length].id,
            activeSince: status === 'prospect' ? null : addDays(sample.today, -random.int(200, 3000)),
            outlets: random.chance(0.5)
                ? [{name: random.pick(OTHER_BUYERS), yearlyKg: random.int(5, 40) * 10_000}]
                : [],
        });
    }
}
