import {useState} from 'react';
import {deleteAction} from '../../components/controls/commonActions';
import {Form, TextField} from '../../components/form';
import {FilterBar, SearchBox} from '../../components/lists/FilterBar';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {Screen} from '../../components/page/Screen';
import {Municipality} from '../../entities/Municipality';
import {useRead} from '../../hooks/useRead';
import {fold} from '../../lib/text';
import {t} from '../../locales';
import {listMunicipalities, renameMunicipality, townLabel} from '../../services/properties/municipalities';

export default function Municipalities() {
    const towns = useRead(listMunicipalities);
    const [search, setSearch] = useState('');
    const [renamed, setRenamed] = useState<Municipality | null>(null);
    return (
        <Screen title={t('properties.towns.title')} body="fill">
            <FilterBar>
                <SearchBox label={t('properties.towns.search')} value={search} onChange={setSearch} />
            </FilterBar>
            <PagedList
                pages={{...towns, data: towns.data?.filter(town => fold(townLabel(town)).includes(fold(search)))}}
                isFiltered={search !== ''}
                empty={{
                    icon: 'city-variant-outline',
                    title: t('properties.towns.none'),
                    message: t('properties.towns.noneHint'),
                }}
                row={town => (
                    <Row
                        title={townLabel(town)}
                        syncState={town.syncState}
                        onPress={() => setRenamed(town)}
                        actions={[deleteAction(Municipality, town.id)]}
                    />
                )}
            />
            {renamed && (
                <Form
                    title={t('properties.towns.rename')}
                    draftKey={`municipality/${renamed.id}`}
                    load={() => ({name: townLabel(renamed)})}
                    save={({name}) => renameMunicipality(renamed.id, name)}
                    onSaved={undo => notifyWithUndo(t('properties.towns.renamed'), undo)}
                    onClose={() => setRenamed(null)}
                    submitOnEnter>
                    <TextField name="name" label={t('common.name')} hint={t('properties.towns.renameHint')} />
                </Form>
            )}
        </Screen>
    );
}
