import type {ProjectView} from '../../../services/projects/projectFile';

export interface TabProps {
    file: ProjectView;
    /** The project is an idea, and this user's role writes projects. */
    mayEdit: boolean;
}
