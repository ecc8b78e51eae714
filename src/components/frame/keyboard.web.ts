export {KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView} from 'react-native';
