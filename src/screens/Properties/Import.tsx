import {useState} from 'react';
import {Banner} from '../../components/detail/Banner';
import {EmptyState} from '../../components/lists/EmptyState';
import {attempt} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {type OnProgress, useLongWork} from '../../components/overlays/LongWork';
import {Screen} from '../../components/page/Screen';
import {useRead} from '../../hooks/useRead';
import {pickFile, shareFile} from '../../device/files/files';
import {BOUNDARY_LIMITS} from '../../factories/boundaries/layer';
import {boundaryTemplate} from '../../factories/boundaries/template';
import {explain, t} from '../../locales';
import {placeOf} from '../../rules/geo';
import {type BoundaryPreview, previewBoundaries, previewLayer} from '../../services/properties/boundaryFiles';
import {type Farm, getFarm} from '../../services/properties/properties';
import {ImportPreview} from './ImportPreview';

function ImportIntoFarm({farm}: {farm: Farm}) {
    const [run, progress] = useLongWork();
    const [{preview, failure, count}, setOutcome] = useState<{
        preview?: BoundaryPreview;
        failure?: string;
        count: number;
    }>({count: 0});

    async function read(work: (pause: OnProgress) => Promise<BoundaryPreview>) {
        const next = await run(t('boundaries.reading'), work);
        if (next) {
            setOutcome({preview: next, count: count + 1});
        }
    }

    async function pick() {
        try {
            const file = await pickFile(BOUNDARY_LIMITS.fileBytes);
            await (file && read(pause => previewBoundaries(file, farm, pause)));
        } catch (error) {
            setOutcome({failure: explain(error), count});
        }
    }

    return (
        <>
            {preview ? (
                <ImportPreview
                    key={count}
                    farm={farm}
                    preview={preview}
                    onPickFile={pick}
                    onLayer={index => attempt(() => read(pause => previewLayer(preview, index, farm, pause)))}
                />
            ) : (
                <Screen title={t('boundaries.title')} subtitle={farm.name}>
                    {!!failure && <Banner tone="bad">{failure}</Banner>}
                    <EmptyState
                        icon="file-import-outline"
                        title={t('boundaries.intro')}
                        message={t('boundaries.formats')}
                        actions={[
                            {label: t('boundaries.choose'), icon: 'folder-open-outline', onPress: pick},
                            {
                                label: t('sheets.template'),
                                icon: 'download-outline',
                                onPress: () => shareFile(boundaryTemplate(placeOf(farm))),
                            },
                        ]}
                    />
                </Screen>
            )}
            {progress}
        </>
    );
}

export default function BoundaryImport({id}: {id: string}) {
    return (
        <Loaded reading={useRead(getFarm, id)} screenTitle={t('boundaries.title')}>
            {farm => <ImportIntoFarm farm={farm} />}
        </Loaded>
    );
}
