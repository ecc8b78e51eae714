import {messagePhone, openWhatsApp} from '../../device/runtime/links';
import {type Customer, phonesOf} from '../../entities/Customer';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {internationalDigits} from '../../rules/customers/whatsApp';
import {Buttons} from '../controls/Buttons';
import {Sheet} from '../overlays/Sheet';
import {Hint} from '../text/Hint';
import {Text} from '../text/Text';

/** Opens a chat with the customer, with `text` ready to send. */
export function MessageSheet({customer, text = '', onClose}: {customer: Customer; text?: string; onClose(): void}) {
    const {country} = useSession().organization;
    // A mobile has a digit more than a landline.
    const [number] = phonesOf(customer)
        .flatMap(phone => internationalDigits(phone, country) ?? [])
        .sort((a, b) => b.length - a.length);
    const closeAfter = (opening: Promise<void>) => opening.then(onClose);
    const ways = [
        {label: t('messages.whatsApp'), icon: 'whatsapp', onPress: () => closeAfter(openWhatsApp(number, text))},
        {
            label: t('messages.sms'),
            icon: 'message-text-outline',
            onPress: () => closeAfter(messagePhone(number ? `+${number}` : customer.phone, text)),
        },
    ];
    return (
        <Sheet padded title={t('messages.title', {name: customer.name})} onClose={onClose}>
            {text !== '' && (
                <Text selectable variant="bodyMedium">
                    {text}
                </Text>
            )}
            <Hint>{number ? `+${number}` : t('messages.noNumber')}</Hint>
            <Buttons actions={ways} />
        </Sheet>
    );
}
