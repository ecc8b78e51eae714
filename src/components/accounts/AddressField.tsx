import {useFormContext, useWatch} from 'react-hook-form';
import {ownAddress} from '../../device/network/ownAddress';
import {t} from '../../locales';
import {ActionButton} from '../controls/Buttons';
import {TextField} from '../form';

/** The form's `address`. While that is null, as for a local organisation, only a button to give one shows. */
export function AddressField() {
    const {setValue} = useFormContext();
    return useWatch({name: 'address'}) === null ? (
        <ActionButton
            mode="text"
            icon="cloud-outline"
            label={t('sync.useServer')}
            onPress={() => setValue('address', ownAddress)}
        />
    ) : (
        <TextField
            name="address"
            label={t('sync.address')}
            inputMode="url"
            autoCapitalize="none"
            placeholder="https://"
        />
    );
}
