import type {Texts} from './keys';

export const files = {
    tooLarge: ['{{name}} is larger than {{limit}} MB.', '{{name}} tem mais de {{limit}} MB.'],
    unreadable: [
        '{{name}} could not be read. If it is in a cloud drive, download it first.',
        'Não foi possível ler {{name}}. Se o arquivo estiver na nuvem, baixe-o primeiro.',
    ],
    broken: ['{{name}} is empty or damaged.', '{{name}} está vazio ou danificado.'],
    tooManyPixels: [
        '{{name}} is {{width}} × {{height}} pixels. A picture can have up to {{megapixels}} megapixels, and {{side}} pixels on a side.',
        '{{name}} tem {{width}} × {{height}} pixels. Uma imagem pode ter até {{megapixels}} megapixels, e {{side}} pixels de lado.',
    ],
    notAPhoto: [
        '{{name}} could not be read as a picture. Use a JPEG or PNG.',
        'Não foi possível ler {{name}} como imagem. Use JPEG ou PNG.',
    ],
    notHere: [
        'This file is not on this device yet. Connect and try again.',
        'Este arquivo ainda não está neste aparelho. Conecte-se e tente de novo.',
    ],
    damaged: ['This file arrived damaged. Try again.', 'Este arquivo chegou danificado. Tente de novo.'],
    noApp: ['No app on this device can open this.', 'Nenhum aplicativo deste aparelho abre isto.'],
    cameraDenied: [
        'Camera access is off. Allow it in the device settings to add photos.',
        'O acesso à câmera está desligado. Permita nas configurações do aparelho para incluir fotos.',
    ],
    noCamera: ['This device has no camera. Choose a photo instead.', 'Este aparelho não tem câmera. Escolha uma foto.'],
    takePhoto: ['Take photo', 'Tirar foto'],
    choosePhoto: ['Choose photo', 'Escolher foto'],
    attachFile: ['Attach file', 'Anexar arquivo'],
    openSettings: ['Open settings', 'Abrir configurações'],
    photo: ['Photo', 'Foto'],
    open: ['Open {{name}}', 'Abrir {{name}}'],
    whereTaken: ['Where it was taken', 'Onde foi tirada'],
    share: ['Share', 'Compartilhar'],
    caption: ['Caption', 'Legenda'],
    none: ['No photos or files.', 'Nenhuma foto ou arquivo.'],
    notDownloaded: ['Not downloaded', 'Não baixada'],
    reminderChannel: ['Visits and deadlines', 'Visitas e prazos'],
} satisfies Texts;
