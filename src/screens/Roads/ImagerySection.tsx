import {Buttons} from '../../components/controls/Buttons';
import {Section} from '../../components/detail/Section';
import {useLongWork} from '../../components/overlays/LongWork';
import {Hint} from '../../components/text/Hint';
import {openImagery} from '../../device/map';
import {refreshReads, useRead} from '../../hooks/useRead';
import type {Watcher} from '../../lib/steps';
import {t} from '../../locales';
import {refuse} from '../../rules/refusal';
import {workplaces} from '../../services/roads/pack';
import {megabytes} from './PackSection';

const keptBytes = async () => (await openImagery?.())?.keptBytes() ?? 0;
const remove = async () => (await openImagery?.())?.remove().finally(refreshReads);

async function download(onProgress: Watcher) {
    const places = await workplaces();
    await (await openImagery?.())
        ?.download(places.length > 0 ? places : refuse('roads.errors.noFarms'), onProgress)
        .finally(refreshReads);
}

export function ImagerySection() {
    const {data: bytes} = useRead(keptBytes);
    const [runLongWork, progress] = useLongWork();
    return (
        <Section title={t('roads.imagery.title')}>
            <Hint>{t('roads.imagery.hint')}</Hint>
            {!!bytes && <Hint>{t('roads.imagery.kept', {size: megabytes(bytes)})}</Hint>}
            <Buttons
                actions={[
                    {
                        label: t('roads.imagery.download'),
                        onPress: () => runLongWork(t('roads.imagery.title'), download),
                    },
                    !!bytes && {label: t('roads.imagery.remove'), onPress: remove},
                ]}
            />
            {progress}
        </Section>
    );
}
