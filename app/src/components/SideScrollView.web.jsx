export { ScrollView as SideScrollView } from 'react-native';
