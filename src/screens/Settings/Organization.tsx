import {PhotoField} from '../../components/attachments';
import {ActionButton} from '../../components/controls/Buttons';
import {notify} from '../../components/overlays/feedback';
import {ChoiceField, FieldRow, MoneyField, NumberField, RecordForm, TextField} from '../../components/form';
import {CropField, useCrop} from '../../components/harvest/CropField';
import {Hint} from '../../components/text/Hint';
import {Section} from '../../components/detail/Section';
import {useSession} from '../../hooks/useSession';
import {Organization} from '../../entities/Organization';
import {optionsOf, t} from '../../locales';
import {formatMoney} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {AREA_UNITS, MASS_UNITS} from '../../rules/units';

function ReferenceCrop({id}: {id: string | null}) {
    const {go} = useNavigator();
    const crop = useCrop(id);
    const price =
        crop &&
        (crop.priceCents ? t('settings.cropPrice', {price: formatMoney(crop.priceCents)}) : t('settings.noCropPrice'));
    return (
        <>
            <CropField
                name="referenceCropId"
                label={t('settings.referenceCrop')}
                noneLabel={t('common.noneFeminine')}
                hint={price ?? t('settings.referenceCropHint')}
            />
            {crop && <ActionButton label={t('settings.editCrop')} onPress={() => go('Crops/Form', {id: crop.id})} />}
        </>
    );
}

export default function OrganizationForm() {
    const {back} = useNavigator();
    const {organization} = useSession();
    const onSaved = () => {
        back();
        notify(t('common.saved'));
    };

    return (
        <RecordForm entity={Organization} id={organization.id} title={t('settings.tables')} onSaved={onSaved}>
            {({referenceCropId}) => (
                <>
                    <Section title={t('settings.organization')}>
                        <TextField name="name" label={t('accounts.organizationName')} />
                        <FieldRow>
                            <TextField
                                name="country"
                                label={t('settings.country')}
                                hint={t('settings.countryHint')}
                                autoCapitalize="characters"
                            />
                            <TextField
                                name="currency"
                                label={t('settings.currency')}
                                hint={t('settings.currencyHint')}
                                autoCapitalize="characters"
                            />
                        </FieldRow>
                        <PhotoField name="logo" label={t('visits.report.logo')} hint={t('visits.report.logoHint')} />
                    </Section>
                    <Section title={t('settings.units')}>
                        <ChoiceField
                            name="areaUnit"
                            label={t('settings.areaUnit')}
                            options={optionsOf('common.units', AREA_UNITS)}
                        />
                        <ChoiceField
                            name="massUnit"
                            label={t('settings.massUnit')}
                            options={optionsOf('common.units', MASS_UNITS)}
                        />
                    </Section>
                    <Section title={t('settings.discounts')}>
                        <FieldRow>
                            <NumberField name="moistureBase" label={t('settings.moistureBase')} suffix="%" />
                            <NumberField name="moistureFactor" label={t('settings.moistureFactor')} />
                            <NumberField name="impurityBase" label={t('settings.impurityBase')} suffix="%" />
                        </FieldRow>
                        <Hint small>{t('settings.discountsHint')}</Hint>
                    </Section>
                    <Section title={t('settings.creditAndTrips')}>
                        <MoneyField name="kmRateCents" label={t('trips.kmRate')} />
                        <MoneyField
                            name="defaultCreditLimitCents"
                            label={t('settings.defaultLimit')}
                            hint={t('settings.defaultLimitHint')}
                        />
                        <ReferenceCrop id={referenceCropId} />
                    </Section>
                </>
            )}
        </RecordForm>
    );
}
