import {Buttons} from '../../components/controls/Buttons';
import {Banner} from '../../components/detail/Banner';
import {Facts} from '../../components/detail/Figures';
import {Section} from '../../components/detail/Section';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {useLongWork} from '../../components/overlays/LongWork';
import {Hint} from '../../components/text/Hint';
import {pickLargeFile} from '../../device/files/files';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {formatInstant, formatKm, formatNumber} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {MEGABYTE} from '../../rules/files';
import {AROUND_KM} from '../../rules/roads/area';
import {actsAs} from '../../rules/roles';
import {loadRoads, MAX_ROAD_FILE_BYTES, type packSummary} from '../../services/roads/loadRoads';

export const megabytes = (bytes: number) => formatNumber(Math.ceil((bytes / MEGABYTE) * 10) / 10);

export function PackSection({pack}: {pack: Awaited<ReturnType<typeof packSummary>>}) {
    const {go} = useNavigator();
    const {user, isDemo} = useSession();
    const [runLongWork, progress] = useLongWork();
    const isAdmin = user.role === 'admin';

    async function load() {
        const file = await pickLargeFile(MAX_ROAD_FILE_BYTES);
        try {
            const undo =
                file && (await runLongWork(t('roads.pack.loading'), onProgress => loadRoads(file, onProgress)));
            return undo && notifyWithUndo(t('roads.pack.loaded'), undo);
        } finally {
            await file?.release();
        }
    }

    return (
        <Section title={t('roads.pack.title')}>
            {pack ? (
                <>
                    <Facts
                        facts={[
                            [t('roads.pack.file'), pack.name],
                            [t('roads.pack.date'), formatInstant(pack.loadedAt)],
                            [t('roads.pack.length'), formatKm(pack.km)],
                            [
                                t('roads.pack.here'),
                                pack.neededBytes > 0 &&
                                    t('roads.pack.hereOf', {
                                        here: megabytes(pack.neededBytes - pack.missingBytes),
                                        needed: megabytes(pack.neededBytes),
                                    }),
                            ],
                        ]}
                    />
                    {pack.missingBytes > 0 && <Banner>{t('roads.pack.coming')}</Banner>}
                    {!isDemo && <Hint small>{`${t('roads.credit')}, ODbL: openstreetmap.org/copyright`}</Hint>}
                </>
            ) : (
                <Banner>
                    {isAdmin ? t('roads.pack.none') : `${t('roads.pack.none')} ${t('roads.pack.askAdmin')}`}
                </Banner>
            )}
            {isAdmin && <Hint>{t('roads.pack.hint', {limit: MAX_ROAD_FILE_BYTES / MEGABYTE, km: AROUND_KM})}</Hint>}
            <Buttons
                actions={[
                    isAdmin && {
                        label: t(pack ? 'roads.pack.replace' : 'roads.pack.load'),
                        icon: 'file-upload-outline',
                        onPress: load,
                    },
                    pack &&
                        actsAs(user.role, ['supervisor']) && {
                            label: t('roads.speeds.title'),
                            onPress: () => go('Roads/Speeds'),
                        },
                ]}
            />
            {progress}
        </Section>
    );
}
