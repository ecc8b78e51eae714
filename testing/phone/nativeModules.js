/* eslint-env jest */
// Native modules by the names that their libraries ask for, so that each library's own JavaScript runs.
const answering = answer => jest.fn(async () => answer);
const events = {addListener() {}, removeListeners() {}};

const camera = answering({didCancel: true});
const gallery = answering({didCancel: true});

const native = {
    SQLite: require('./androidSqlite'),
    RNCGeolocation: Object.assign(require('./geolocation').nativeModule, events),
    ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
    ImagePicker: {
        launchCamera: (options, done) => camera(options).then(done),
        launchImageLibrary: (options, done) => gallery(options).then(done),
    },
    RNCImageEditor: {cropImage: jest.fn()},
    RNDocumentPicker: {pick: jest.fn(() => Promise.reject({code: 'OPERATION_CANCELED'})), keepLocalCopy: jest.fn()},
    RNDocumentViewer: {viewDocument: answering(null)},
    RNShare: {getConstants: () => ({}), open: answering({success: true}), isBase64File: answering(false)},
    NotifeeApiModule: {
        ...events,
        requestPermission: answering({authorizationStatus: 1}),
        getNotificationSettings: answering({authorizationStatus: 1}),
        createChannel: answering(),
        cancelTriggerNotifications: answering(),
        createTriggerNotification: answering(),
    },
};

module.exports = {camera, gallery, native};
