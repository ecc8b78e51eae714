import type {Texts} from './keys';

export const files = {
    tooLarge: ['This file is larger than {{limit}} MB.', 'Este arquivo tem mais de {{limit}} MB.'],
    unreadable: [
        'This file could not be read. If it is in a cloud drive, download it first.',
        'Não foi possível ler este arquivo. Se ele estiver na nuvem, baixe-o primeiro.',
    ],
    notAPhoto: [
        'This picture could not be read. Use a JPEG or PNG.',
        'Não foi possível ler a imagem. Use JPEG ou PNG.',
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
