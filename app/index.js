import { registerRootComponent } from 'expo';
import App from './App';
import { prepareHost } from './src/config/host';

prepareHost();
registerRootComponent(App);
