import {useDeleteAction} from '../../components/controls/commonActions';
import {RecordForm, TextField} from '../../components/form';
import {CropField} from '../../components/harvest/CropField';
import {InputLines} from '../../components/harvest/InputLines';
import {Hint} from '../../components/text/Hint';
import {Section} from '../../components/detail/Section';
import {InputPackage} from '../../entities/InputPackage';
import {t} from '../../locales';

export default function PackageForm({id, cropId}: {id?: string; cropId?: string}) {
    const remove = useDeleteAction(InputPackage, id);

    return (
        <RecordForm
            entity={InputPackage}
            id={id}
            initial={() => ({cropId, lines: []})}
            title={t(id ? 'crops.package' : 'crops.newPackage')}
            menu={[remove]}>
            <Section>
                <TextField name="name" label={t('common.name')} />
                <CropField />
            </Section>
            <Section title={t('harvest.inputs.title')}>
                <Hint>{t('harvest.inputs.hint')}</Hint>
                <InputLines name="lines" />
            </Section>
        </RecordForm>
    );
}
