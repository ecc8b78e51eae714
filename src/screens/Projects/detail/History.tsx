import {Hint} from '../../../components/text/Hint';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {historyOf} from '../../../factories/projects/history';
import {userIn} from '../../../factories/projects/projectFile';
import {t} from '../../../locales';
import {formatInstant, joinDetails} from '../../../locales/format';
import {dateAt} from '../../../rules/dates';
import type {ProjectView} from '../../../services/projects/projectFile';

export function History({file}: {file: ProjectView}) {
    return (
        <Section rows title={t('projects.history')}>
            {historyOf(file, file.removedEntries).map(({at, userId, title, detail}, index) => (
                <Row
                    key={index}
                    date={dateAt(at)}
                    title={title}
                    subtitle={joinDetails(userId && userIn(file, userId)?.name, formatInstant(at))}>
                    {!!detail && <Hint>{detail}</Hint>}
                </Row>
            ))}
        </Section>
    );
}
