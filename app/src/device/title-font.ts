export { Bitter_600SemiBold as titleFont } from '@expo-google-fonts/bitter/600SemiBold';
