import {useState} from 'react';
import {t} from '../../locales';
import {ActionIcon} from '../controls/Buttons';
import {TextField} from '../form';

export function EmailField() {
    return (
        <TextField
            name="email"
            label={t('accounts.email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
        />
    );
}

export function PasswordField({
    name = 'password',
    label,
    isNew,
    hint,
}: {
    name?: string;
    label?: string;
    isNew?: boolean;
    hint?: string;
}) {
    const [isShown, setIsShown] = useState(false);
    return (
        <TextField
            name={name}
            label={label ?? t('accounts.password')}
            hint={hint ?? (isNew ? t('accounts.passwordHint') : undefined)}
            secureTextEntry={!isShown}
            autoCapitalize="none"
            autoComplete={isNew ? 'new-password' : 'current-password'}
            trailing={
                <ActionIcon
                    label={t(isShown ? 'accounts.hidePassword' : 'accounts.showPassword')}
                    icon={isShown ? 'eye-off-outline' : 'eye-outline'}
                    onPress={() => setIsShown(!isShown)}
                />
            }
        />
    );
}
