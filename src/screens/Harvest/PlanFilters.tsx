import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Banner} from '../../components/detail/Banner';
import {SelectInput} from '../../components/form';
import {CropInput, SeasonInput} from '../../components/harvest/CropField';
import {FilterBar, SearchBox} from '../../components/lists/FilterBar';
import {useParamChoice} from '../../components/lists/useParamFilter';
import {optionsOf, t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {PLAN_STATUSES} from '../../rules/harvest/plan';
import {filterOf, type FilterParams, NARROWINGS} from './filterParams';

interface Props {
    params: FilterParams;
    search: string;
    onSearch(text: string): void;
    /** Further chips. */
    children?: ReactNode;
}

/** Chooses plans by the screen's params, and says what a total of the dashboard has narrowed them to. */
export function PlanFilters({params, search, onSearch, children}: Props) {
    const {setParams} = useNavigator();
    const {season, cropId, status} = filterOf(params);
    const narrowing = params.flagged ? t('harvest.overArea') : params.label;
    const widen = () => setParams(Object.fromEntries([...NARROWINGS, 'label'].map(name => [name, undefined])));
    const choice = useParamChoice();
    return (
        <FilterBar>
            <SearchBox label={t('harvest.search')} value={search} onChange={onSearch} />
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
                <SeasonInput {...choice('season', season)} />
                <CropInput {...choice('cropId', cropId)} noneLabel={t('harvest.allCrops')} />
                <SelectInput
                    {...choice('status', status)}
                    label={t('common.status')}
                    noneLabel={t('common.all')}
                    options={optionsOf('harvest.statuses', PLAN_STATUSES)}
                />
                {children}
            </ScrollView>
            {!!narrowing && <Banner action={{label: t('common.clear'), onPress: widen}}>{narrowing}</Banner>}
        </FilterBar>
    );
}

const styles = StyleSheet.create({chips: {gap: 8}});
