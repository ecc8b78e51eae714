import {StyleSheet} from 'react-native';
import {EmptyState} from '../../../components/lists/EmptyState';
import {Hint} from '../../../components/text/Hint';
import {Loaded} from '../../../components/page/Loaded';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {PROJECT_KINDS} from '../../../rules/projects/stages';
import {listTemplates} from '../../../services/projects/projects';
import {KIND_ICONS} from './ProjectRow';

export function TemplateChoices({onPress}: {onPress(templateId: string): void}) {
    return (
        <Loaded reading={useRead(listTemplates)}>
            {templates =>
                templates.length === 0 ? (
                    <EmptyState
                        icon="clipboard-list-outline"
                        title={t('projects.templates.empty')}
                        message={t('projects.templates.emptyHint')}
                    />
                ) : (
                    PROJECT_KINDS.filter(kind => templates.some(template => template.kind === kind)).map(kind => (
                        <Section rows key={kind} title={t(`projects.kinds.${kind}`)}>
                            <Hint style={styles.inset}>{t(`projects.kindHints.${kind}`)}</Hint>
                            {templates
                                .filter(template => template.kind === kind)
                                .map(({id, name, syncState}) => (
                                    <Row
                                        key={id}
                                        icon={KIND_ICONS[kind]}
                                        tone="good"
                                        title={name}
                                        syncState={syncState}
                                        onPress={() => onPress(id)}
                                    />
                                ))}
                        </Section>
                    ))
                )
            }
        </Loaded>
    );
}

const styles = StyleSheet.create({inset: {paddingHorizontal: 16}});
