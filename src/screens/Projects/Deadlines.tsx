import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/page/Screen';
import {usePages} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import type {Page} from '../../services/database';
import {listAlerts} from '../../services/projects/alerts';
import {DeadlineRow} from './parts/DeadlineRow';

const readPage = (_: null, page: Page) => listAlerts(page);

export default function Deadlines() {
    return (
        <Screen title={t('projects.alerts.title')} body="fill">
            <PagedList
                pages={usePages(readPage, null)}
                empty={{
                    icon: 'calendar-check-outline',
                    title: t('projects.alerts.empty'),
                    message: t('projects.alerts.emptyHint'),
                }}
                sectionOf={alert => formatDate(alert.date, 'monthYear')}
                row={alert => <DeadlineRow alert={alert} />}
            />
        </Screen>
    );
}
