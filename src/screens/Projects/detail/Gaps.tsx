import {Row} from '../../../components/lists/Row';
import {mayWrite} from '../../../entities/core/permissions';
import {Project} from '../../../entities/Project';
import type {Remedy} from '../../../factories/projects/deskChecks';
import {useSession} from '../../../hooks/useSession';
import {describeProblem} from '../../../locales';
import {useNavigator} from '../../../navigation/context';
import type {ProjectView} from '../../../services/projects/projectFile';

const REMEDY_OF: Record<string, Remedy> = {
    lines: {at: 'budget'},
    crops: {at: 'budget'},
    checklist: {at: 'documents'},
    technicalPlan: {at: 'details'},
};

const FORMS = {details: 'Projects/Form', financing: 'Projects/Financing', guarantees: 'Projects/Guarantees'} as const;
const PAGES = {
    property: 'Properties/Detail',
    plan: 'Harvest/Detail',
    project: 'Projects/Detail',
    adviser: 'Users/Form',
} as const;

interface Props {
    file: ProjectView;
    onLeave?(): void;
}

/** Each leads to where it is put right, if this user can do that now. */
function Faults({file: {project}, faults, onLeave}: Props & {faults: {text: string; remedy: Remedy}[]}) {
    const {go, setParams} = useNavigator();
    const {role} = useSession().actor;

    function wayTo(remedy: Remedy): (() => void) | false {
        if ('id' in remedy) {
            return (remedy.at !== 'adviser' || role === 'admin') && (() => go(PAGES[remedy.at], {id: remedy.id}));
        }
        const {at} = remedy;
        if (at === 'budget' || at === 'documents') {
            return () => setParams({tab: at});
        }
        if (at === 'borrower') {
            return () => go('Projects/Borrower', {customerId: project.customerId});
        }
        return project.stage === 'idea' && mayWrite(Project, role) && (() => go(FORMS[at], {id: project.id}));
    }

    return faults.map(({text, remedy}, index) => {
        const open = wayTo(remedy);
        const onPress = open ? () => [onLeave?.(), open()] : undefined;
        return <Row key={index} isSentence icon="alert-circle-outline" tone="warning" title={text} onPress={onPress} />;
    });
}

/** What stops a submission. */
export function Gaps(props: Props) {
    const faults = props.file.gaps.map(gap => ({
        text: describeProblem(gap),
        remedy: REMEDY_OF[gap.path] ?? {at: 'financing'},
    }));
    return <Faults {...props} faults={faults} />;
}

/** What a lender's desk would send it back for. */
export function Findings(props: Props) {
    return <Faults {...props} faults={props.file.findings} />;
}
