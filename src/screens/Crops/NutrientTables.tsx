import {addAction} from '../../components/controls/commonActions';
import {Section} from '../../components/detail/Section';
import {Row} from '../../components/lists/Row';
import {NutrientTable} from '../../entities/NutrientTable';
import {useRead} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {listNutrientTables} from '../../services/soil/planSoil';
import {measureName} from '../../services/soil/wording';

export function NutrientTables({cropId}: {cropId: string}) {
    const {go} = useNavigator();
    const {data: tables} = useRead(listNutrientTables, cropId);
    const mayEdit = useMayWrite(NutrientTable);
    return (
        <Section
            rows
            title={t('soil.tables.title')}
            emptyText={tables?.length === 0 && t('soil.tables.empty')}
            actions={[mayEdit && addAction(t('soil.tables.new'), () => go('Soil/Table', {cropId}))]}>
            {tables?.map(({id, soilTest, source, date, isExample, syncState}) => (
                <Row
                    key={id}
                    icon="table"
                    title={measureName(soilTest)}
                    subtitle={joinDetails(source, formatDate(date))}
                    status={isExample && {label: t('windows.example')}}
                    syncState={syncState}
                    onPress={mayEdit ? () => go('Soil/Table', {id}) : undefined}
                />
            ))}
        </Section>
    );
}
