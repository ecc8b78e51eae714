import type {Texts} from './keys';

export const roads = {
    title: ['Roads and maps', 'Estradas e mapas'],
    credit: ['© OpenStreetMap contributors', '© colaboradores do OpenStreetMap'],
    madeUp: ['Made-up roads', 'Estradas fictícias'],
    pack: {
        title: ['Road pack', 'Pacote de estradas'],
        none: [
            'With no road pack, km and times are estimated from straight lines, and maps show no roads.',
            'Sem pacote de estradas, km e horários são estimados em linha reta, e os mapas não mostram estradas.',
        ],
        askAdmin: ['An administrator can load one here.', 'Um administrador pode carregá-lo aqui.'],
        hint: [
            'Choose an OpenStreetMap extract (.osm.pbf) or a finished pack, of up to {{limit}} MB. What lies within {{km}} km of your farms is kept. Load larger extracts on the server, with “field-crm roads”.',
            'Escolha um extrato do OpenStreetMap (.osm.pbf) ou um pacote pronto, de até {{limit}} MB. Fica o que está a até {{km}} km das suas propriedades. Extratos maiores são carregados no servidor, com “field-crm roads”.',
        ],
        load: ['Load roads', 'Carregar estradas'],
        replace: ['Replace the roads', 'Substituir as estradas'],
        loading: ['Reading the roads', 'Lendo as estradas'],
        loaded: ['Roads loaded', 'Estradas carregadas'],
        remove: ['Remove the road pack', 'Remover o pacote de estradas'],
        removed: ['Road pack removed', 'Pacote de estradas removido'],
        file: ['From', 'Origem'],
        date: ['Loaded', 'Carregado em'],
        length: ['Roads', 'Estradas'],
        here: ['Your area, on this device', 'Sua região, neste aparelho'],
        hereOf: ['{{here}} of {{needed}} MB', '{{here}} de {{needed}} MB'],
        coming: [
            'The rest comes with sync. Until then, routes are estimated.',
            'O restante chega com a sincronização. Até lá, as rotas são estimadas.',
        ],
    },
    speeds: {
        title: ['Road speeds', 'Velocidades das estradas'],
        hint: [
            'The first values are a starting point, not measurements.',
            'Os valores iniciais são um ponto de partida, não medições.',
        ],
        unpaved: ['Unpaved, at most', 'Sem pavimento, até'],
    },
    classes: {
        motorway: ['Motorway', 'Autoestrada'],
        trunk: ['Trunk road', 'Rodovia principal'],
        primary: ['Primary road', 'Via primária'],
        secondary: ['Secondary road', 'Via secundária'],
        tertiary: ['Tertiary road', 'Via terciária'],
        link: ['Slip road', 'Alça de acesso'],
        unclassified: ['Country lane', 'Estrada vicinal'],
        track: ['Track', 'Carreador'],
        residential: ['Street', 'Rua'],
        service: ['Service road', 'Via de serviço'],
        living_street: ['Shared street', 'Rua compartilhada'],
    },
    closures: {
        title: ['Closed roads', 'Estradas interditadas'],
        map: ['Map of the closed roads', 'Mapa das estradas interditadas'],
        none: ['No road is marked as closed.', 'Nenhuma estrada marcada como interditada.'],
        add: ['Mark a road as closed', 'Marcar estrada interditada'],
        tap: ['Map: tap where the road is closed', 'Mapa: toque onde a estrada está interditada'],
        hint: [
            'Tap where the road is closed. The whole team’s routes avoid it until someone reopens it.',
            'Toque onde a estrada está interditada. As rotas de toda a equipe a evitam até alguém liberá-la.',
        ],
        missed: ['No road there. Tap on one.', 'Não há estrada aí. Toque em uma.'],
        close: ['Close this road', 'Interditar esta estrada'],
        closed: ['Road closed', 'Estrada interditada'],
        reopen: ['Reopen', 'Liberar'],
        reopened: ['Road reopened', 'Estrada liberada'],
    },
    legs: {
        title: ['Corrected drives', 'Trechos corrigidos'],
        correct: ['Correct the drive here', 'Corrigir o trecho até aqui'],
        correctBack: ['Correct the drive back', 'Corrigir o trecho de volta'],
        hint: [
            'Remembered for every drive between these two places, either way.',
            'Vale para todo trajeto entre estes dois lugares, nos dois sentidos.',
        ],
        start: ['Start', 'Partida'],
        minutes: ['Driving time', 'Tempo de viagem'],
        forget: ['Forget the correction', 'Esquecer a correção'],
        forgotten: ['Correction forgotten', 'Correção esquecida'],
        corrected: ['Drive corrected', 'Trecho corrigido'],
        estimated: ['No road found: estimated', 'Sem estrada: estimado'],
    },
    notes: {
        ready: ['By road, at the organisation’s speeds.', 'Pelas estradas, nas velocidades da organização.'],
        opening: ['Estimates, until the roads are ready.', 'Estimativas, até as estradas ficarem prontas.'],
    },
    imagery: {
        title: ['Satellite imagery', 'Imagens de satélite'],
        hint: [
            'Keeps Mapbox’s imagery of your farms’ area on this phone, for use with no signal.',
            'Guarda neste celular as imagens do Mapbox da região das suas propriedades, para usar sem sinal.',
        ],
        download: ['Download my area', 'Baixar minha região'],
        kept: ['{{size}} MB are on this phone.', '{{size}} MB neste celular.'],
        remove: ['Remove the imagery', 'Remover as imagens'],
    },
    errors: {
        tooFast: [
            'That would be over 150 km/h. Check the minutes and the km.',
            'Isso daria mais de 150 km/h. Confira os minutos e os km.',
        ],
        wrongFile: [
            '{{name}} is neither an OpenStreetMap extract (.osm.pbf) nor a road pack.',
            '{{name}} não é um extrato do OpenStreetMap (.osm.pbf) nem um pacote de estradas.',
        ],
        damaged: [
            '{{name}} is damaged or cut short. Download it again.',
            '{{name}} está danificado ou incompleto. Baixe-o de novo.',
        ],
        compression: [
            '{{name}} is not compressed with zlib, as extracts usually are. Save it again with that compression.',
            '{{name}} não usa a compressão zlib, habitual nos extratos. Salve-o de novo com ela.',
        ],
        feature: [
            '{{name}} is not a plain extract of today’s map: it needs {{feature}}.',
            '{{name}} não é um extrato simples do mapa atual: exige {{feature}}.',
        ],
        noRoads: ['{{name}} holds no roads.', '{{name}} não contém estradas.'],
        elsewhere: [
            '{{name}} holds no roads near your farms. Is it of another region?',
            '{{name}} não contém estradas perto das suas propriedades. É de outra região?',
        ],
        tooMuch: [
            'That is more than one road pack can hold. Use an extract of a smaller region.',
            'É mais do que cabe em um pacote de estradas. Use o extrato de uma região menor.',
        ],
        newerPack: [
            'This road pack was made by a newer version. Update the app.',
            'Este pacote de estradas foi feito por uma versão mais nova. Atualize o aplicativo.',
        ],
        noFarms: ['No property has a location yet.', 'Nenhuma propriedade tem localização ainda.'],
        imagery: [
            'The download stopped ({{reason}}). Try again: what arrived is kept.',
            'O download parou ({{reason}}). Tente de novo: o que chegou foi mantido.',
        ],
    },
} satisfies Texts;
