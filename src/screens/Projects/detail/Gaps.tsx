import {Row} from '../../../components/lists/Row';
import {describeProblem} from '../../../locales';
import {useNavigator} from '../../../navigation/context';
import type {Problem} from '../../../rules/refusal';
import type {ProjectView} from '../../../services/projects/projectFile';

const TAB_OF: Record<string, string> = {lines: 'budget', crops: 'budget', checklist: 'documents'};

/** What stops a submission, each with the way to where it is put right. */
export function Gaps({file, onLeave}: {file: ProjectView; onLeave?(): void}) {
    const {go, setParams} = useNavigator();
    function open({path}: Problem) {
        onLeave?.();
        if (TAB_OF[path]) {
            setParams({tab: TAB_OF[path]});
        } else {
            go(path === 'technicalPlan' ? 'Projects/Form' : 'Projects/Financing', {id: file.project.id});
        }
    }
    return file.gaps.map((gap, index) => (
        <Row
            key={index}
            icon="alert-circle-outline"
            tone="warning"
            title={describeProblem(gap)}
            onPress={() => open(gap)}
        />
    ));
}
