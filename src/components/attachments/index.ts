export {AttachmentList} from './AttachmentList';
export {openStoredFile} from './openStoredFile';
export {PhotoButtons} from './PhotoButtons';
export {PhotoField} from './PhotoField';
export {pickAttachment} from './pickAttachment';
export {StoredImage} from './StoredImage';
