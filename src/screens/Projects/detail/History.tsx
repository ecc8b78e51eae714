import {Hint} from '../../../components/text/Hint';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {type ProjectFile, userIn} from '../../../factories/projects/projectFile';
import {t} from '../../../locales';
import {formatInstant, formatMoney, joinDetails} from '../../../locales/format';
import {dateAt} from '../../../rules/dates';

export function History({file}: {file: ProjectFile}) {
    const {project} = file;
    return (
        <Section rows title={t('projects.history')}>
            {file.events.map(({id, at, move, userId, reason, version, budgetCents}) => (
                <Row
                    key={id}
                    date={dateAt(at)}
                    title={joinDetails(
                        t(`projects.moved.${move}`),
                        move === 'submit' && t('projects.version', {version}),
                        move === 'submit' && formatMoney(budgetCents, 0),
                    )}
                    subtitle={joinDetails(userIn(file, userId)?.name, formatInstant(at))}>
                    {!!reason && <Hint>{`“${reason}”`}</Hint>}
                </Row>
            ))}
            <Row
                date={dateAt(project.createdAt)}
                title={t('projects.created')}
                subtitle={formatInstant(project.createdAt)}
            />
        </Section>
    );
}
