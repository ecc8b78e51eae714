import {Screen} from '../../components/page/Screen';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {TemplateChoices} from './parts/TemplateChoices';

export default function New({customerId, planId}: Routes['Projects/New']) {
    const {replace} = useNavigator();
    return (
        <Screen title={t('projects.add')} subtitle={t('projects.chooseKind')}>
            <TemplateChoices onPress={templateId => replace('Projects/Start', {templateId, customerId, planId})} />
        </Screen>
    );
}
