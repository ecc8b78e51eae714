import type {Texts} from './keys';

export const map = {
    zoomIn: ['Zoom in', 'Aproximar'],
    zoomOut: ['Zoom out', 'Afastar'],
    fit: ['Show everything', 'Mostrar tudo'],
    showMe: ['Show where I am', 'Mostrar onde estou'],
    hideMe: ['Stop showing where I am', 'Parar de mostrar onde estou'],
    retryImagery: ['Try the satellite imagery again', 'Tentar de novo as imagens de satélite'],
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
    editor: {
        map: [
            'Map: tap to add a point, drag a point to move it',
            'Mapa: toque para incluir um ponto, arraste para movê-lo',
        ],
        tapCorners: ['Tap each corner in turn.', 'Toque em cada canto, na ordem.'],
        dragPoints: [
            'Drag a point to move it, or a small dot to add one.',
            'Arraste um ponto para movê-lo, ou um pontinho para incluir outro.',
        ],
        tapPart: ['Tap the corners of the new part.', 'Toque nos cantos da nova parte.'],
        tapHole: ['Tap the corners of the area to leave out.', 'Toque nos cantos da área a descontar.'],
        unplaced: [
            'The map does not know where this land is. Start with “Type a point” or “Walk with GPS”.',
            'O mapa não sabe onde fica esta área. Comece por “Digitar ponto” ou “Percorrer com GPS”.',
        ],
        points_one: ['{{count}} point', '{{count}} ponto'],
        points_other: ['{{count}} points', '{{count}} pontos'],
        removePoint: ['Remove point', 'Remover ponto'],
        typePoint: ['Type a point', 'Digitar ponto'],
        coordinates: ['Coordinates', 'Coordenadas'],
        addPoint: ['Add point', 'Adicionar ponto'],
        movePoint: ['Move the selected point here', 'Mover o ponto selecionado para cá'],
        walk: ['Walk with GPS', 'Percorrer com GPS'],
        stopWalking: ['Stop walking', 'Parar o percurso'],
        walking: [
            'Walk or drive along the edge with the app open. It closes when you are back at the start.',
            'Caminhe ou dirija pela divisa com o app aberto. O limite fecha quando você voltar ao início.',
        ],
        weakSignal: [
            'Waiting for a good GPS signal. Check that location is on.',
            'Aguardando um bom sinal de GPS. Confira se a localização está ligada.',
        ],
        gaps_one: [
            'The stretch marked “?” has no GPS track and is drawn straight. If the edge bends there, drag its small dot.',
            'O trecho com “?” ficou sem GPS e saiu reto. Se a divisa faz curva ali, arraste o pontinho.',
        ],
        gaps_other: [
            '{{count}} stretches marked “?” have no GPS track and are drawn straight. Where the edge bends, drag the small dot.',
            '{{count}} trechos com “?” ficaram sem GPS e saíram retos. Onde a divisa faz curva, arraste o pontinho.',
        ],
        tools: ['Parts and holes', 'Partes e recortes'],
        addPart: ['Add a separate part', 'Adicionar uma parte separada'],
        addHole: ['Cut out a hole', 'Recortar uma área interna'],
        startOver: ['Erase the boundary', 'Apagar o limite'],
    },
    position: {
        off: ['Location off — enter manually', 'Localização desligada — informe manualmente'],
        approximate: ['Precise location off — enter manually', 'Localização precisa desligada — informe manualmente'],
        approximateHint: [
            'This app may only know your approximate location, which can be kilometres out. Allow precise location in its settings.',
            'O aplicativo só tem permissão para a localização aproximada, que pode errar por quilômetros. Permita a localização precisa nas configurações.',
        ],
        rough: [
            'This point may be {{metres}} m out. Try again under open sky, with precise location allowed.',
            'Este ponto pode estar {{metres}} m fora do lugar. Tente de novo a céu aberto, com a localização precisa permitida.',
        ],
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
        locating: ['Finding you…', 'Localizando…'],
        useGps: ['Use GPS', 'Usar GPS'],
        drop: ['Drop on the map', 'Marcar no mapa'],
        hideMap: ['Hide the map', 'Ocultar o mapa'],
        tapToDrop: ['Map: tap to drop the point', 'Mapa: toque para marcar o ponto'],
    },
} satisfies Texts;
