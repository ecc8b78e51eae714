import {CreditLine, Crop, ProjectTemplate} from '../../entities';
import {mayWrite} from '../../entities/core/permissions';
import {crops} from '../../locales/crops';
import type {Texts, Wording} from '../../locales/keys';
import {type Language, LANGUAGES} from '../../locales/language';
import {projectStarters} from '../../locales/projectStarters';
import {db, write} from '../database';
import type {Reader} from '../database/reader';
import {currentSession} from '../session';

/** Gives a starter's text in the language, and anything that a user wrote as it is. */
function translatorOf(texts: Texts, language: Language) {
    const wordings = Object.values(texts) as Wording[];
    return (text: string) => wordings.find(wording => wording.includes(text))?.[LANGUAGES.indexOf(language)] ?? text;
}

async function rewordings(reader: Pick<Reader, 'find'>, language: Language) {
    const say = (texts: Texts, text: string) => translatorOf(texts, language)(text);
    const changed = <Item>(items: Item[], reword: (item: Item) => Item) =>
        items.map(reword).filter((item, index) => JSON.stringify(item) !== JSON.stringify(items[index]));
    const {names, plans, lines, papers, milestones, creditLines} = projectStarters;
    const allCrops = await reader.find(Crop);
    const freeName = (name: string, wanted: string) => (allCrops.some(crop => crop.name === wanted) ? name : wanted);

    return {
        crops: changed(
            allCrops.filter(crop => crop.starterKey),
            crop => ({
                ...crop,
                name: freeName(crop.name, say(crops.starters, crop.name)),
                stages: crop.stages.map(stage => ({...stage, name: say(crops.stageNames, stage.name)})),
            }),
        ),
        templates: changed(await reader.find(ProjectTemplate), template => ({
            ...template,
            name: say(names, template.name),
            technicalPlan: say(plans, template.technicalPlan),
            lines: template.lines.map(line => ({...line, description: say(lines, line.description)})),
            checklist: template.checklist.map(paper => ({...paper, name: say(papers, paper.name)})),
            milestones: template.milestones.map(step => ({...step, title: say(milestones, step.title)})),
        })),
        // An example's name ends in its season.
        creditLines: changed(await reader.find(CreditLine), line => ({
            ...line,
            name: line.name.replace(/^.+(?= \d{4}\/\d\d$)/, name => say(creditLines, name)),
        })),
    };
}

/** Starters are records, named in the language of whoever made the organisation. An administrator can have them renamed. */
export async function mayTranslateStarters(language: Language): Promise<boolean> {
    const {user, isDemo} = currentSession();
    const mayRename = !isDemo && [Crop, ProjectTemplate, CreditLine].every(entity => mayWrite(entity, user.role));
    return mayRename && Object.values(await rewordings(db, language)).some(records => records.length > 0);
}

export function translateStarters(language: Language): Promise<void> {
    return write(async transaction => {
        const changes = await rewordings(transaction, language);
        await transaction.saveMany(Crop, changes.crops);
        await transaction.saveMany(ProjectTemplate, changes.templates);
        await transaction.saveMany(CreditLine, changes.creditLines);
    });
}
