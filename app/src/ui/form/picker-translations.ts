import { enGB, fr, registerTranslation } from 'react-native-paper-dates';

registerTranslation('en-GB', enGB);
registerTranslation('fr-FR', fr);
