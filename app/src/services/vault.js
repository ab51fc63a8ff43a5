export {
  deleteItemAsync as forgetSecret,
  getItemAsync as readSecret,
  setItemAsync as keepSecret,
} from 'expo-secure-store';
