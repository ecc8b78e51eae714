import type {Texts} from './keys';

export const map = {
    zoomIn: ['Zoom in', 'Aproximar'],
    zoomOut: ['Zoom out', 'Afastar'],
    fit: ['Show everything', 'Mostrar tudo'],
    fullScreen: ['Open the map full screen', 'Abrir o mapa em tela cheia'],
    coordinates: {
        unreadable: [
            'Give latitude and longitude, such as -24.9555, -53.4552 or 24°57\'20"S 53°27\'19"W.',
            'Informe latitude e longitude, como -24.9555, -53.4552 ou 24°57\'20"S 53°27\'19"O.',
        ],
        outOfRange: [
            'Latitude runs to 90° and longitude to 180°. Coordinates in metres (UTM) must be converted first.',
            'A latitude vai até 90° e a longitude até 180°. Coordenadas em metros (UTM) precisam ser convertidas.',
        ],
        linkWithout: [
            'This link holds no coordinates. Open it, press on the place and copy the numbers shown.',
            'Este link não traz coordenadas. Abra-o, toque no local e copie os números exibidos.',
        ],
        swapped: [
            'Latitude and longitude were swapped, and have been put in order.',
            'Latitude e longitude estavam invertidas e foram corrigidas.',
        ],
        outside: [
            'This is outside your country. Is a minus sign missing?',
            'Este ponto fica fora do seu país. Faltou um sinal de menos?',
        ],
    },
    position: {
        off: ['Location off — enter manually', 'Localização desligada — informe manualmente'],
        deniedHint: [
            'This app is not allowed to use your location.',
            'O aplicativo não tem permissão para usar sua localização.',
        ],
        offHint: ['The device gave no position.', 'O aparelho não informou a posição.'],
        timeoutHint: [
            'No GPS signal arrived. Try again under open sky.',
            'Sem sinal de GPS. Tente de novo a céu aberto.',
        ],
        openSettings: ['Open settings', 'Abrir configurações'],
        hint: ['Type or paste coordinates or a map link.', 'Digite ou cole coordenadas ou um link de mapa.'],
        manual: ['Manual point', 'Ponto manual'],
        fromGps: ['From GPS', 'Pelo GPS'],
        useGps: ['Use GPS', 'Usar GPS'],
        drop: ['Drop on the map', 'Marcar no mapa'],
        hideMap: ['Hide the map', 'Ocultar o mapa'],
        tapToDrop: ['Map: tap to drop the point', 'Mapa: toque para marcar o ponto'],
    },
} satisfies Texts;
