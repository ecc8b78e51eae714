import {files} from '@dr.pogodin/react-native-fs';
import {act, waitFor} from '@testing-library/react-native';
import {receiver} from '../../testing/phone/geolocation';
import {camera, native} from '../../testing/phone/nativeModules';
import {openBackupBytes} from '../../testing/backups';
import {boxAt, kmlOf, placemark} from '../../testing/boundaryFiles';
import {app, launch} from '../../testing/phone/app';
import {pathOfUri} from '../device/files/disk';
import {Attachment, Property, Visit} from '../entities';
import {addSamplePhoto} from '../sample/photos';
import {startUp} from '../services/accounts/startUp';
import {db, sql} from '../services/database';
import {endSession} from '../services/session';

// As Excel saves it in Brazil: semicolons, decimal commas and Windows-1252.
const CUSTOMERS = [
    'Nome;Propriedade;Latitude;Longitude',
    'Célio Araújo;Sítio São João;-24,955;-53,055',
    'Berta Müller;Chácara União;-24,955;-53,605',
    'Alceu Gonçalves;Fazenda Três Irmãos;-24,955;-53,455',
].join('\r\n');

function offerFile(name, content) {
    files.set('/caches/picked', content);
    native.RNDocumentPicker.pick.mockResolvedValueOnce([{uri: 'content://picked', name, size: content.length}]);
    native.RNDocumentPicker.keepLocalCopy.mockResolvedValueOnce([
        {status: 'success', localUri: 'file:///caches/picked'},
    ]);
}

const stops = () =>
    app
        .front()
        .getAllByLabelText(/^Actions for /)
        .map(({props}) => props.accessibilityLabel.split(' ')[2]);

async function register() {
    await app.tap('Create an organisation');
    await app.fill({
        'Organisation name': 'Coop Oeste',
        'Your name': 'Marta',
        'E-mail': 'marta@example.com',
        Password: 'long enough',
    });
    await app.tap('Create');
    await app.tap('I have written it down');
    await app.see('Hello, Marta');
}

async function loadCustomers() {
    await app.tap('Customers');
    await app.see('No customers yet');
    const goHome = await app.open('Customers/Import');
    offerFile('clientes.csv', Buffer.from(CUSTOMERS, 'latin1'));
    await app.tap('Choose a file');
    await app.tap(/^Import 3/);
    await app.see('imported');

    const [{id}] = await db.find(Property, sql`name = ${'Fazenda Três Irmãos'}`);
    await app.open('Properties/Import', {id});
    offerFile('sede.kml', Buffer.from(kmlOf(placemark('Sede', boxAt(-53.46, -24.96)))));
    await app.tap('Choose a file');
    await app.see('111.87 ha');
    await app.tap('Use as boundary');
    await goHome();
}

async function planTheDay() {
    await app.tab('Visits');
    await app.tap('More actions');
    await app.tap('Base and working hours');
    await app.tap(/GPS/);
    await app.see('From GPS');
    await app.tap('Save');
    for (const customer of ['Célio', 'Berta', 'Alceu']) {
        await app.tap('New visit');
        await app.choose('Customer', customer);
        await app.tap('Save');
    }
    await app.tap('Build route');
    await app.see('Ordered nearest-next');
    await waitFor(() => expect(stops()).toEqual(['Alceu', 'Berta', 'Célio']));
}

async function visitWithGps() {
    await app.tab('Home');
    await app.tap(/Três Irmãos/);
    await app.tap('Check in');
    await app.see('GPS ±5 m · on the property');

    const sample = {files: []};
    addSamplePhoto(sample, 0);
    camera.mockResolvedValueOnce({assets: [{base64: Buffer.from(sample.files[0].bytes).toString('base64')}]});
    await app.tap('Take photo');
    await app.tap('Open Photo 1');
    await app.see('Where it was taken');
    await app.tap('Close');
    await app.fill({'Notes for the grower': 'Spray by Friday.'});
    await app.tap('Check out');
    await app.see('Checked out.');
    await app.tap('Back');
}

async function visitWithPermissionsDenied() {
    receiver.allowed = 'none';
    camera.mockResolvedValue({errorCode: 'permission'});
    await app.tap(/Chácara União/);
    await app.tap('Check in');
    await app.see('Location off — enter manually');
    await app.fill({'Where you are': '-24.955, -53.605'});
    await app.leaveAndReturn(() => expect(app.front().getByDisplayValue('-24.955, -53.605')).toBeTruthy());
    await app.tap('Check in');
    await app.see('Manual point');

    await app.tap('Take photo');
    await app.see('Camera access is off');
    expect(app.texts()).not.toContain('Take photo');
}

test('a field day on the phone’s own files is all there after a restart, and in its backup', async () => {
    const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
    globalThis.XMLHttpRequest = jest.fn();
    await launch();
    await register();
    await loadCustomers();
    await planTheDay();
    await visitWithGps();
    await visitWithPermissionsDenied();

    await act(endSession);
    await act(startUp);
    await app.see('Berta Müller');
    expect(await db.find(Visit, sql`1 ORDER BY status`)).toMatchObject([
        {status: 'done', checkIn: {position: {manual: false, accuracyM: 5}}},
        {status: 'in_progress', checkIn: {position: {manual: true, lng: -53.605}}},
        {status: 'planned'},
    ]);

    await app.tap(/No backup yet/);
    await app.tap('Back up now');
    await app.see('Backed up today');
    const backup = await openBackupBytes(files.get(pathOfUri(native.RNShare.open.mock.lastCall[0].urls[0])));
    const [{file}] = await db.find(Attachment);
    expect(backup.files.map(({hash}) => hash)).toEqual([file.hash]);
    expect(fetch).not.toHaveBeenCalled();
    expect(XMLHttpRequest).not.toHaveBeenCalled();
});
