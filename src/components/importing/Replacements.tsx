import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import type {Replacement} from '../../services/importing/runImport';
import {describeChanges, recordTitle} from '../../services/sync/describe';
import {namesIn} from '../../services/sync/recordNames';
import {Section} from '../detail/Section';
import {Row} from '../lists/Row';
import {Hint} from '../text/Hint';
import {FirstFew} from './FirstFew';

function ReplacementRow({entity, before, after}: Replacement) {
    const {data: names = {}} = useRead(namesIn, [before, after]);
    const whose = ['cropId', 'propertyId', 'plotId'].map(field => names[before[field] as string]);
    return (
        <Row
            title={recordTitle(entity.name, before, names)}
            subtitle={joinDetails(...whose, before.town as string, after.erpCode as string)}>
            <Hint>
                {after.deleted ? t('replacements.removed') : describeChanges(entity, before, after, names).join('\n')}
            </Hint>
        </Row>
    );
}

/** Each stored value that an import will replace, beside the new one. */
export function Replacements({replacements}: {replacements: Replacement[]}) {
    return (
        <Section title={t('replacements.title')} rows>
            <FirstFew items={replacements} row={(each, index) => <ReplacementRow key={index} {...each} />} />
        </Section>
    );
}
