// React Native's own loses its drags to a sheet's gesture on Android.
export { ScrollView as SideScrollView } from 'react-native-gesture-handler';
