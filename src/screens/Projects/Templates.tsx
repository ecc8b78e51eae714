import {addAction} from '../../components/controls/commonActions';
import {Screen} from '../../components/page/Screen';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {TemplateChoices} from './parts/TemplateChoices';

export default function Templates() {
    const {go} = useNavigator();
    return (
        <Screen
            title={t('projects.templates.title')}
            actions={[addAction(t('projects.templates.add'), () => go('Projects/Template'))]}>
            <TemplateChoices onPress={id => go('Projects/Template', {id})} />
        </Screen>
    );
}
